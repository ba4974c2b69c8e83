import { sortByLocalizedName } from '../../../src/domain/search/entityLabels.js';
import { insertLetterHeadings } from '../../../src/domain/search/letterIndex.js';

const NAMES = ['Olivo', 'Ñame', 'Nuez', 'Ácaro', '2,4-D', 'abeja'];

const indexNames = () => {
  const entries = sortByLocalizedName(
    NAMES.map((name) => ({ name })),
    'es',
  );
  return insertLetterHeadings(entries, (entry) => entry.name);
};

test('headings follow the Spanish alphabet, with digits first and accents ignored', () => {
  const labels = indexNames().items.map((item) => item.name ?? item);
  expect(labels.join(' ')).toBe('# 2,4-D A abeja Ácaro N Nuez Ñ Ñame O Olivo');
});

test('each section holds the index of its heading', () => {
  const { items, sections } = indexNames();
  expect(sections.map(({ index }) => items[index])).toEqual(['#', 'A', 'N', 'Ñ', 'O']);
});
