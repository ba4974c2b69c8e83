import countBy from 'lodash-es/countBy.js';
import uniq from 'lodash-es/uniq.js';

const NO_FORMULATION = { formulation: null, formulationOrigin: null };

/** SC also abbreviates "solución concentrada", which is SL and no suspension. */
const AMBIGUOUS_SUFFIX = 'sc';

const toResult = (formulation, formulationOrigin) =>
  formulation ? { formulation, formulationOrigin } : NO_FORMULATION;

/**
 * Returns the formulations that the suffix of `tradeName` can stand for. A single letter, or the
 * ending of a name without a strength ("Polafix-PH"), may be no suffix, so it is not reliable.
 */
const readSuffix = (formulations, tradeName) => {
  const { suffix, candidates } = formulations.findSuffix(tradeName);
  const isReliable = candidates.length === 1 && suffix.length > 1 && /\d/.test(tradeName);
  return { suffix, candidates, isReliable };
};

/** The number's code decides an unreliable suffix, such as CS: capsules or "concentrado soluble". */
const selectCandidate = ({ candidates, isReliable }, codeFormulation) =>
  candidates.length === 1 && (isReliable || !codeFormulation)
    ? candidates[0]
    : candidates.find((candidate) => candidate === codeFormulation);

/** Returns the formulation that most suffixes state. The number's code decides a tie. */
const selectMostStated = (suffixes, codeFormulation) => {
  const stated = suffixes.map((suffix) => selectCandidate(suffix, codeFormulation)).filter(Boolean);
  const counts = countBy(stated, 'id');
  const maxCount = Math.max(...Object.values(counts));
  const candidates = uniq(stated).filter(({ id }) => counts[id] === maxCount);
  return selectCandidate({ candidates, isReliable: true }, codeFormulation);
};

const isSolution = (suffixes, codeFormulation) =>
  codeFormulation
    ? codeFormulation.id === 'SL'
    : suffixes.some(({ candidates, isReliable }) => isReliable && candidates[0].id === 'SL');

/**
 * Returns `{formulation, formulationOrigin}` for each of a registration's `tradeNames`: from its own
 * suffix, otherwise from the other names, otherwise from `formulationCode`. A name never takes a
 * formulation that its suffix contradicts; where that suffix is unreliable, it takes none.
 */
export const inferFormulations = (formulations, tradeNames, formulationCode) => {
  const codeFormulation = formulations.findByCode(formulationCode);
  const suffixes = tradeNames.map((tradeName) => readSuffix(formulations, tradeName));
  const isKnownSolution = isSolution(suffixes, codeFormulation);
  const mayBeSolution = isKnownSolution || !codeFormulation;
  const mostStated = selectMostStated(
    suffixes.filter(({ suffix }) => !(mayBeSolution && suffix === AMBIGUOUS_SUFFIX)),
    codeFormulation,
  );
  const shared = mostStated
    ? toResult(mostStated, 'tradeName')
    : toResult(codeFormulation, 'registrationNo');

  return suffixes.map(({ suffix, candidates, isReliable }) => {
    if (candidates.length === 0 || candidates.includes(shared.formulation)) return shared;
    const isCertain = isReliable && !(isKnownSolution && suffix === AMBIGUOUS_SUFFIX);
    return isCertain ? toResult(candidates[0], 'tradeName') : NO_FORMULATION;
  });
};
