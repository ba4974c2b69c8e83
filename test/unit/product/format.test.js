import { formatInterval } from '../../../src/domain/product/formatInterval.js';
import {
  describeFormulation,
  formatBand,
  formatComposition,
  formatConcentration,
  formatSheetDate,
} from '../../../src/domain/product/formatProduct.js';
import { localizeProduct } from '../../../src/domain/product/localizeProduct.js';
import { listNotices } from '../../../src/domain/product/notices.js';
import {
  formatLimitSource,
  formatLimitValue,
  formatResidueNote,
  groupLimitsByIngredient,
} from '../../../src/domain/product/residues.js';
import { createTranslator } from '../../../src/i18n/translator.js';
import { buildLimit, buildProduct, buildUse } from './factory.js';

const translator = createTranslator('en');

const INFERRED_INGREDIENT = {
  id: 'ficticina',
  name: 'Ficticina',
  concentration: '41',
  concentrationUnit: '%',
  concentrationOrigin: 'registrationNo',
};

test.each([
  ['0', 'hours', '0 hours'],
  ['1', 'days', '1 day'],
  ['noLimit', 'days', 'No limit'],
  ['never', 'days', 'Do not use'],
  [null, 'days', 'See label'],
])('the interval %j in %s reads %j', (interval, unit, expected) => {
  expect(formatInterval(translator.t, interval, unit)).toBe(expected);
});

test.each([
  ['blue', '4', 'Blue band · Category\u00a04'],
  ['green', 'IV', 'Green band · Category\u00a0IV'],
  ['blue', null, 'Blue band'],
  ['none', null, ''],
])('a %s band published as %j reads %j', (toxCategory, toxPublished, expected) => {
  expect(formatBand(translator, { toxCategory, toxPublished })).toBe(expected);
});

test('a concentration from the registration number says so', () => {
  expect(formatConcentration(translator, INFERRED_INGREDIENT)).toBe(
    '≈ 41 %, from the registration number',
  );
});

test('a missing concentration has no value', () => {
  expect(formatConcentration(translator, { concentration: null })).toBeNull();
});

test('the composition line uses printed names and omits inferred concentrations', () => {
  const sheetIngredient = {
    ...INFERRED_INGREDIENT,
    printedName: 'Sal de ficticina',
    concentrationOrigin: 'sheet',
  };
  const product = buildProduct({ ingredients: [sheetIngredient, INFERRED_INGREDIENT] });
  expect(formatComposition(translator, product)).toBe('Sal de ficticina 41 % + Ficticina');
});

test.each([
  ['sheet', null],
  ['tradeName', 'Inferred from a trade name of this registration'],
  ['registrationNo', 'Inferred from the registration number'],
])('a formulation from the %s has the note %j', (formulationOrigin, note) => {
  const product = { formulationId: 'WP', formulationName: 'Polvo', formulationOrigin };
  expect(describeFormulation(translator, product)).toEqual({ value: 'Polvo (WP)', note });
});

test('a sheet without a date says so', () => {
  expect(formatSheetDate(translator, { revisedAt: null })).toBe('Undated sheet');
});

test.each([
  [{ toxNotice: 'hazardousIngredient', toxPublished: 'IV' }, /^Published as IV; other/],
  [{ toxNotice: 'sourcesDisagree' }, /sources disagree/],
  [{ toxNotice: 'ambiguousName' }, /registrations with this name/],
  [{ restrictedUse: 'record' }, /^Restricted use\.$/],
  [{ restrictedUse: 'ingredient' }, /^Other registrations .*Restricted use/],
  [{ isOldScale: true }, /may no longer be sold/],
  [{ isUnlisted: true }, /^This number is not in/],
  [{ isUnlisted: true, registrationNo: null }, /^This product was not found/],
  [{ ingredients: [{ name: 'Ficticina', prohibitedSince: '2025-09-05' }] }, /since 5 Sep 2025/],
])('a product with %j has one notice, %s', (fields, expectedPattern) => {
  expect(listNotices(translator, buildProduct(fields))).toEqual([
    expect.stringMatching(expectedPattern),
  ]);
});

test.each([
  [{ mgPerKg: '0.005' }, '0.005\u00a0mg/kg'],
  [{ mgPerKg: '5.0' }, '5.0\u00a0mg/kg'],
  [{ mgPerKg: '2', expressedAs: 'CS2' }, '2\u00a0mg/kg, expressed as CS2'],
])('the residue limit %j reads %j', (columns, expected) => {
  expect(formatLimitValue(translator, buildLimit(columns))).toBe(expected);
});

test('a residue limit cites its authority, commodity, citation and date', () => {
  expect(formatLimitSource(translator, buildLimit())).toBe(
    'US EPA · Corn\n40 CFR 0.0 · 26 Feb 2025',
  );
});

test('US EPA limits are declared not Mexican', () => {
  expect(formatResidueNote(translator, [buildLimit()])).toContain('not Mexican limits');
});

test('an ingredient without a limit stays listed beside one that has a limit', () => {
  const product = buildProduct({
    ingredients: [INFERRED_INGREDIENT, { id: 'otra', name: 'Otra' }],
  });
  expect(groupLimitsByIngredient(product, [buildLimit()])).toEqual([
    { name: 'Ficticina', limits: [buildLimit()] },
    { name: 'Otra', limits: [] },
  ]);
});

test('in English, crops are named and ordered by their English names', () => {
  const uses = [
    buildUse({ cropName: 'Ajo', cropNameEn: 'Garlic' }),
    buildUse({ cropName: 'Maíz', cropNameEn: 'Corn' }),
  ];
  const product = localizeProduct(buildProduct({ uses }), 'en');
  expect(product.uses.map(({ cropName }) => cropName)).toEqual(['Corn', 'Garlic']);
});
