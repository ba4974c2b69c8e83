import { getVisible, openApp, waitForText } from '../support/browserApp.js';
import { findProductId } from '../support/realProducts.js';

const getOpenedUrls = (page) => page.evaluate(() => window.openedUrls);

test('the brand offer shows at 23:59 on 30 April 2027', async () => {
  const page = await openApp('/menu');
  await page.clock.setFixedTime('2027-04-30T23:59:00-06:00');
  await getVisible(page, 'MenuContact').click();
  expect(await getVisible(page, 'BrandOffer').innerText()).toContain('30 de abril de 2027');
});

test('acceptance check 12: on 1 May 2027 Contact keeps its form and hides the brand offer', async () => {
  const page = await openApp('/contact', { now: '2027-05-01T00:00:00-06:00' });
  await getVisible(page, 'ContactMessageInput').waitFor();
  expect(await page.getByTestId('BrandOffer').count()).toBe(0);
});

test('a message with URL syntax and line breaks arrives whole in the mail body', async () => {
  const page = await openApp('/contact');
  await getVisible(page, 'ContactNameInput').fill('Ficticia & Cía');
  await getVisible(page, 'ContactMessageInput').fill('a&bcc=b@ficticia.example\n50% #1');
  await getVisible(page, 'ContactSendButton').click();
  await page.waitForFunction(() => window.openedUrls.length > 0);

  const [url] = await getOpenedUrls(page);
  expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
    subject: 'Alta de marca: Ficticia & Cía',
    body: expect.stringContaining('a&bcc=b@ficticia.example\r\n50% #1'),
  });
});

test('an empty form shows its errors and opens no mail', async () => {
  const page = await openApp('/contact');
  await getVisible(page, 'ContactSendButton').click();
  await waitForText(page.getByRole('alert'), 'Este dato es obligatorio.');
  expect(await getOpenedUrls(page)).toEqual([]);
});

test('leaving with a typed message asks first', async () => {
  const page = await openApp('/contact');
  await getVisible(page, 'ContactMessageInput').fill('Mensaje sin enviar');
  await getVisible(page, 'BackButton').click();
  await page.getByRole('button', { name: 'Seguir editando' }).click();
  expect(await getVisible(page, 'ContactMessageInput').inputValue()).toBe('Mensaje sin enviar');
});

test('a report from a product is pre-filled with its name and registration', async () => {
  const page = await openApp(`/product/${findProductId('Decis Forte')}`);
  await getVisible(page, 'ReportButton').click();
  expect(await getVisible(page, 'ContactNameInput').inputValue()).toBe(
    'Decis Forte, RSCO-INAC-0119-390-009-011',
  );
});

test('without a mail app the address is shown for copying', async () => {
  const page = await openApp('/contact', { width: 1000 });
  await page.getByLabel('Mail and phone apps installed').uncheck();
  await getVisible(page, 'ContactNameInput').fill('Ficticia');
  await getVisible(page, 'ContactMessageInput').fill('Mensaje');
  await getVisible(page, 'ContactSendButton').click();
  expect(await getVisible(page, 'ContactAddress').innerText()).toBe('contacto@fitoteca.example');
});
