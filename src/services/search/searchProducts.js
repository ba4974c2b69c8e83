import { empty, raw, sqltag as sql } from 'sql-template-tag';
import { MIN_QUERY_LENGTH, parseSearchQuery } from '../../domain/search/searchQuery.js';
import { buildKeywordMatch } from './keywordMatches.js';
import { buildUseColumns, NO_USE_COLUMNS } from './matchedUse.js';
import { planSearch } from './searchPlan.js';
import {
  buildPrefixRankSql,
  buildPrefixSql,
  buildRankSql,
  buildRecordLimitSql,
  HAS_USE_TABLE_COLUMN,
  queryProductPage,
} from './searchSql.js';
import { buildSubstringSql, canContainKey } from './substringIndex.js';

const SQL_FALSE = raw('0');

/** Stops SQLite from merging a subquery into a join, which would compute its columns repeatedly. */
const NO_FLATTENING = raw('LIMIT -1');

const selectByNamePrefix = ({ key }) => sql`SELECT sortOrder, ${HAS_USE_TABLE_COLUMN},
    ${buildPrefixRankSql('searchKey', key)} AS matchRank, ${NO_USE_COLUMNS}
  FROM products WHERE ${buildPrefixSql('searchKey', key)}`;

const selectByNumberPrefix = ({ key }, page) => sql`SELECT sortOrder, ${HAS_USE_TABLE_COLUMN},
    matchRank, ${NO_USE_COLUMNS}
  FROM (SELECT recordId, ${buildPrefixRankSql('registrationKey', key)} AS matchRank
    FROM registrationListings WHERE ${buildPrefixSql('registrationKey', key)}
    ORDER BY matchRank, listOrder ${buildRecordLimitSql(page)})
  CROSS JOIN products USING (recordId)`;

/** Selects the products whose name or number contains the query, or that match its keywords. */
const selectByAnyField = (query, plan) => {
  const { key } = query;
  const { blockLists } = plan;
  const keywordMatch = buildKeywordMatch(plan);
  const canMatchNumber = query.isNumberPart && canContainKey(blockLists, 'registration', key);
  const numberCandidates = canMatchNumber
    ? sql`UNION ALL SELECT sortOrder FROM products
      WHERE recordId IN (SELECT id ${buildSubstringSql(blockLists, 'registration', key)})`
    : empty;
  const candidates =
    keywordMatch?.candidates ??
    sql`SELECT sortOrder ${buildSubstringSql(blockLists, 'product', key)}`;
  const containsKey = sql`instr(searchKey, ${key})
    ${canMatchNumber ? sql`OR instr(registrationKey, ${key})` : empty}`;
  const selectProducts = (columns) => sql`SELECT sortOrder, hasUseTable,
      ${buildRankSql(query)} AS matchRank, ${columns}
    FROM products CROSS JOIN records ON records.id = products.recordId
    WHERE sortOrder IN (${candidates} ${numberCandidates})
      AND (${containsKey} OR ${keywordMatch?.productCondition ?? SQL_FALSE})`;

  const useMatch = keywordMatch?.useMatch;
  if (!useMatch) return selectProducts(NO_USE_COLUMNS);
  const columns = sql`recordId, searchKey, ${containsKey} AS containsKey, ${useMatch.productColumns}`;
  return sql`SELECT sortOrder, hasUseTable, matchRank, ${buildUseColumns(query, useMatch)}
    FROM (${selectProducts(columns)} ${NO_FLATTENING}) LEFT JOIN uses USING (recordId)
    WHERE containsKey OR ${useMatch.condition} GROUP BY sortOrder`;
};

const selectMatches = (query, plan, page) => {
  if (query.isNumberPrefix) return selectByNumberPrefix(query, page);
  if (plan.prefixKinds.includes('product')) return selectByNamePrefix(query);
  return selectByAnyField(query, plan);
};

/** Builds the prefix search of products for `planSearch`. */
export const buildProductPrefixSearch = ({ key }, page) => ({
  kind: 'product',
  matches: sql`SELECT 1 FROM products WHERE ${buildPrefixSql('searchKey', key)}`,
  page,
});

/** Returns one `page` of the products that match a parsed `query`, given its `SearchPlan`. */
export const findProducts = (catalog, query, plan, page) =>
  queryProductPage(catalog, selectMatches(query, plan, page), page);

/**
 * Returns one page of the products that match `text`, best first, as `queryProductPage` does.
 * @param {object} catalog - The catalog database.
 * @param {string} text - The query as typed.
 * @param {{limit: number, offset?: number}} page - The rows to return.
 */
export const searchProducts = async (catalog, text, page) => {
  const query = parseSearchQuery(text);
  if (query.key.length < MIN_QUERY_LENGTH) return [];
  const plan = await planSearch(catalog, query, [buildProductPrefixSearch(query, page)]);
  return findProducts(catalog, query, plan, page);
};
