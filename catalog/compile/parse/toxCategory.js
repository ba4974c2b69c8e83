import { splitWords } from '../../../src/domain/text.js';

/** The current scale runs from 1 to 5 and the older one from I to IV: 4 is not IV. */
const COLOURS_BY_CATEGORY = new Map([
  ['1', 'red'],
  ['2', 'red'],
  ['3', 'yellow'],
  ['4', 'blue'],
  ['5', 'green'],
  ['I', 'red'],
  ['II', 'yellow'],
  ['III', 'blue'],
  ['IV', 'green'],
]);

const COLOUR_WORDS = {
  red: /^(roj[oa]|red)$/,
  yellow: /^(amarill[oa]|yellow)$/,
  blue: /^(azul|blue)$/,
  green: /^(verde|green)$/,
};

const parseWord = (word) => {
  const published = word.toUpperCase();
  if (COLOURS_BY_CATEGORY.has(published)) {
    return [{ colour: COLOURS_BY_CATEGORY.get(published), published }];
  }
  const colour = Object.keys(COLOUR_WORDS).find((name) => COLOUR_WORDS[name].test(word));
  return colour ? [{ colour, published: null }] : [];
};

/**
 * Returns a rating for each category and band colour that a cell names.
 * @param {?string} text - For example `IV`, `3 Peligro` or `PRECAUCIÓN (VERDE 347-C)`.
 * @returns {{colour: string, published: ?string}[]}
 */
export const parseToxRatings = (text) => splitWords(text ?? '').flatMap(parseWord);
