const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ALPHANUMERIC = /[^a-z0-9]+/g;

/** Lower-cases `text` and removes its diacritics. */
export const foldText = (text) => text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();

/** Splits `text` into folded alphanumeric words: `'2,4-D Amina'` gives `['2', '4', 'd', 'amina']`. */
export const splitWords = (text) => foldText(text).split(NON_ALPHANUMERIC).filter(Boolean);

/** Returns the folded text without punctuation or spacing: `'2,4-D'` gives `'24d'`. */
export const toSearchKey = (text) => foldText(text).replace(NON_ALPHANUMERIC, '');

/** Returns the folded words, each preceded by a space, so that `' ' + word` matches a word prefix. */
export const toSearchWords = (text) => ` ${splitWords(text).join(' ')}`;

/** Returns a key whose binary order is Spanish alphabetical order: `ñ` becomes `n~`, after `nz`. */
export const toSortKey = (text) =>
  text
    .normalize('NFC')
    .split(/ñ/i)
    .map((segment) => foldText(segment).replace(NON_ALPHANUMERIC, ' '))
    .join('n~')
    .trim();
