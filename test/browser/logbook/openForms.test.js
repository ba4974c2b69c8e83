import { getVisible, openApp } from '../../support/browserApp.js';
import { buildPayload, createCatalogApi, sendGzip } from '../../support/catalogApi.js';
import { installAndOpenEntry } from '../../support/logbookActions.js';
import { failSqlStatements } from '../../support/screenFaults.js';

let page;
let resolvePayload;

/** Completes the pending catalog update, whose refetch of the entries fails. */
const failRefetchAfterUpdate = async () => {
  await failSqlStatements(page, 'FROM logEntries');
  resolvePayload(buildPayload());
  await page.getByTestId('Logbook').getByText('Try again').waitFor({ state: 'attached' });
};

beforeEach(async () => {
  const payload = new Promise((resolve) => {
    resolvePayload = resolve;
  });
  const catalogApi = createCatalogApi(async (response) => sendGzip(response, await payload));
  page = await openApp('/logbook', { locale: 'en-US', catalogApi });
  await installAndOpenEntry(page, { preHarvestDays: null });
});

test('a failed refetch keeps the text typed in the entry form', async () => {
  await page.getByRole('button', { name: 'Edit entry' }).click();
  const input = getVisible(page, 'NotesInput');
  await input.fill('Light wind');
  await failRefetchAfterUpdate();
  expect(await input.inputValue()).toBe('Light wind');
});

test('a failed refetch keeps the text typed in the intervals form', async () => {
  await page.getByTestId('EntryDetail').getByTestId('RecordIntervalsButton').click();
  const input = page.getByRole('textbox', { name: 'Pre-harvest interval' });
  await input.fill('21');
  await failRefetchAfterUpdate();
  expect(await input.inputValue()).toBe('21');
});
