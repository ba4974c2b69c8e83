import capitalize from 'lodash-es/capitalize.js';
import upperFirst from 'lodash-es/upperFirst.js';

const LETTER_RUN = /\p{L}+(?:['’]\p{L}+)?/gu;
const VOWEL = /[aeiouyáéíóúäëïöü]/i;
const CONCENTRATION_UNIT = /(?<!\p{L})g\/\s?(l|kg)(?!\p{L})/giu;
const MAX_CODE_LENGTH = 2;

const isCode = (word) => word.length <= MAX_CODE_LENGTH || !VOWEL.test(word);

/**
 * Creates `toDisplayCase(name)`, which turns the registry's capitals into title case. Codes (WP,
 * WDG, the D of 2,4-D) stay upper case, and a word in mixed case stays as typed.
 * @param {string[]} fixedWords - Exceptions, each in the case that it is displayed in.
 */
export const createDisplayCaser = (fixedWords) => {
  const fixedWordsByKey = new Map(fixedWords.map((word) => [word.toUpperCase(), word]));

  const convertWord = (word, offset, name) => {
    if (/[a-z]/.test(word) && /[A-Z]/.test(word)) return word;
    const upperCaseWord = word.toUpperCase();
    const fixedWord = fixedWordsByKey.get(upperCaseWord);
    // A lower-case exception is a connector, and only between words: "con", but "Tri-Con".
    const isBetweenWords = name[offset - 1] === ' ' && name[offset + word.length] === ' ';
    if (fixedWord) return isBetweenWords ? fixedWord : upperFirst(fixedWord);
    return isCode(word) ? upperCaseWord : capitalize(word);
  };

  return (name) =>
    name
      .replace(LETTER_RUN, convertWord)
      .replace(CONCENTRATION_UNIT, (_match, unit) => (unit.toUpperCase() === 'L' ? 'g/L' : 'g/kg'));
};
