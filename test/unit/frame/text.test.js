import fc from 'fast-check';
import sortBy from 'lodash-es/sortBy.js';
import { toSearchKey, toSearchWords, toSortKey } from '../../../src/domain/text.js';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };
const spanishWord = fc.stringMatching(/^[a-zñáéíóúüA-ZÑ]{1,8}$/);

test.each(['2,4-D', '2,4–D', '2 4 d', '24d'])('toSearchKey maps %s to 24d', (text) => {
  expect(toSearchKey(text)).toBe('24d');
});

test('toSearchKey ignores letter case and accents', () => {
  expect(toSearchKey('FÚNGICIDA')).toBe('fungicida');
});

test('toSearchWords equals toSearchKey apart from spaces', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(toSearchWords(text).replaceAll(' ', '')).toBe(toSearchKey(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('toSortKey orders ñ between n and o', () => {
  expect(sortBy(['Piojo', 'Piña', 'Pinzón'], toSortKey)).toEqual(['Pinzón', 'Piña', 'Piojo']);
});

test('toSortKey orders words as the Spanish collator does', () => {
  const collator = new Intl.Collator('es', { sensitivity: 'base' });
  fc.assert(
    fc.property(spanishWord, spanishWord, (firstWord, secondWord) => {
      const [lower, higher] = sortBy([firstWord, secondWord], toSortKey);
      expect(collator.compare(lower, higher)).toBeLessThanOrEqual(0);
    }),
    PROPERTY_OPTIONS,
  );
});
