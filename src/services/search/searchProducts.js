import { sqltag as sql } from 'sql-template-tag';
import { MIN_QUERY_LENGTH, parseSearchQuery } from '../../domain/search/searchQuery.js';
import { NO_USE_COLUMNS } from './matchedUse.js';
import { buildNumberPrefixSearch, selectByNumberPrefix } from './numberPrefixMatches.js';
import { selectByOtherFields } from './otherFieldMatches.js';
import { planSearch } from './searchPlan.js';
import {
  buildLeadingRowsSql,
  buildPrefixRankSql,
  buildPrefixSql,
  buildRankSql,
  HAS_USE_TABLE_COLUMN,
  PRODUCT_ORDER,
  queryProductPage,
} from './searchSql.js';
import { buildSubstringSql, canContainKey } from './substringIndex.js';

const selectByNamePrefix = ({ key }) => sql`SELECT sortOrder, ${HAS_USE_TABLE_COLUMN},
    ${buildPrefixRankSql('searchKey', key)} AS matchRank, ${NO_USE_COLUMNS}
  FROM products WHERE ${buildPrefixSql('searchKey', key)}`;

const selectByName = (query, { blockLists }) => sql`SELECT sortOrder, ${HAS_USE_TABLE_COLUMN},
    ${buildRankSql(query)} AS matchRank, ${NO_USE_COLUMNS}
  ${buildSubstringSql(blockLists, 'product', query.key)}`;

/** Name matches rank first, so the limit skips the other fields when they fill the page. */
const selectByAnyField = (query, plan, page) => {
  const otherMatches = selectByOtherFields(query, plan, page);
  if (!otherMatches) return selectByName(query, plan);
  if (!canContainKey(plan.blockLists, 'product', query.key)) {
    return sql`SELECT * FROM (${otherMatches})`;
  }
  const limit = buildLeadingRowsSql(page);
  return sql`SELECT * FROM (SELECT * FROM (${selectByName(query, plan)} ${PRODUCT_ORDER} ${limit})
    UNION ALL SELECT * FROM (${otherMatches}) ${limit})`;
};

const selectMatches = (query, plan, page) => {
  if (query.isNumberPrefix) return selectByNumberPrefix(query, plan, page);
  if (plan.prefixKinds.includes('product')) return selectByNamePrefix(query);
  return selectByAnyField(query, plan, page);
};

const buildNamePrefixSearch = ({ key }, page) => ({
  kind: 'product',
  matches: sql`SELECT 1 FROM products WHERE ${buildPrefixSql('searchKey', key)}`,
  page,
});

/** Builds the prefix search of products for `planSearch`. */
export const buildProductPrefixSearch = (query, page) =>
  query.isNumberPrefix ? buildNumberPrefixSearch(query) : buildNamePrefixSearch(query, page);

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
