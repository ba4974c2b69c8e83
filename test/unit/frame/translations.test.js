import fs from 'node:fs';
import path from 'node:path';
import mapValues from 'lodash-es/mapValues.js';
import en from '../../../src/i18n/locales/en/index.js';
import es from '../../../src/i18n/locales/es/index.js';
import { createTranslator, resolveLanguage } from '../../../src/i18n/translator.js';

const readSourceFiles = (directory) =>
  fs
    .readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), 'utf8'));

const findCaptures = (texts, pattern) =>
  texts.flatMap((text) => [...text.matchAll(pattern)].map((match) => match[1]));

const extractPlaceholders = (value) =>
  typeof value === 'string'
    ? findCaptures([value], /%\{(\w+)\}/g).sort()
    : mapValues(value, extractPlaceholders);

test('both languages have the same keys and placeholders', () => {
  expect(extractPlaceholders(en)).toEqual(extractPlaceholders(es));
});

test('no key is defined in two locale files', () => {
  const keys = findCaptures(readSourceFiles('src/i18n/locales/es'), /^ {2}(\w+):/gm);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every literal key in the source has a translation', () => {
  const keys = findCaptures(readSourceFiles('src'), /\b(?:t|encodeMessage)\('(\w+)'/g);
  expect(keys.filter((key) => !(key in es))).toEqual([]);
});

test.each([
  ['en-US', 'en'],
  ['en_GB', 'en'],
  ['es-419', 'es'],
  ['fr-FR', 'es'],
  [undefined, 'es'],
])('locale %s resolves to %s', (locale, expectedLanguage) => {
  expect(resolveLanguage(locale)).toBe(expectedLanguage);
});

test('a count is grouped as in Mexico', () => {
  expect(createTranslator('es').t('product_count', { count: 1234 })).toBe('1,234 productos');
});

test('a parameter holding replacement patterns stays text', () => {
  expect(createTranslator('en').t('clear_field', { label: "$& $' $1" })).toBe("Clear: $& $' $1");
});

test.each([
  ['2023-04-14', '14 abr 2023'],
  ['2019-09', 'sep 2019'],
  ['2017', '2017'],
])('date %s is formatted as %s', (date, expectedText) => {
  expect(createTranslator('es').formatDate(date)).toBe(expectedText);
});
