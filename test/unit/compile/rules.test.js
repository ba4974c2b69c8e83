import fc from 'fast-check';
import { parseToxRatings } from '../../../catalog/compile/parse/toxCategory.js';
import { parseGroupCode } from '../../../catalog/compile/rules/resistanceGroups.js';
import { resolveToxicity } from '../../../catalog/compile/rules/toxicity.js';
import { TOX_CATEGORIES } from '../../../src/domain/catalog/constants.js';

const resolveCells = (cells, ingredients = []) =>
  resolveToxicity({ ratings: cells.flatMap(parseToxRatings), ingredients });

describe('toxicity', () => {
  const HAZARDOUS_INGREDIENTS = [{ isHazardous: true }];

  test.each([
    ['1', 'red', false],
    ['2', 'red', false],
    ['3', 'yellow', false],
    ['4', 'blue', false],
    ['5', 'green', false],
    ['I', 'red', true],
    ['II', 'yellow', true],
    ['III', 'blue', true],
    ['IV', 'green', true],
  ])('category %s is %s', (toxPublished, toxCategory, isOldScale) => {
    expect(resolveCells([toxPublished])).toEqual({
      toxCategory,
      toxPublished,
      toxNotice: null,
      isOldScale,
    });
  });

  test('a blank has no category', () => {
    expect(resolveCells([null])).toEqual({
      toxCategory: 'none',
      toxPublished: null,
      toxNotice: null,
      isOldScale: false,
    });
  });

  test('a Pantone number is not a category', () => {
    expect(parseToxRatings('PRECAUCIÓN (PANTONE AZUL 293-C)')).toEqual([
      { colour: 'blue', published: null },
    ]);
  });

  test('a more hazardous colour overrides a published category, with a notice', () => {
    expect(resolveCells(['Azul-Precaución', '5'])).toMatchObject({
      toxCategory: 'blue',
      toxPublished: '5',
      toxNotice: 'sourcesDisagree',
    });
  });

  test.each(['III', 'IV'])('category %s of a hazardous ingredient is red', (toxPublished) => {
    expect(resolveCells([toxPublished], HAZARDOUS_INGREDIENTS)).toMatchObject({
      toxCategory: 'red',
      toxPublished,
      toxNotice: 'hazardousIngredient',
    });
  });

  test.each(['II', '4'])('category %s of a hazardous ingredient stays as published', (cell) => {
    expect(resolveCells([cell], HAZARDOUS_INGREDIENTS)).toEqual(resolveCells([cell]));
  });

  test('the result is never less hazardous than any source', () => {
    const cell = fc.constantFrom('1', '3', '4', '5', 'II', 'III', 'IV', 'rojo', 'verde', null);
    const getRank = (cells) => TOX_CATEGORIES.indexOf(resolveCells(cells).toxCategory);
    const property = fc.property(fc.array(cell, { minLength: 1 }), (cells) => {
      expect(getRank(cells)).toBe(Math.min(...cells.map((source) => getRank([source]))));
    });
    fc.assert(property, { seed: 3 });
  });
});

describe('parseGroupCode', () => {
  test.each([
    ['IRAC', '1A', '1A', 'IRAC 1'],
    ['IRAC', '1b', '1B', 'IRAC 1'],
    ['IRAC', 'UNE', 'UNE', null],
    ['FRAC', '3', '3', 'FRAC 3'],
    ['FRAC', 'm1', 'M 01', null],
    ['FRAC', 'P 07', 'P 07', 'FRAC P 07'],
  ])('%s %s', (scheme, text, code, rotationKey) => {
    expect(parseGroupCode(scheme, text)).toEqual({ scheme, code, rotationKey });
  });

  test('rejects text that is not a code', () => {
    expect(parseGroupCode('IRAC', '1:00 AM')).toBeNull();
  });
});
