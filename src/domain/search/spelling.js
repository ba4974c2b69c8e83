import { distance } from 'fastest-levenshtein';
import countBy from 'lodash-es/countBy.js';
import minBy from 'lodash-es/minBy.js';
import sortBy from 'lodash-es/sortBy.js';
import uniq from 'lodash-es/uniq.js';
import { isStopWord } from './words.js';

/** Words of at least this length may have two typing errors; shorter ones, one. */
const TWO_EDIT_WORD_LENGTH = 7;

/** A query without such a word, like `480 em`, is too vague to suggest. */
const NAME_WORD_PATTERN = /[a-z]{4}/;

/**
 * Returns the element of `knownWords` that `word` most likely means: the shortest that starts
 * with it, or else the most frequent of the closest within the allowed edit distance, or else
 * `word` itself.
 */
export const correctWord = (word, knownWords) => {
  const completions = knownWords.filter((knownWord) => knownWord.startsWith(word));
  if (completions.length > 0) return minBy(completions, 'length');
  const frequencies = countBy(knownWords);
  const [closestWord = word] = sortBy(Object.keys(frequencies), [
    (knownWord) => distance(word, knownWord),
    (knownWord) => -frequencies[knownWord],
  ]);
  const maxDistance = word.length >= TWO_EDIT_WORD_LENGTH ? 2 : 1;
  return distance(word, closestWord) <= maxDistance ? closestWord : word;
};

/** Lists the queries that omit one of `words`, the last first, and then those that omit the tail. */
export const listShorterQueries = (words) => {
  const keywords = words.filter((word) => !isStopWord(word));
  const indexes = keywords.map((_word, index) => index).reverse();
  const queries = [
    ...indexes.map((omittedIndex) => keywords.filter((_word, index) => index !== omittedIndex)),
    ...indexes.map((length) => keywords.slice(0, length)),
  ].map((queryWords) => queryWords.join(' '));
  return uniq(queries).filter((query) => NAME_WORD_PATTERN.test(query));
};
