import { sqltag as sql } from 'sql-template-tag';
import { MATCH_RANKS } from '../../domain/search/searchQuery.js';
import { NO_USE_COLUMNS } from './matchedUse.js';
import {
  buildLeadingRowsSql,
  buildPrefixRankSql,
  buildPrefixSql,
  HAS_USE_TABLE_COLUMN,
  inlineInteger,
} from './searchSql.js';

/** From this many matches, scanning in list order fills a page sooner than sorting them all. */
const MIN_COMMON_PREFIX_MATCH_COUNT = 500;

/**
 * Builds the prefix search by which `planSearch` tells that `key` is a common prefix: it starts many
 * registration numbers, and is not a whole one, so all of its matches have the same rank.
 */
export const buildNumberPrefixSearch = ({ key }) => ({
  kind: 'registration',
  matches: sql`SELECT 1 FROM registrationListings WHERE ${buildPrefixSql('registrationKey', key)}
    AND NOT EXISTS (SELECT 1 FROM registrationListings WHERE registrationKey = ${key})`,
  page: { limit: MIN_COMMON_PREFIX_MATCH_COUNT },
});

const selectCommonPrefixRecords = (key) => sql`SELECT recordId,
    ${inlineInteger(MATCH_RANKS.prefix)} AS matchRank
  FROM registrationListings INDEXED BY registrationListingsByOrder
  WHERE ${buildPrefixSql('registrationKey', key)} ORDER BY listOrder`;

const selectRarePrefixRecords = (key) => sql`SELECT recordId,
    ${buildPrefixRankSql('registrationKey', key)} AS matchRank
  FROM registrationListings
  WHERE ${buildPrefixSql('registrationKey', key)} ORDER BY matchRank, listOrder`;

/** Selects the products whose registration number starts with the query, up to the end of `page`. */
export const selectByNumberPrefix = ({ key }, { prefixKinds }, page) => {
  const records = prefixKinds.includes('registration')
    ? selectCommonPrefixRecords(key)
    : selectRarePrefixRecords(key);
  return sql`SELECT sortOrder, ${HAS_USE_TABLE_COLUMN}, matchRank, ${NO_USE_COLUMNS}
    FROM (${records} ${buildLeadingRowsSql(page)}) CROSS JOIN products USING (recordId)`;
};
