const LETTER_RUN = /\p{L}+(?:['’]\p{L})?/gu;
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

  const convertWord = (word) => {
    const upperCaseWord = word.toUpperCase();
    if (word !== upperCaseWord && word !== word.toLowerCase()) return word;
    if (fixedWordsByKey.has(upperCaseWord)) return fixedWordsByKey.get(upperCaseWord);
    return isCode(word) ? upperCaseWord : upperCaseWord[0] + word.slice(1).toLowerCase();
  };

  return (name) =>
    name
      .replace(LETTER_RUN, convertWord)
      .replace(CONCENTRATION_UNIT, (_match, unit) => (unit.toUpperCase() === 'L' ? 'g/L' : 'g/kg'))
      .replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
};
