import dropRightWhile from 'lodash-es/dropRightWhile.js';
import dropWhile from 'lodash-es/dropWhile.js';
import uniq from 'lodash-es/uniq.js';
import { splitWords, toSearchKey, toSearchWords } from '../text.js';
import { isLinkingWordPrefix, isStopWord, listSingularKeys, stemWord } from './words.js';

export const MIN_QUERY_LENGTH = 2;

/** A shorter keyword starts so many names that it selects most of the catalog. */
export const MIN_SELECTIVE_KEYWORD_LENGTH = 3;

/** Queries that show a new user what the search understands. */
export const EXAMPLE_QUERIES = ['cogollero maíz', 'glifosato', 'fungicida papa', 'aguacate'];

/** How well a result matches, best first. `otherFields` is a product matched beyond its name. */
export const MATCH_RANKS = { exact: 0, prefix: 1, wordPrefix: 2, substring: 3, otherFields: 4 };

/** A query with more keywords is matched only as a whole. Each keyword adds subqueries. */
const MAX_KEYWORD_COUNT = 8;
const PHRASE_LENGTHS = [1, 2, 3];
const MIN_TYPE_KEYWORD_LENGTH = 4;

const TYPE_WORDS = {
  herbicide: ['herbicida', 'herbicide', 'maleza', 'weed'],
  fungicide: ['fungicida', 'funguicida', 'fungicide', 'hongo'],
  insecticide: ['insecticida', 'insecticide', 'insecto'],
  acaricide: ['acaricida', 'acaricide', 'miticide', 'acaro', 'mite'],
  nematicide: ['nematicida', 'nematicide', 'nematodo', 'nematode'],
  fertilizer: ['fertilizante', 'fertilizer', 'abono'],
};

const REGISTRATION_PREFIX = 'rsco';

/** Any caption before a registration number, and its prefix, also when typed with a zero. */
const REGISTRATION_START_PATTERN = /^.*?\brsc[o0]\b/i;

/** Part of a registration number: its rarer prefix, or three digits with some context. */
const REGISTRATION_PART_PATTERN = /^raco|.\d{3}|\d{3}./;

const findProductType = (stem) =>
  stem.length < MIN_TYPE_KEYWORD_LENGTH
    ? undefined
    : Object.keys(TYPE_WORDS).find((type) =>
        TYPE_WORDS[type].some((typeWord) => typeWord.startsWith(stem)),
      );

const toKeyword = (word, text) => {
  const stem = stemWord(word);
  return {
    stem,
    singularKeys: listSingularKeys([word]),
    type: findProductType(stem),
    isWholeNumber: /^\d+$/.test(word) && !text.endsWith(word),
  };
};

const trimStopWords = (words) => dropRightWhile(dropWhile(words, isStopWord), isStopWord);

const listPhraseKeys = (words) =>
  words.flatMap((_word, start) =>
    PHRASE_LENGTHS.map((length) => words.slice(start, start + length).join('')),
  );

/** Tells whether `text` is long enough to start a search. */
export const isSearchable = (text) => text.trim().length >= MIN_QUERY_LENGTH;

/** Returns every word that names a product type. */
export const listTypeWords = () => Object.values(TYPE_WORDS).flat();

/**
 * @typedef {object} Keyword
 * @property {string} stem - A prefix of the word, in the singular and in the plural.
 * @property {string[]} singularKeys - The word and its possible singulars.
 * @property {string} [type] - The product type that the word names.
 * @property {boolean} isWholeNumber - A number that more text follows, so it is not a prefix.
 */

/**
 * @typedef {object} SearchQuery
 * @property {string} key - Compares with the catalog's `searchKey` columns.
 * @property {string} words - Compares with its `searchWords` columns.
 * @property {string[]} singularKeys - Further exact keys: no plural and no outer stop words.
 * @property {Keyword[]} keywords
 * @property {string[]} phraseKeys - The keys of the whole text and of its runs of adjacent words.
 * @property {boolean} isNumberPrefix - The text is the start of a registration number.
 * @property {boolean} isNumberPart - The text may be a part of one.
 */

/** Parses typed text into a `SearchQuery`. */
export const parseSearchQuery = (typedText) => {
  const text = typedText.replace(REGISTRATION_START_PATTERN, REGISTRATION_PREFIX);
  const key = toSearchKey(text);
  const words = splitWords(text);
  const endsInLinkingWord = words.length > 1 && isLinkingWordPrefix(words.at(-1));
  const completeWords = endsInLinkingWord ? words.slice(0, -1) : words;
  const significantWords = uniq(completeWords.filter((word) => !isStopWord(word)));
  const hasKeywords = significantWords.length <= MAX_KEYWORD_COUNT;
  return {
    key,
    words: toSearchWords(text),
    singularKeys: listSingularKeys(trimStopWords(completeWords)),
    keywords: hasKeywords ? significantWords.map((word) => toKeyword(word, text)) : [],
    phraseKeys: uniq([key, ...listPhraseKeys(words)]),
    isNumberPrefix: key.startsWith(REGISTRATION_PREFIX),
    isNumberPart: REGISTRATION_PART_PATTERN.test(key),
  };
};
