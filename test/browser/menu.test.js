import { getVisible, openApp, waitForText } from '../support/browserApp.js';

test.each([
  ['en-US', 'User manual'],
  ['fr-FR', 'Manual de uso'],
])('a device in %s shows "%s"', async (locale, expectedText) => {
  const page = await openApp('/menu', { locale });
  expect(await getVisible(page, 'MenuManual').innerText()).toContain(expectedText);
});

test('the selected language persists across a relaunch', async () => {
  const page = await openApp('/menu');
  await getVisible(page, 'MenuLanguage').click();
  await page.getByRole('radio', { name: 'English' }).click();
  await getVisible(page, 'MenuAbout').click();
  await getVisible(page, 'Coverage').waitFor();
  await page.reload();
  expect(await getVisible(page, 'HomeTab').innerText()).toBe('Home');
});

test('the poisoning page dials each emergency number', async () => {
  const page = await openApp('/poisoning');
  await getVisible(page, 'Poisoning').waitFor();
  for (const button of await page.getByRole('button', { name: /^Llamar/ }).all()) {
    await button.click();
  }
  expect(await page.evaluate(() => window.openedUrls)).toEqual([
    'tel:911',
    'tel:8000092800',
    'tel:8000002869',
  ]);
});

test('About gives the size and date of the registry', async () => {
  const page = await openApp('/about');
  expect(await waitForText(getVisible(page, 'About'), 'COFEPRIS')).toMatch(
    /COFEPRIS: \d+,\d{3}, al \d+ \w+ \d{4}/,
  );
});

test('the manual explains the four label bands', async () => {
  const page = await openApp('/manual');
  await page.getByRole('button', { name: /bandas/i }).click();
  expect(await getVisible(page, 'ManualPage').innerText()).toMatch(
    /roja: Peligro.*amarilla: Peligro.*azul: Precaución.*verde: Precaución/s,
  );
});
