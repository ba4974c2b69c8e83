import uniq from 'lodash-es/uniq.js';
import { parseDecimal } from '../../../src/domain/numbers.js';
import { foldText, splitWords, toSearchKey } from '../../../src/domain/text.js';
import { createCellError, splitList } from '../sourceCells.js';
import { parseReentryHours } from './intervals.js';
import { parseToxRatings } from './toxCategory.js';

const TYPE_WORDS = {
  herbicide: /^herbicid[ae]s?$/,
  fungicide: /^(fungu?icid[ae]|bactericid[ae])s?$/,
  insecticide: /^insecticid[ae]s?$/,
  acaricide: /^acaricid[ae]s?$/,
  nematicide: /^nematicid[ae]s?$/,
  fertilizer: /^(fertili[zs]er|fertilizante|nutriente)s?$/,
  other: /^(other|otro)s?$/,
};
const SCOPE_WORDS = {
  agricultural: /^(agricultural|agricola)$/,
  urban: /^(urban|urbano|domestico|jardineria)$/,
  livestock: /^(livestock|pecuario|veterinario)$/,
};
const FILLER_WORDS = ['y', 'e', 'and', 'uso'];
const NO_VALUE_KEYS = ['', 'none', 'na', 'nd', 'noaplica', 'nodisponible'];

const CONCENTRATION_UNITS = ['%', '% p/p', '% p/v', 'g/L', 'g/kg', 'mg/mL', 'UFC/g', 'UFC/mL'];
const COMPOSITION_FORMAT = 'write name|concentration|unit, and separate ingredients with ";"';

const hasNoValue = (text) => NO_VALUE_KEYS.includes(toSearchKey(text ?? ''));

const readKeywords = (row, columnName, patterns) => {
  const keywords = Object.keys(patterns);
  const values = splitWords(row[columnName])
    .filter((word) => !FILLER_WORDS.includes(word))
    .map((word) => keywords.find((keyword) => patterns[keyword].test(word)));
  if (values.length > 0 && !values.includes(undefined)) return uniq(values);
  const reason = `"${row[columnName]}" is not one or more of: ${keywords.join(', ')}`;
  throw createCellError(row, columnName, reason);
};

/** Returns the product types in a sheet's `type` cell, written in English or Spanish. */
export const readSheetTypes = (row) => readKeywords(row, 'type', TYPE_WORDS);

/** Returns the scopes in a sheet's `use_scope` cell, written in English or Spanish. */
export const readSheetScopes = (row) => readKeywords(row, 'use_scope', SCOPE_WORDS);

/** Returns the ratings in a sheet's `tox_category` cell. A signal word alone is an error. */
export const readSheetToxRatings = (row) => {
  const ratings = parseToxRatings(row.tox_category);
  if (ratings.length > 0 || hasNoValue(row.tox_category)) return ratings;
  const reason = `"${row.tox_category}" has no category (1 to 5, or I to IV) and no band colour`;
  throw createCellError(row, 'tox_category', reason);
};

/** Returns the interval in a sheet's `reentry_hours` cell, or null when it is blank. */
export const readSheetReentryHours = (row) => {
  if (hasNoValue(row.reentry_hours)) return null;
  const hours = parseReentryHours(row.reentry_hours);
  if (hours !== null) return hours;
  const reason = `"${row.reentry_hours}" is not a number of hours or SL`;
  throw createCellError(row, 'reentry_hours', reason);
};

const toUnitKey = (unit) =>
  foldText(unit)
    .replace(/[\s.]/g, '')
    .replace(/^grs?\//, 'g/')
    .replace(/\/lts?$/, '/l');

const readCompositionItem = (row, item) => {
  const createError = (reason) => createCellError(row, 'ingredients', `"${item}": ${reason}`);
  const [name, amount, unit, ...extraFields] = item.split('|').map((field) => field.trim());
  if (!name || extraFields.some(Boolean) || (amount && !unit))
    throw createError(COMPOSITION_FORMAT);
  if (!amount) return { name, concentration: null, concentrationUnit: null };

  const { value, readings } = parseDecimal(amount);
  if (readings) throw createError(`${amount} is ambiguous; write ${readings.join(' or ')}`);
  if (!(Number(value) > 0)) throw createError(`${amount} is not a number greater than 0`);
  const concentrationUnit = CONCENTRATION_UNITS.find(
    (knownUnit) => toUnitKey(knownUnit) === toUnitKey(unit),
  );
  if (!concentrationUnit)
    throw createError(`the unit is not one of: ${CONCENTRATION_UNITS.join(', ')}`);
  if (concentrationUnit === '%' && Number(value) > 100) throw createError('exceeds 100 %');
  return { name, concentration: value, concentrationUnit };
};

/** Returns `{name, concentration, concentrationUnit}` for each item of a sheet's `ingredients`. */
export const readSheetComposition = (row) =>
  splitList(row.ingredients, /[;\n]/).map((item) => readCompositionItem(row, item));
