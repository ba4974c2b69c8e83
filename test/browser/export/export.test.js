import { MAX_PDF_ENTRY_COUNT } from '../../../src/domain/export/exportFile.js';
import { getVisible, openApp, waitForText } from '../../support/browserApp.js';
import { exportCsv, previewReport, SANDBOX_ERROR } from '../../support/exportActions.js';
import {
  addClient,
  fillInputs,
  installLogbook,
  pickDateTime,
  pickProduct,
  pressTwice,
  saveForm,
} from '../../support/logbookActions.js';
import { buildClient, buildEntry, buildLogbook } from '../../support/logbookFactory.js';
import { failFileReads, failNextFileWrite } from '../../support/screenFaults.js';

/** 31 January in Mexico City, and already February in UTC. */
const NOW = new Date('2027-01-31T19:30:00-06:00');

const openExport = async (logbook) => {
  const page = await openApp('/', {
    now: NOW,
    locale: 'en-US',
    expectedError: SANDBOX_ERROR,
  });
  await installLogbook(page, { clients: [buildClient()], ...logbook });
  await page.getByRole('button', { name: 'Export' }).click();
  return page;
};

const pickClient = async (page, name) => {
  await getVisible(page, 'ExportClientField').click();
  await getVisible(page, 'ClientOption').filter({ hasText: name }).click();
};

const expectRefusal = async (page, message) => {
  await waitForText(getVisible(page, 'ExportSummary'), message);
  expect(await getVisible(page, 'CreateExportButton').isDisabled()).toBe(true);
};

test("acceptance check 8: a new client's entry is the one data row of this month's CSV", async () => {
  const page = await openApp('/logbook', { now: NOW });
  await addClient(page, 'Rancho Norte');
  await getVisible(page, 'AddEntryButton').click();
  await pickProduct(page, 'Decis Forte');
  await fillInputs(page, { DoseInput: '0.15', AreaInput: '2' });
  await saveForm(page, 'EntryDetail');
  await getVisible(page, 'ViewClientButton').click();
  await getVisible(page, 'ExportButton').click();

  expect(await exportCsv(page)).toMatchObject({
    fileName: 'bitacora-rancho-norte-2027-01-01-2027-01-31.csv',
    records: [{ Fecha: '2027-01-31', Cliente: 'Rancho Norte', Producto: 'Decis Forte' }],
  });
});

test('Share pressed twice writes each entry once', async () => {
  const page = await openExport({ entries: [buildEntry()] });
  expect((await exportCsv(page, pressTwice)).records).toHaveLength(1);
});

test('an empty range is refused', async () => {
  const page = await openExport({ entries: [buildEntry()] });
  await page.getByRole('radio', { name: 'Last month' }).click();
  await expectRefusal(page, 'No entries in this range');
});

test('a range that ends before it starts is refused', async () => {
  const page = await openExport({ entries: [buildEntry()] });
  await pickDateTime(page, 'ExportEndDateField', '2026-12-15');
  await expectRefusal(page, 'The first date is after the last');
});

test('above the PDF limit, the refusal points to the CSV, which holds every entry', async () => {
  const entryCount = MAX_PDF_ENTRY_COUNT + 1;
  const page = await openExport(buildLogbook({ entryCount }));
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await expectRefusal(page, 'choose CSV');
  expect((await exportCsv(page)).records).toHaveLength(entryCount);
});

test("only the picked client's entries are exported", async () => {
  const page = await openExport({
    clients: [buildClient(), buildClient({ id: 'client-2', name: '=1+1' })],
    entries: [buildEntry(), buildEntry({ id: 'entry-2', clientId: 'client-2' })],
  });
  await pickClient(page, '=1+1');
  expect((await exportCsv(page)).records).toMatchObject([{ Client: "'=1+1" }]);
});

test('the shortcut for all entries follows the picked client', async () => {
  const page = await openExport({
    clients: [buildClient(), buildClient({ id: 'client-2', name: 'Otro' })],
    entries: [buildEntry({ date: '2024-05-01' })],
  });
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await pickClient(page, 'Rancho Ficticio');
  await waitForText(getVisible(page, 'ExportSummary'), '1 entry');
  expect((await exportCsv(page)).records).toMatchObject([{ Date: '2024-05-01' }]);
});

describe('after a failed write', () => {
  let page;

  beforeEach(async () => {
    page = await openExport({ entries: [buildEntry()] });
    await failNextFileWrite(page);
    await page.getByRole('radio', { name: 'CSV' }).click();
    await getVisible(page, 'CreateExportButton').click();
  });

  test('the failure is reported and a retry exports the entries', async () => {
    expect(await page.getByRole('alert').innerText()).toContain('could not be created');
    expect((await exportCsv(page)).records).toHaveLength(1);
  });

  test('the refusal of an empty range replaces the error', async () => {
    await getVisible(page, 'ExportError').waitFor();
    await page.getByRole('radio', { name: 'Last month' }).click();
    await expectRefusal(page, 'No entries in this range');
    expect(await getVisible(page, 'ExportError').count()).toBe(0);
  });
});

test('a PDF that cannot be previewed is reported and can still be shared', async () => {
  const page = await openExport({ entries: [buildEntry()] });
  await failFileReads(page);
  await getVisible(page, 'CreateExportButton').click();
  expect(await getVisible(page, 'EmptyState').innerText()).toContain('could not be shown');
  expect(await getVisible(page, 'ShareReportButton').isEnabled()).toBe(true);
});

test('a failed share is reported', async () => {
  const page = await openExport({ entries: [buildEntry()] });
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Simulated share failure');
    };
  });
  await page.getByRole('radio', { name: 'CSV' }).click();
  await getVisible(page, 'CreateExportButton').click();
  expect(await page.getByRole('alert').innerText()).toContain('could not be shared');
});

test('sharing the previewed report prints it', async () => {
  const page = await openExport({ entries: [buildEntry({ notes: '<img src=x>' })] });
  const report = await previewReport(page);
  await waitForText(report, 'Notes: <img src=x>');
  await report.evaluate((body) => {
    window.print = () => body.setAttribute('data-printed', 'true');
  });
  await getVisible(page, 'ShareReportButton').click();
  const printedReport = page.frameLocator('iframe').locator('[data-printed]');
  expect(await printedReport.innerText()).toContain('Name and signature');
});

test('no text overflows its cell in a 200-entry report', async () => {
  const logbook = buildLogbook({ entryCount: 200, dayCount: 5 });
  Object.assign(logbook.entries[0], { tradeName: 'W'.repeat(80), notes: 'W'.repeat(2000) });
  const report = await previewReport(await openExport(logbook));
  await waitForText(report, '200 entries');
  const overflowingTexts = await report
    .locator('td, th')
    .evaluateAll((cells) =>
      cells.filter((cell) => cell.scrollWidth > cell.clientWidth).map((cell) => cell.textContent),
    );
  expect(overflowingTexts).toEqual([]);
});
