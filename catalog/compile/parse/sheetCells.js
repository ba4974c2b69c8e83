import uniq from 'lodash-es/uniq.js';
import { splitWords } from '../../../src/domain/text.js';
import { createCellError } from '../sourceCells.js';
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
  if (ratings.length > 0 || !row.tox_category) return ratings;
  const reason = `"${row.tox_category}" has no category (1 to 5, or I to IV) and no band colour`;
  throw createCellError(row, 'tox_category', reason);
};

/** Returns the interval in a sheet's `reentry_hours` cell, or null when it is blank. */
export const readSheetReentryHours = (row) => {
  if (!row.reentry_hours) return null;
  const hours = parseReentryHours(row.reentry_hours);
  if (hours !== null) return hours;
  const reason = `"${row.reentry_hours}" is not a number of hours or SL`;
  throw createCellError(row, 'reentry_hours', reason);
};
