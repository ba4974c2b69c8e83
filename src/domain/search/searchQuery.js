import uniq from 'lodash-es/uniq.js';
import { splitWords, toSearchKey, toSearchWords } from '../text.js';

export const MIN_QUERY_LENGTH = 2;

/** How well a result matches, best first. `otherFields` is a product matched beyond its name. */
export const MATCH_RANKS = { exact: 0, prefix: 1, wordPrefix: 2, substring: 3, otherFields: 4 };

/** A query with more keywords is matched only as a whole. Each keyword adds subqueries. */
const MAX_KEYWORD_COUNT = 8;
const MIN_STEM_LENGTH = 4;
const MIN_TYPE_KEYWORD_LENGTH = 4;

const STOP_WORDS = new Set(
  'a al con contra de del el en la las los para y against and for in of on the'.split(' '),
);

const TYPE_WORDS = {
  herbicide: ['herbicida', 'herbicide'],
  fungicide: ['fungicida', 'funguicida', 'fungicide'],
  insecticide: ['insecticida', 'insecticide'],
  acaricide: ['acaricida', 'acaricide', 'miticide'],
  nematicide: ['nematicida', 'nematicide'],
  fertilizer: ['fertilizante', 'fertilizer', 'abono'],
};

/** The search key of part of a registration number: its prefix, or a serial with some context. */
const REGISTRATION_KEY_PATTERN = /^r[as]co|.\d{3}|\d{3}./;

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

/** Tells whether `text` is long enough to start a search. */
export const isSearchable = (text) => text.trim().length >= MIN_QUERY_LENGTH;

/** Tells whether the folded `word` only links the others, such as `en` or `para`. */
export const isStopWord = (word) => STOP_WORDS.has(word);

/** Returns every word that names a product type. */
export const listTypeWords = () => Object.values(TYPE_WORDS).flat();

/**
 * Parses typed text.
 * @returns {{key: string, words: string, keywords: {stem: string, type?: string}[],
 *   isRegistrationLike: boolean}} `key` and `words` compare with the catalog's `searchKey` and
 *   `searchWords` columns. A keyword has a `type` when it names a product type.
 */
export const parseSearchQuery = (text) => {
  const key = toSearchKey(text);
  const significantWords = splitWords(text).filter((word) => !isStopWord(word));
  const stems = uniq(significantWords.map(stemWord));
  return {
    key,
    words: toSearchWords(text),
    keywords:
      stems.length > MAX_KEYWORD_COUNT
        ? []
        : stems.map((stem) => ({ stem, type: findProductType(stem) })),
    isRegistrationLike: REGISTRATION_KEY_PATTERN.test(key),
  };
};
