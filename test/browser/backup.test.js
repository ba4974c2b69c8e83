import fs from 'node:fs';
import { getVisible, openApp, waitForText } from '../support/browserApp.js';
import {
  addClient,
  fillInputs,
  installUserDatabase,
  pickBackupFile,
  saveForm,
  typeProduct,
} from '../support/logbookActions.js';

const FIXTURE_PATH = 'test/fixtures/backup-v1.json';
const PAGE_OPTIONS = { locale: 'en-US', now: new Date('2027-01-31T19:30:00-06:00') };

const restoreFile = async (page, file) => {
  await pickBackupFile(page, file);
  await getVisible(page, 'RestoreButton').click();
  return getVisible(page, 'RestoreResult').innerText();
};

const readRowCounts = async (page) =>
  (await getVisible(page, 'LocalRowCounts').innerText()).replaceAll('\n', ' ');

test('an entry saved on one phone is restored on another', async () => {
  const oldPhone = await openApp('/logbook', PAGE_OPTIONS);
  await addClient(oldPhone, 'Rancho Peña');
  await getVisible(oldPhone, 'AddEntryButton').click();
  await typeProduct(oldPhone, 'Jabón de la casa');
  await fillInputs(oldPhone, { DoseInput: '.75', AreaInput: '1,5' });
  await saveForm(oldPhone, 'EntryDetail');

  await oldPhone.goto(new URL('/backup', oldPhone.url()).href);
  const [download] = await Promise.all([
    oldPhone.waitForEvent('download'),
    getVisible(oldPhone, 'SaveBackupButton').click(),
  ]);
  await waitForText(getVisible(oldPhone, 'LastBackup'), 'Last backup: 31 Jan 2027');

  const newPhone = await openApp('/backup', PAGE_OPTIONS);
  await restoreFile(newPhone, await download.path());
  await getVisible(newPhone, 'LogbookTab').click();
  await getVisible(newPhone, 'ClientRow').click();
  expect(await waitForText(getVisible(newPhone, 'EntryRow'), 'Jabón de la casa')).toContain(
    '0.75 L/ha',
  );
});

test('restoring 2 clients and 5 entries twice gives 2 and 5', async () => {
  const page = await openApp('/backup', PAGE_OPTIONS);
  await restoreFile(page, FIXTURE_PATH);
  expect(await restoreFile(page, FIXTURE_PATH)).toContain('You already had everything');
  expect(await readRowCounts(page)).toContain('Clients 2 Sites 1 Entries 5');
});

test('a damaged file is refused with its cause and changes nothing', async () => {
  const page = await openApp('/backup', PAGE_OPTIONS);
  const buffer = fs.readFileSync(FIXTURE_PATH).subarray(0, -100);
  await pickBackupFile(page, { name: 'backup.json', mimeType: 'application/json', buffer });
  expect(await getVisible(page, 'BackupFileError').innerText()).toContain('incomplete or damaged');
  expect(await readRowCounts(page)).toContain('Clients 0 Sites 0 Entries 0');
});

describe('from the logbook of a damaged user database', () => {
  let page;

  beforeEach(async () => {
    page = await openApp('/', PAGE_OPTIONS);
    await installUserDatabase(page, Buffer.alloc(4096, 'x'));
    await page.getByRole('button', { name: 'Recover my data' }).click();
  });

  test('the user restores a backup', async () => {
    await restoreFile(page, FIXTURE_PATH);
    await getVisible(page, 'BackButton').click();
    expect(await getVisible(page, 'ClientRow').first().innerText()).toContain(
      'Establo Ficticio Peña',
    );
  });

  test('a user without a backup starts a new logbook', async () => {
    await getVisible(page, 'StartEmptyButton').click();
    await page.getByRole('button', { name: 'Start from scratch' }).click();
    expect(await readRowCounts(page)).toContain('Clients 0');
    await getVisible(page, 'BackButton').click();
    await addClient(page, 'Rancho Norte');
  });
});
