import uniq from 'lodash-es/uniq.js';
import { splitWords, toSearchKey, toSearchWords } from '../text.js';

export const MIN_QUERY_LENGTH = 2;

/** Queries that show a new user what the search understands. */
export const EXAMPLE_QUERIES = ['cogollero maíz', 'glifosato', 'fungicida papa', 'aguacate'];

/** How well a result matches, best first. `otherFields` is a product matched beyond its name. */
export const MATCH_RANKS = { exact: 0, prefix: 1, wordPrefix: 2, substring: 3, otherFields: 4 };

/** A query with more keywords is matched only as a whole. Each keyword adds subqueries. */
const MAX_KEYWORD_COUNT = 8;
const PHRASE_LENGTHS = [1, 2, 3];
const MIN_STEM_LENGTH = 3;
const MIN_TYPE_KEYWORD_LENGTH = 4;

const STOP_WORDS = new Set(
  'a al con contra de del el en la las los para y against and for in of on the'.split(' '),
);

/** The names of each product type, and of what it controls. */
const TYPE_WORDS = {
  herbicide: ['herbicida', 'herbicide', 'maleza', 'weed'],
  fungicide: ['fungicida', 'funguicida', 'fungicide', 'hongo'],
  insecticide: ['insecticida', 'insecticide', 'insecto'],
  acaricide: ['acaricida', 'acaricide', 'miticide', 'acaro', 'mite'],
  nematicide: ['nematicida', 'nematicide', 'nematodo', 'nematode'],
  fertilizer: ['fertilizante', 'fertilizer', 'abono'],
};

const REGISTRATION_PREFIX = 'rsco';

/** Part of a registration number: its rarer prefix, or three digits with some context. */
const REGISTRATION_PART_PATTERN = /^raco|.\d{3}|\d{3}./;

/** Removes a plural ending, so that `pulgones` is a prefix of both `pulgon` and `pulgones`. */
const stemWord = (word) =>
  [word.replace(/es$/, ''), word.replace(/s$/, '')].find(
    (stem) => stem !== word && stem.length >= MIN_STEM_LENGTH,
  ) ?? word;

const findProductType = (stem) =>
  stem.length < MIN_TYPE_KEYWORD_LENGTH
    ? undefined
    : Object.keys(TYPE_WORDS).find((type) =>
        TYPE_WORDS[type].some((typeWord) => typeWord.startsWith(stem)),
      );

const listPhraseKeys = (words) =>
  words.flatMap((_word, start) =>
    PHRASE_LENGTHS.map((length) => words.slice(start, start + length).join('')),
  );

/** Tells whether `text` is long enough to start a search. */
export const isSearchable = (text) => text.trim().length >= MIN_QUERY_LENGTH;

/** Tells whether the folded `word` only links the others, such as `en` or `para`. */
export const isStopWord = (word) => STOP_WORDS.has(word);

/** Returns every word that names a product type. */
export const listTypeWords = () => Object.values(TYPE_WORDS).flat();

/**
 * @typedef {object} SearchQuery
 * @property {string} key - Compares with the catalog's `searchKey` columns.
 * @property {string} words - Compares with its `searchWords` columns.
 * @property {{stem: string, type?: string}[]} keywords - `type` is the product type that one names.
 * @property {string[]} phraseKeys - The keys of the whole text and of its runs of adjacent words.
 * @property {boolean} isNumberPrefix - The text is the start of a registration number.
 * @property {boolean} isNumberPart - The text may be a part of one.
 */

/** Parses typed text into a `SearchQuery`. */
export const parseSearchQuery = (text) => {
  const key = toSearchKey(text);
  const words = splitWords(text);
  const significantWords = words.filter((word) => !isStopWord(word));
  const stems = uniq(significantWords.map(stemWord));
  const hasKeywords = stems.length <= MAX_KEYWORD_COUNT;
  return {
    key,
    words: toSearchWords(text),
    keywords: hasKeywords ? stems.map((stem) => ({ stem, type: findProductType(stem) })) : [],
    phraseKeys: uniq([key, ...listPhraseKeys(words)]),
    isNumberPrefix: key.startsWith(REGISTRATION_PREFIX),
    isNumberPart: REGISTRATION_PART_PATTERN.test(key),
  };
};
