import uniq from 'lodash-es/uniq.js';

const MIN_STEM_LENGTH = 3;

const LINKING_WORDS = [
  ...'a al con contra de del el en la las los para un una y'.split(' '),
  ...'against and for in of on the'.split(' '),
];

/** Words of a request, such as `dosis de glifosato`, that name nothing in the catalog. */
const FILLER_WORDS = [
  ...'aplicar combatir como control controlar cultivo dosis eliminar etiqueta ficha'.split(' '),
  ...'matar producto productos que reg registro tecnica dose label product products'.split(' '),
];

const STOP_WORDS = new Set([...LINKING_WORDS, ...FILLER_WORDS]);

/** Tells whether the folded `word` is a linking or filler word, which no product has to match. */
export const isStopWord = (word) => STOP_WORDS.has(word);

/** Tells whether the folded `word` can be a partly typed linking word, such as `pa` of `para`. */
export const isLinkingWordPrefix = (word) =>
  LINKING_WORDS.some((linkingWord) => linkingWord.startsWith(word));

/** Removes a plural ending, so that `pulgones` is a prefix of both `pulgon` and `pulgones`. */
export const stemWord = (word) =>
  [word.replace(/es$/, ''), word.replace(/s$/, '')].find(
    (stem) => stem !== word && stem.length >= MIN_STEM_LENGTH,
  ) ?? word;

/** The singulars of `limones`, `chiles`, `nueces` and `strawberries`. */
const SINGULAR_RULES = [
  stemWord,
  (word) => word.replace(/s$/, ''),
  (word) => word.replace(/ces$/, 'z'),
  (word) => word.replace(/ies$/, 'y'),
];

/** Returns the search key of the folded `words`, and its key under each rule for a singular. */
export const listSingularKeys = (words) =>
  uniq([words.join(''), ...SINGULAR_RULES.map((toSingular) => words.map(toSingular).join(''))]);
