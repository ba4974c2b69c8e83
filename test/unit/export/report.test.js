import { load } from 'cheerio/slim';
import times from 'lodash-es/times.js';
import { calculateProductTotals } from '../../../src/domain/export/productTotals.js';
import { buildReportHtml } from '../../../src/domain/export/report.js';
import { createTranslator } from '../../../src/i18n/translator.js';
import { buildEntry, CATTLE_COLUMNS } from '../../support/logbookFactory.js';

const translator = createTranslator('es');

const loadReport = (columnSets, clientName = 'Rancho Ficticio') =>
  load(
    buildReportHtml(
      {
        clientName,
        startDate: '2027-01-01',
        endDate: '2027-01-31',
        createdAt: new Date(2027, 1, 1),
        entries: columnSets.map(buildEntry),
      },
      translator,
    ),
  );

const listLines = (columns) => {
  const $ = loadReport([columns]);
  return $('table')
    .first()
    .find('td div')
    .toArray()
    .map((element) => $(element).text());
};

describe('buildReportHtml', () => {
  test('has a table for each site in natural order, then no site, then the totals', () => {
    const $ = loadReport([
      {},
      { siteId: 'a', siteName: 'Lote 10' },
      { siteId: 'b', siteName: 'Lote 2' },
    ]);
    const titles = $('.title')
      .toArray()
      .map((element) => element.lastChild.data);
    expect(titles).toEqual(['Lote 2', 'Lote 10', 'Sin sitio', 'Totales por producto']);
  });

  test('prints the total with its own unit', () => {
    expect(
      listLines({ dose: '2.5', doseUnit: 'kg/ha', totalProduct: '10', totalUnit: 'kg' }),
    ).toEqual(expect.arrayContaining(['2.5 kg/ha', '4 ha', '10 kg']));
  });

  test('rounds a total as the screens do', () => {
    expect(listLines({ totalProduct: '84.84848485', totalUnit: 'mL' })).toContain('84.85 mL');
  });

  test('keeps markup typed by the user as text', () => {
    const markup = '</title><img src=x>';
    const $ = loadReport(
      [{ siteId: 'a', siteName: markup, tradeName: markup, notes: markup, applicator: markup }],
      markup,
    );
    expect($('img')).toHaveLength(0);
    expect([$('h2').text(), $('.note').text()]).toEqual([markup, `Notas: ${markup}`]);
  });

  test.each([
    [{ endTime: '21:30' }, 'Reentrada: 12 horas, hasta 6 ene 2027, 09:30'],
    [{ date: '2027-01-13' }, 'Cosecha: 7 días, hasta 21 ene 2027, 00:00'],
    [{ reentryHours: '48', preHarvestDays: '1' }, 'Cosecha: 1 día, hasta 8 ene 2027, 00:00'],
    [{ reentryHours: null }, 'Cosecha: 7 días, al menos hasta 13 ene 2027, 00:00'],
    [{ preHarvestDays: null }, 'Cosecha: Desconocido'],
    [CATTLE_COLUMNS, 'Leche: No apta para consumo'],
  ])('prints the interval of %j', (columns, expectedLine) => {
    expect(listLines(columns)).toContain(expectedLine);
  });

  test('splits a long site into tables that each have a header, without losing a row', () => {
    const $ = loadReport(times(40, (index) => ({ notes: String(index) })));
    expect($('.continued thead').length).toBeGreaterThan(2);
    expect($('.note').text()).toBe(times(40, (index) => `Notas: ${index}`).join(''));
  });
});

describe('calculateProductTotals', () => {
  const listTotals = (...columnSets) =>
    calculateProductTotals(columnSets.map(buildEntry)).map(
      ({ total }) => `${total.value} ${total.unit}`,
    );

  test('adds litres and millilitres exactly', () => {
    expect(
      listTotals(
        { totalProduct: '1.1' },
        { totalProduct: '2.2' },
        { totalProduct: '5', totalUnit: 'mL' },
      ),
    ).toEqual(['3.305 L']);
  });

  test('never adds mass to volume', () => {
    expect(listTotals({ totalUnit: 'L' }, { totalUnit: 'kg' })).toEqual(['6 L', '6 kg']);
  });

  test('separates products that share a trade name', () => {
    expect(listTotals({ productId: 'a' }, { productId: 'b' }, { productId: 'a' })).toEqual([
      '12 L',
      '6 L',
    ]);
  });
});
