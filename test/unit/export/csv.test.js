import fc from 'fast-check';
import Papa from 'papaparse';
import { buildCsvHeader, buildCsvRecords } from '../../../src/domain/export/csv.js';
import { createTranslator, LANGUAGES } from '../../../src/i18n/translator.js';
import { buildEntry, CATTLE_COLUMNS } from '../../support/logbookFactory.js';

const { t } = createTranslator('es');

/** Exports one entry for each of `columnSets`, and parses the records back by header. */
const exportRecords = (...columnSets) => {
  const text = buildCsvHeader(t) + buildCsvRecords(columnSets.map(buildEntry), t);
  const { data, errors } = Papa.parse(text, {
    header: true,
    skipEmptyLines: true,
    delimiter: ',',
    newline: '\r\n',
  });
  expect(errors).toEqual([]);
  return data;
};

test.each(LANGUAGES)('the %s headers are translated and distinct', (language) => {
  const [headers] = Papa.parse(buildCsvHeader(createTranslator(language).t)).data;
  expect(headers.join()).not.toContain('missing');
  expect(new Set(headers).size).toBe(headers.length);
});

test('a note with a comma, quotes and a line break stays one record', () => {
  const notes = 'Viento, "fuerte"\nSe suspendió';
  expect(exportRecords({ notes })).toMatchObject([{ Notas: notes }]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1'])(
  '%j is escaped as text',
  (text) => {
    expect(exportRecords({ clientName: text, notes: text })).toMatchObject([
      { Cliente: `'${text}`, Notas: `'${text}` },
    ]);
  },
);

test('fertilizer, fungicide and cattle entries align under one header', () => {
  const fertilizer = { dose: '2.5', doseUnit: 'kg/ha', totalProduct: '10', totalUnit: 'kg' };
  const fungicide = { dose: '250', doseUnit: 'mL/100L', waterL: '2400' };
  const headers = [
    'Dosis',
    'Unidad de la dosis',
    'Unidad tratada',
    'Producto total',
    'Unidad del total',
    'Agua (L)',
    'Intervalo a cosecha (días)',
    'Retiro en carne (días)',
  ];
  const records = exportRecords(fertilizer, fungicide, CATTLE_COLUMNS);
  expect(records.map((record) => headers.map((header) => record[header]))).toEqual([
    ['2.5', 'kg/ha', 'ha', '10', 'kg', '', '7', ''],
    ['250', 'mL/100 L', 'ha', '6', 'L', '2400', '7', ''],
    ['2', 'mL/L', 'cabezas', '680', 'mL', '340', '', '28'],
  ]);
});

test.each([
  [null, 'Desconocido'],
  ['0', '0'],
  ['noLimit', 'Sin límite'],
  ['notOnLabel', 'La etiqueta no lo indica'],
])('the interval %j is exported as %s', (preHarvestDays, expected) => {
  expect(exportRecords({ preHarvestDays })[0]['Intervalo a cosecha (días)']).toBe(expected);
});

test('a typed product is marked as not in the catalog', () => {
  expect(exportRecords({ productId: null })[0]['Origen del producto']).toBe(
    'No está en el catálogo',
  );
});

test('the CSV reads back to the same values', () => {
  const character = fc.oneof(
    fc.constantFrom(...',;"\'\r\n\t =ñ'),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  const text = fc.string({ unit: character }).filter((value) => !/^[\s=+\-@]/.test(value));
  const decimal = fc.stringMatching(/^[1-9]\d{0,5}(\.\d{1,6})?$/);
  const entry = fc.record({
    clientName: text,
    tradeName: text,
    notes: text,
    dose: decimal,
    totalProduct: decimal,
  });
  fc.assert(
    fc.property(fc.array(entry, { minLength: 1 }), (entries) => {
      const parsedEntries = exportRecords(...entries).map((record) => ({
        clientName: record.Cliente,
        tradeName: record.Producto,
        notes: record.Notas,
        dose: record.Dosis,
        totalProduct: record['Producto total'],
      }));
      expect(parsedEntries).toEqual(entries);
    }),
    { seed: 8, numRuns: 200 },
  );
});
