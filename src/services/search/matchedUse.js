import { join, raw, sqltag as sql } from 'sql-template-tag';

const SQL_NULL = raw('NULL');

export const NO_USE_COLUMNS = raw('NULL AS cropId, NULL AS pestId');

/** Prefers the crop whose own name was typed: `tomate` also matches a synonym of jitomate. */
const buildCropIdSql = ({ words }, namesCrop) => sql`coalesce(
  max(CASE WHEN ${namesCrop} AND instr(${words}, ' ' || replace(uses.cropId, '-', ' '))
    THEN uses.cropId END),
  min(CASE WHEN ${namesCrop} THEN uses.cropId END))`;

/**
 * The only matching pest or, among several, the one with the longest label name that was typed
 * whole. A three-digit length prefix makes `max` select it, and `substr` removes the prefix.
 */
const buildPestIdSql = ({ phraseKeys }, namesPest) => sql`CASE WHEN max(${namesPest}) THEN
  CASE WHEN min(uses.pestId) = max(uses.pestId) THEN min(uses.pestId)
  ELSE substr(max((SELECT printf('%03d', length(terms.searchKey)) || entityId FROM searchTerms AS terms
    WHERE kind = 'pest' AND terms.searchKey IN (${join(phraseKeys)})
      AND entityId = uses.pestId AND term = uses.pestName COLLATE NOCASE)), 4) END END`;

/**
 * Builds the aggregate columns `cropId` and `pestId`: the use on which a matched product opens.
 * Both are NULL for a product that matches by name.
 */
export const buildUseColumns = (query, { namesCrop, namesPest }) => sql`
  CASE WHEN NOT instr(searchKey, ${query.key})
    THEN ${namesCrop ? buildCropIdSql(query, namesCrop) : SQL_NULL} END AS cropId,
  CASE WHEN NOT instr(searchKey, ${query.key})
    THEN ${namesPest ? buildPestIdSql(query, namesPest) : SQL_NULL} END AS pestId`;
