import { join, raw, sqltag as sql } from 'sql-template-tag';

const SQL_NULL = raw('NULL');

export const NO_USE_COLUMNS = raw('NULL AS cropId, NULL AS pestId');

/** Prefers the crop whose own name was typed: `tomate` also matches a synonym of jitomate. */
const buildCropIdSql = ({ words }, namesCrop) => sql`coalesce(
  max(CASE WHEN ${namesCrop} AND instr(${words}, ' ' || replace(uses.cropId, '-', ' '))
    THEN uses.cropId END),
  min(CASE WHEN ${namesCrop} THEN uses.cropId END))`;

/** Selects, for `planSearch`, the runs of words in a parsed query that are whole names of pests. */
export const selectPestKeys = ({ phraseKeys }) => sql`SELECT 'pestKeys', kind, searchKey, NULL
  FROM searchTerms WHERE kind = 'pest' AND searchKey IN (${join(phraseKeys)})`;

/** A three-digit length prefix makes `max` select the longest name, and `substr` removes it. */
const buildLongestNamePestSql = (pestKeys) => sql`substr(max((
  SELECT printf('%03d', length(searchKey)) || entityId FROM searchTerms
  WHERE kind = 'pest' AND searchKey IN (${join(pestKeys)})
    AND entityId = uses.pestId AND term = uses.pestName COLLATE NOCASE)), 4)`;

/** The only matching pest or, among several, the one with the longest label name typed whole. */
const buildPestIdSql = ({ pestKeys }, namesPest) => sql`CASE WHEN max(${namesPest}) THEN
  CASE WHEN min(uses.pestId) = max(uses.pestId) THEN min(uses.pestId)
  ELSE ${pestKeys.length > 0 ? buildLongestNamePestSql(pestKeys) : SQL_NULL} END END`;

/** Builds the aggregate columns `cropId` and `pestId`: the use on which a matched product opens. */
export const buildUseColumns = (query, plan, { namesCrop, namesPest }) => sql`
  ${namesCrop ? buildCropIdSql(query, namesCrop) : SQL_NULL} AS cropId,
  ${namesPest ? buildPestIdSql(plan, namesPest) : SQL_NULL} AS pestId`;
