import Big from 'big.js';
import maxBy from 'lodash-es/maxBy.js';
import partition from 'lodash-es/partition.js';
import { INTERVAL_NEVER, INTERVAL_NO_LIMIT } from '../../../src/domain/catalog/constants.js';
import { splitList } from '../sourceCells.js';
import { normalizeLabelText, NUMBER, parseCertainDecimal } from './labelText.js';

const HOURS_PER_UNIT = { h: 1, d: 24, s: 168 };
const NO_LIMIT = String.raw`s\.? ?/?l\.?|sin limite`;
const DURATION =
  String.raw`(?:(?<noLimit>${NO_LIMIT})|(?:(?<start>${NUMBER})(?: ?- ?| a ))?(?<end>${NUMBER})` +
  String.raw`(?: ?(?<unit>horas?|hrs?|h|dias?|d|semanas?))?)`;

const PLAIN_DURATION = new RegExp(`^${DURATION}$`);
/** A duration with its subject before or after it: `carne: 28 dias`, `90 para grano`. */
const QUALIFIED_DURATION = new RegExp(
  String.raw`^(?:[a-z ]+: ?|(?:carne|leche) )?${DURATION}` +
    String.raw`(?: \([a-z ]+\)| (?:para|en|a la|antes del?|despues de la ultima) [a-z ]+)?$`,
);
const UNIT_IN_QUALIFIER = /\((horas?|semanas?|mes(es)?|anos?)\)/;
const CLAUSE_SEPARATOR = /;|(?<!\bs)\. |, | y (?=\d)/;
const LIVESTOCK = /ganado|pastore/;
const GRAZING = /(^|\(|para (el |la )?|antes del )(entrada del? ganado|pastoreo)/;
const MEAT = /carne|sacrifici/;
const MILK = /leche|orden[ao]|lactancia/;
const PROHIBITION = /^([a-z ]+: ?)?no (se )?(us[ae]|utili[zc]|administr|apli[cq]|recomiend)\D*$/;

/** Returns the longest duration in a regular expression match, in `targetUnit`, or null. */
const convertDuration = (match, targetUnit) => {
  if (!match) return null;
  const { noLimit, end, start = end, unit = targetUnit } = match.groups;
  if (noLimit) return INTERVAL_NO_LIMIT;
  const values = [start, end].map(parseCertainDecimal);
  if (values.includes(null)) return null;
  return new Big(maxBy(values, Number))
    .times(HOURS_PER_UNIT[unit[0]])
    .div(HOURS_PER_UNIT[targetUnit])
    .round(2, Big.roundUp)
    .toFixed();
};

const parseClauseDays = (clause) =>
  UNIT_IN_QUALIFIER.test(clause) ? null : convertDuration(clause.match(QUALIFIED_DURATION), 'd');

/** In `14 (no alimentar ganado)` the days may be about the harvest or about the animals. */
const parseHarvestClause = (clause) => (LIVESTOCK.test(clause) ? null : parseClauseDays(clause));

const parseWithdrawalClause = (clause) =>
  PROHIBITION.test(clause) ? INTERVAL_NEVER : parseClauseDays(clause);

const KEYWORD_LENGTHS = { [INTERVAL_NO_LIMIT]: -1, [INTERVAL_NEVER]: Infinity };

/** Returns the longest interval, or null when there is none or one of them is unknown. */
const selectLongest = (intervals) =>
  intervals.length === 0 || intervals.includes(null)
    ? null
    : maxBy(intervals, (interval) => KEYWORD_LENGTHS[interval] ?? Number(interval));

const splitClauses = (text) => splitList(normalizeLabelText(text), CLAUSE_SEPARATOR);

/** Parses a re-entry interval (`12`, `12 h`, `2 días`, `SL`) to hours, or null if unreadable. */
export const parseReentryHours = (text) =>
  convertDuration(normalizeLabelText(text).match(PLAIN_DURATION), 'h');

/**
 * Parses a pre-harvest interval into the columns of `uses`. Compound text is kept and counts with
 * its longest value; text that cannot be read is kept and leaves the interval unknown.
 */
export const parsePreHarvest = (text) => {
  const clauses = splitClauses(text);
  const [grazingClauses, harvestClauses] = partition(clauses, (clause) => GRAZING.test(clause));
  const preHarvestDays = selectLongest(harvestClauses.map(parseHarvestClause));
  const grazingDays = selectLongest(grazingClauses.map(parseClauseDays));

  const plainMatch = normalizeLabelText(text).match(PLAIN_DURATION);
  const isSingleValue = preHarvestDays !== null && plainMatch !== null && !plainMatch.groups.start;
  const isGrazingOnly = grazingDays !== null && clauses.length === 1;
  return {
    preHarvestDays,
    grazingDays,
    preHarvestText: isSingleValue || isGrazingOnly ? null : text,
  };
};

/** Parses a livestock withdrawal into days for meat and for milk; an unstated one is null. */
export const parseWithdrawal = (text) => {
  const clauses = splitClauses(text);
  const parseFood = (foodPattern) =>
    selectLongest(clauses.filter((clause) => foodPattern.test(clause)).map(parseWithdrawalClause));
  return { meatWithdrawalDays: parseFood(MEAT), milkWithdrawalDays: parseFood(MILK) };
};
