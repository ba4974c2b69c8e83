import fs from 'node:fs';
import times from 'lodash-es/times.js';
import Papa from 'papaparse';
import { MAX_PDF_ENTRY_COUNT } from '../../../src/domain/export/exportFile.js';
import { createTranslator } from '../../../src/i18n/translator.js';
import { createExportFile } from '../../../src/services/export/createExportFile.js';
import { getFullRange } from '../../../src/services/export/exportEntries.js';
import { buildClient, buildEntry, buildSite, insertLogbook } from '../../support/logbookFactory.js';
import { createTestContext } from '../../support/testContext.js';

const JANUARY_FILTER = { clientId: 'client-1', startDate: '2027-01-01', endDate: '2027-01-31' };
const translator = createTranslator('es');

const createLogbookContext = async (columnSets, clientName = 'Rancho Peña') => {
  const context = await createTestContext({
    pdf: { createPdf: jest.fn(async () => '/report.pdf') },
  });
  await insertLogbook(context.userDb, {
    clients: [buildClient({ name: clientName }), buildClient({ id: 'client-2', name: 'Otro' })],
    sites: [buildSite()],
    entries: columnSets.map((columns, index) => buildEntry({ id: `entry-${index}`, ...columns })),
  });
  return context;
};

const exportJanuary = (context, format) =>
  createExportFile(context, { ...JANUARY_FILTER, format }, translator);

const exportColumn = async (columnSets, header) => {
  const { path } = await exportJanuary(await createLogbookContext(columnSets), 'csv');
  const { data } = Papa.parse(fs.readFileSync(path, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  return data.map((record) => record[header]);
};

describe('CSV', () => {
  test('starts with the UTF-8 byte order mark', async () => {
    const { path } = await exportJanuary(await createLogbookContext([{}]), 'csv');
    expect([...fs.readFileSync(path).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test('includes both ends of the range', async () => {
    const entries = ['2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31'].map((date) => ({
      date,
    }));
    expect(await exportColumn(entries, 'Fecha')).toEqual(['2027-01-01', '2027-01-31']);
  });

  test("omits other clients' entries", async () => {
    expect(await exportColumn([{}, { clientId: 'client-2' }], 'Cliente')).toEqual(['Rancho Peña']);
  });

  test('includes entries with and without a site', async () => {
    expect(await exportColumn([{ siteId: 'site-1' }, {}], 'Sitio')).toEqual([
      'Lote Ficticio',
      'Sin sitio',
    ]);
  });

  test('orders the entries of one day by end time', async () => {
    const entries = [null, '18:00', '07:30'].map((endTime) => ({ endTime }));
    expect(await exportColumn(entries, 'Hora de término')).toEqual(['07:30', '18:00', '']);
  });

  test('writes every entry once across batches', async () => {
    const notes = times(2100, String);
    expect(
      await exportColumn(
        notes.map((text) => ({ notes: text })),
        'Notas',
      ),
    ).toEqual(notes);
  });

  test.each(['a\u001fb', '100%s', 'ñ\t"🌽"\n,'])('keeps the note %j', async (notes) => {
    expect(await exportColumn([{ notes }, {}], 'Notas')).toEqual([notes, '']);
  });

  test('a second export replaces the first file', async () => {
    const context = await createLogbookContext([{}]);
    const firstText = fs.readFileSync((await exportJanuary(context, 'csv')).path, 'utf8');
    expect(fs.readFileSync((await exportJanuary(context, 'csv')).path, 'utf8')).toBe(firstText);
  });

  test.each([
    ['Rancho Peña', 'bitacora-rancho-pena-2027-01-01-2027-01-31.csv'],
    ['../a/b', 'bitacora-a-b-2027-01-01-2027-01-31.csv'],
    ['%#🌽', 'bitacora-2027-01-01-2027-01-31.csv'],
  ])('client %j gives a safe file name', async (clientName, expectedName) => {
    const context = await createLogbookContext([{}], clientName);
    expect((await exportJanuary(context, 'csv')).path).toBe(
      context.files.getCachePath(expectedName),
    );
  });

  test.each([
    ['bovinos', 'Cattle'],
    [null, 'Bovinos'],
  ])('in English, the crop with cropId %j is named %s', async (cropId, expectedName) => {
    const context = await createLogbookContext([{ cropId, cropText: 'Bovinos' }]);
    const request = { ...JANUARY_FILTER, format: 'csv' };
    const { path } = await createExportFile(context, request, createTranslator('en'));
    expect(fs.readFileSync(path, 'utf8')).toContain(`,${expectedName},`);
  });

  test('an empty range is refused', async () => {
    await expect(exportJanuary(await createLogbookContext([]), 'csv')).rejects.toThrow('noEntries');
  });
});

describe('PDF', () => {
  const createEntries = (count) => times(count, () => ({}));

  test('totals every entry at the limit', async () => {
    const context = await createLogbookContext(createEntries(MAX_PDF_ENTRY_COUNT));
    await exportJanuary(context, 'pdf');
    expect(context.pdf.createPdf).toHaveBeenCalledWith({
      html: expect.stringContaining('6,000 L'),
      fileName: 'bitacora-rancho-pena-2027-01-01-2027-01-31.pdf',
    });
  });

  test('is refused above the limit', async () => {
    const context = await createLogbookContext(createEntries(MAX_PDF_ENTRY_COUNT + 1));
    await expect(exportJanuary(context, 'pdf')).rejects.toThrow('pdfLimit');
  });
});

test("the full range spans all of the client's entries", async () => {
  const { userDb } = await createLogbookContext([
    { date: '2025-03-01' },
    {},
    { clientId: 'client-2', date: '2020-01-01' },
  ]);
  expect(await getFullRange(userDb, 'client-1')).toEqual({
    startDate: '2025-03-01',
    endDate: '2027-01-05',
  });
});
