import memoize from 'lodash-es/memoize.js';
import { toSortKey } from '../text.js';

const getCharacterSortKey = memoize(toSortKey);

/** Returns the letter under which `name` is listed: `A` to `Z`, `Ñ`, or `#` for a digit. */
const getIndexLetter = (name) => {
  // Only a name that starts with punctuation needs its whole key.
  const sortKey = getCharacterSortKey(name.charAt(0)) || toSortKey(name);
  if (sortKey.startsWith('n~')) return 'Ñ';
  return /^[a-z]/.test(sortKey) ? sortKey[0].toUpperCase() : '#';
};

/**
 * Inserts a heading before each letter of the alphabetically sorted `entries`.
 * @returns {{items: Array<string | object>, sections: {letter: string, index: number}[]}} A
 *   heading is its letter, and `sections` gives the index of each heading in `items`.
 */
export const insertLetterHeadings = (entries, getName) => {
  const items = [];
  const sections = [];
  for (const entry of entries) {
    const letter = getIndexLetter(getName(entry));
    if (letter !== sections.at(-1)?.letter) {
      sections.push({ letter, index: items.length });
      items.push(letter);
    }
    items.push(entry);
  }
  return { items, sections };
};
