import { distance } from 'fastest-levenshtein';
import countBy from 'lodash-es/countBy.js';
import minBy from 'lodash-es/minBy.js';
import sortBy from 'lodash-es/sortBy.js';

/** Words of at least this length may have two typing errors; shorter ones, one. */
const TWO_EDIT_WORD_LENGTH = 7;

/**
 * Returns the element of `knownWords` that `word` most likely stands for: the shortest that starts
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
