import { correctWord } from '../../../src/domain/search/spelling.js';

test('a known word is unchanged', () => {
  expect(correctWord('papa', ['papaya', 'papa'])).toBe('papa');
});

test('the start of a known word is completed', () => {
  expect(correctWord('carbofu', ['carbono', 'carbofurano'])).toBe('carbofurano');
});

test('of two equally close words, the more frequent wins', () => {
  expect(correctWord('mancoseb', ['mancoceb', 'mancozeb', 'mancozeb'])).toBe('mancozeb');
});

test('a long word may have two errors', () => {
  expect(correctWord('cogoyero', ['cogollero'])).toBe('cogollero');
});

test('a short word with two errors is unchanged', () => {
  expect(correctWord('mays', ['maiz'])).toBe('mays');
});
