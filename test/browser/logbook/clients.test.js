import { getVisible, openApp, waitForText } from '../../support/browserApp.js';
import {
  addClient,
  fillInputs,
  installLogbook,
  saveForm,
  typeProduct,
} from '../../support/logbookActions.js';
import { buildLogbook } from '../../support/logbookFactory.js';

const openLogbook = () => openApp('/logbook', { locale: 'en-US' });

const openSeededClient = async (options) => {
  const page = await openLogbook();
  await installLogbook(page, buildLogbook({ sitesPerClient: 1, ...options }));
  await getVisible(page, 'ClientRow').click();
  await getVisible(page, 'Logbook').waitFor({ state: 'hidden' });
  return page;
};

const confirmDeletion = (page) =>
  page.getByTestId('ConfirmPanel').getByRole('button', { name: 'Delete' }).click();

test('acceptance check 9: deleting a client that has 3 entries removes both', async () => {
  const page = await openLogbook();
  await addClient(page, 'Rancho Norte');
  for (const tradeName of ['Ficticio A', 'Ficticio B', 'Ficticio C']) {
    await getVisible(page, 'AddEntryButton').click();
    await typeProduct(page, tradeName);
    await fillInputs(page, { DoseInput: '2', AreaInput: '1.5' });
    await saveForm(page, 'EntryDetail');
    await getVisible(page, 'ViewClientButton').click();
  }

  await page.getByRole('button', { name: 'Delete client' }).click();
  expect(await page.getByTestId('ConfirmMessage').innerText()).toContain('3 entries');
  await confirmDeletion(page);
  await waitForText(page.getByTestId('Toast'), 'Client deleted');
  await page.reload();

  const tabText = await waitForText(page.getByTestId('Logbook'), 'Keep your application logbook');
  expect(tabText).not.toMatch(/Rancho Norte|Ficticio/);
  await addClient(page, 'Rancho Norte');
  await waitForText(page.getByTestId('ClientDetail'), 'No entries yet');
  expect(await page.getByTestId('EntryRow').count()).toBe(0);
});

test('a duplicate client name is refused beside the field and can be corrected', async () => {
  const page = await openLogbook();
  await addClient(page, 'PEÑA');
  await page.getByTestId('ClientDetail').getByTestId('BackButton').click();
  await getVisible(page, 'AddClientButton').click();
  await fillInputs(page, { NameInput: ' peña ' });
  await getVisible(page, 'SaveButton').click();
  expect(await page.getByRole('alert').innerText()).toContain('This name already exists');

  await fillInputs(page, { NameInput: 'Pena' });
  await saveForm(page, 'ClientDetail');
});

test('a renamed client shows its new name', async () => {
  const page = await openSeededClient({ entryCount: 2 });
  await page.getByRole('button', { name: 'Edit client' }).click();
  await fillInputs(page, { NameInput: 'Rancho Sur' });
  await saveForm(page, 'ClientDetail');
  expect(await waitForText(page.getByTestId('ClientDetail'), 'Rancho Sur')).toContain('2 entries');
});

test('the entries of a deleted site are listed under "No site"', async () => {
  const page = await openSeededClient({ entryCount: 2 });
  await getVisible(page, 'SiteCardHeader').filter({ hasText: 'Lote 1' }).click();
  await page.getByRole('button', { name: 'Delete site' }).click();
  await confirmDeletion(page);
  await waitForText(page.getByTestId('Toast'), 'Site deleted');

  const rows = page
    .getByTestId('ClientDetail')
    .getByTestId('EntryRow')
    .filter({ hasText: 'No site' });
  await rows.nth(1).waitFor();
  expect(await rows.count()).toBe(2);
});

test('scrolling loads the pages of a long list down to its oldest entry', async () => {
  const page = await openSeededClient({ entryCount: 100, dayCount: 100, lastDate: '2026-04-10' });
  const oldestRow = page.getByTestId('EntryRow').getByText(/^1 Jan 2026/);
  await page.getByTestId('EntryList').hover();
  while ((await oldestRow.count()) === 0) await page.mouse.wheel(0, 2000);
  expect(await page.getByTestId('EntryRow').count()).toBeLessThan(100);
});
