import fs from 'node:fs';
import fc from 'fast-check';
import difference from 'lodash-es/difference.js';
import Papa from 'papaparse';
import { parseDose } from '../../../catalog/compile/parse/dose.js';
import { SOURCE_TABLES } from '../../../catalog/compile/readSources.js';
import { readTable } from '../../../catalog/read/readTable.js';
import { DEFAULT_SOURCES_DIRECTORY } from '../../../catalog/sourcesOption.js';
import { AMOUNT_UNITS } from '../../../src/domain/catalog/constants.js';

const expectedDoses = Papa.parse(fs.readFileSync('test/fixtures/expected-doses.csv', 'utf8'), {
  header: true,
  skipEmptyLines: true,
  transform: (cell) => cell || null,
}).data;

describe('doses in the sources', () => {
  test('every dose text has a row in test/fixtures/expected-doses.csv', () => {
    const { fileName, columns } = SOURCE_TABLES.uses;
    const sourceTexts = readTable(DEFAULT_SOURCES_DIRECTORY, fileName, columns)
      .map(({ dose }) => dose)
      .filter(Boolean);
    const fixtureTexts = expectedDoses.map(({ doseText }) => doseText);

    expect(sourceTexts.length).toBeGreaterThan(0);
    expect(difference(sourceTexts, fixtureTexts)).toEqual([]);
  });

  test.each(expectedDoses)('$doseText', ({ doseText, ...expected }) => {
    expect(parseDose(doseText)).toEqual(expected);
  });
});

describe('doses as editors type them', () => {
  test.each([
    ['0,5 - 1,25 l/ha', 'hectare', '0.5', '1.25', 'L', '1'],
    ['0,5, 1,0 y 1,5 L/ha', 'hectare', '0.5', '1.5', 'L', '1'],
    ['.75 Lts/Ha.', 'hectare', '0.75', '0.75', 'L', '1'],
    ['De 2 a 3 litros por hectárea', 'hectare', '2', '3', 'L', '1'],
    ['2KG / HA', 'hectare', '2', '2', 'kg', '1'],
    ['1.500 kg/ha', 'hectare', '1.5', '1.5', 'kg', '1'],
    ['1,500.5 g/ha', 'hectare', '1500.5', '1500.5', 'g', '1'],
    ['250 gr. en 200 lts. de agua', 'water', '250', '250', 'g', '200'],
    ['50 c.c./100L', 'water', '50', '50', 'mL', '100'],
    ['1 ml/50 kg p.v.', 'liveWeight', '1', '1', 'mL', '50'],
  ])('%s', (text, doseBasis, doseMin, doseMax, doseAmountUnit, doseBasisQuantity) => {
    expect(parseDose(text)).toEqual({
      doseBasis,
      doseMin,
      doseMax,
      doseAmountUnit,
      doseBasisQuantity,
    });
  });

  test.each([
    '1,500 mL/ha',
    '1.500 mL/ha',
    '400 g/1,000 L de agua',
    '400 g/1.000 L de agua',
    '1,2 y 3 L/ha',
    '100 150 mL/ha',
    '1/2 L/ha',
    '1 1/2 L/ha',
    '3-1 L/ha',
    '1-2-3 L/ha',
    '0 L/ha',
    '-1 L/ha',
    '5 mL/0 L',
    '500 mL a 1 L/ha',
    'Hasta 2 L/ha',
    '2 L/ha + 0.5 L/ha',
    '2 L/ha/año',
    '200 g i.a./ha',
    '300 mL/100 kg de semilla',
    '5 mL/L de diésel',
    '2',
  ])('%s is not certain, so its basis is other', (text) => {
    expect(parseDose(text)).toMatchObject({ doseBasis: 'other', doseMin: null, doseMax: null });
  });
});

describe('properties', () => {
  const options = { seed: 20270108, numRuns: 300 };
  const range = fc.record({
    bounds: fc
      .array(fc.integer({ min: 1, max: 99999 }), { minLength: 2, maxLength: 2 })
      .map((values) =>
        values.sort((first, second) => first - second).map((value) => `${value / 100}`),
      ),
    decimalMark: fc.constantFrom('.', ','),
    separator: fc.constantFrom('-', ' - ', ' – ', ' a '),
    unit: fc.constantFrom(...AMOUNT_UNITS),
  });
  const formatRange = ({ bounds, decimalMark, separator, unit }) =>
    `${bounds.join(separator).replaceAll('.', decimalMark)} ${unit}/ha`;

  test('a formatted range parses to its bounds and unit', () => {
    const property = fc.property(range, (dose) => {
      const [doseMin, doseMax] = dose.bounds;
      expect(parseDose(formatRange(dose))).toMatchObject({
        doseMin,
        doseMax,
        doseAmountUnit: dose.unit,
      });
    });
    fc.assert(property, options);
  });

  test('any words after the basis make the dose other', () => {
    const property = fc.property(range, fc.lorem(), (dose, words) => {
      expect(parseDose(`${formatRange(dose)} ${words}`).doseBasis).toBe('other');
    });
    fc.assert(property, options);
  });
});
