import fs from 'node:fs';
import path from 'node:path';
import {
  openUserDatabase,
  USER_DATABASE_NAME,
} from '../../src/services/database/openUserDatabase.js';
import { getVisible } from './locators.js';
import { buildClient, buildEntry, insertLogbook } from './logbookFactory.js';
import { createNodeSqlite } from './nodeSqlite.js';
import { createTempDirectory, removeDirectory } from './paths.js';

/** Runs in the page: stores a database file where the preview's `sqlite` service reads it. */
const storeDatabaseFile = ({ name, base64 }) =>
  new Promise((resolve, reject) => {
    const request = indexedDB.open('keyval-store');
    request.onerror = () => reject(request.error);
    request.onsuccess = () => {
      const transaction = request.result.transaction('keyval', 'readwrite');
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      transaction.objectStore('keyval').put(bytes, name);
      transaction.oncomplete = () => resolve();
    };
  });

/** Replaces the open preview's user database file with `bytes`, and reloads it on the Logbook tab. */
export const installUserDatabase = async (page, bytes) => {
  const { origin } = new URL(page.url());
  // The app is closed first, because a running one can overwrite the file.
  await page.route(`${origin}/blank`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
  await page.goto(`${origin}/blank`);
  const base64 = bytes.toString('base64');
  await page.evaluate(storeDatabaseFile, { name: USER_DATABASE_NAME, base64 });
  await page.goto(`${origin}/logbook`);
};

/** Returns the bytes of a user database that holds `logbook` and has run the SQL `statements`. */
export const buildUserDatabase = async (logbook, statements = []) => {
  const directory = createTempDirectory();
  const userDb = await openUserDatabase(createNodeSqlite({ directory }));
  await insertLogbook(userDb, logbook);
  for (const statement of statements) await userDb.execute(statement);
  await userDb.close();
  const bytes = fs.readFileSync(path.join(directory, USER_DATABASE_NAME));
  removeDirectory(directory);
  return bytes;
};

/** Replaces the open preview's user data with `logbook`, and reloads it on the Logbook tab. */
export const installLogbook = async (page, logbook) => {
  await installUserDatabase(page, await buildUserDatabase(logbook));
  await getVisible(page, 'SitePreviewList').waitFor();
};

/** Replaces the open preview's user data with one entry that has `columns`, and opens that entry. */
export const installAndOpenEntry = async (page, columns) => {
  await installLogbook(page, { clients: [buildClient()], entries: [buildEntry(columns)] });
  await getVisible(page, 'ClientRow').click();
  await getVisible(page, 'EntryRow').click();
};

/** Picks a backup `file`, a path or a Playwright file payload, on the Backup screen. */
export const pickBackupFile = async (page, file) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getVisible(page, 'PickBackupButton').click(),
  ]);
  await fileChooser.setFiles(file);
};

/** Presses Save and waits until the screen `nextTestID` has replaced the form. */
export const saveForm = async (page, nextTestID) => {
  const saveButton = await getVisible(page, 'SaveButton').last().elementHandle();
  await saveButton.click();
  await saveButton.waitForElementState('hidden');
  await getVisible(page, nextTestID).last().waitFor();
};

/** Adds a client from the Logbook tab, which opens it. */
export const addClient = async (page, name) => {
  await getVisible(page, 'AddClientButton').click();
  await getVisible(page, 'NameInput').fill(name);
  await saveForm(page, 'ClientDetail');
};

const searchPicker = async (page, fieldTestID, query) => {
  await getVisible(page, 'EntryForm').getByTestId(fieldTestID).click();
  await getVisible(page, 'SheetSearchInput').fill(query);
};

/** Picks the catalog product `tradeName` in the entry form. */
export const pickProduct = async (page, tradeName) => {
  await searchPicker(page, 'ProductField', tradeName);
  await getVisible(page, 'ProductRow').getByText(tradeName, { exact: true }).first().click();
};

/** Types a product that is not in the catalog in the entry form. */
export const typeProduct = async (page, tradeName) => {
  await searchPicker(page, 'ProductField', tradeName);
  await getVisible(page, 'UseTypedTextButton').click();
};

/** Picks the first label use that matches `query` in the entry form. */
export const pickLabelUse = async (page, query) => {
  await searchPicker(page, 'LabelUsesButton', query);
  await getVisible(page, 'UseOption').first().click();
};

/** Sets a date or time field. */
export const pickDateTime = async (page, fieldTestID, value) => {
  await getVisible(page, fieldTestID).click();
  await getVisible(page, 'DatePickerInput').fill(value);
  await getVisible(page, 'DatePickerConfirm').click();
};

/** Fills text inputs in order, given as `{testID: text}`. */
export const fillInputs = async (page, textsByTestID) => {
  for (const [testID, text] of Object.entries(textsByTestID)) {
    await getVisible(page, testID).fill(text);
  }
};

/** Presses a button twice within one task, before it can re-render as disabled. */
export const pressTwice = (locator) =>
  locator.evaluate((button) => {
    button.click();
    button.click();
  });
