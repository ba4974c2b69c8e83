import fc from 'fast-check';
import { isSearchable, parseSearchQuery } from '../../../src/domain/search/searchQuery.js';

const getStems = (text) => parseSearchQuery(text).keywords.map((keyword) => keyword.stem);

test('a search needs two characters besides surrounding spaces', () => {
  expect(['', 'g', ' g ', 'gl'].map(isSearchable)).toEqual([false, false, false, true]);
});

test('stop words are not keywords', () => {
  expect(getStems('Gusano cogollero en el MAÍZ')).toEqual(['gusano', 'cogollero', 'maiz']);
});

test.each([
  ['pulgones', 'pulgon'],
  ['malezas', 'maleza'],
  ['uvas', 'uva'],
  ['gas', 'gas'],
])('the stem of %s is %s', (word, expectedStem) => {
  expect(getStems(word)).toEqual([expectedStem]);
});

test.each([
  ['fúngicida', 'fungicide'],
  ['HERBICIDAS', 'herbicide'],
  ['insecticides', 'insecticide'],
  ['ferti', 'fertilizer'],
  ['fun', undefined],
])('%s names the product type %s', (word, expectedType) => {
  expect(parseSearchQuery(word).keywords[0].type).toBe(expectedType);
});

test('no key holds a SQL wildcard, whatever is typed', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (text) => {
      const { key, phraseKeys } = parseSearchQuery(text);
      expect([key, ...phraseKeys, ...getStems(text)].join('')).toMatch(/^[a-z0-9]*$/);
    }),
    { seed: 1 },
  );
});
