import { empty, raw, sqltag as sql } from 'sql-template-tag';
import {
  MATCH_RANKS,
  MIN_QUERY_LENGTH,
  parseSearchQuery,
} from '../../domain/search/searchQuery.js';
import { buildKeywordMatch } from './keywordMatches.js';
import { buildUseColumns, NO_USE_COLUMNS } from './matchedUse.js';
import {
  buildPrefixSql,
  buildRankSql,
  inlineInteger,
  queryProductPage,
  selectProductsByName,
} from './searchSql.js';

/** Up to this key length, thousands of names can contain the key and many start with it. */
const MAX_SHORT_KEY_LENGTH = 8;

const FROM_PRODUCTS = raw('FROM products CROSS JOIN records ON records.id = products.recordId');
const JOIN_USES = raw('LEFT JOIN uses ON uses.recordId = records.id');
const SQL_FALSE = raw('0');

const selectByNamePrefix = (query) => sql`SELECT sortOrder, hasUseTable,
    ${buildRankSql(query)} AS matchRank, ${NO_USE_COLUMNS}
  ${FROM_PRODUCTS} WHERE ${buildPrefixSql('searchKey', query.key)}`;

const selectByNumberPrefix = ({ key }) => sql`SELECT sortOrder, hasUseTable,
    CASE WHEN registrationKey = ${key} THEN ${inlineInteger(MATCH_RANKS.exact)}
      ELSE ${inlineInteger(MATCH_RANKS.prefix)} END AS matchRank, ${NO_USE_COLUMNS}
  FROM records CROSS JOIN products ON products.recordId = records.id
  WHERE ${buildPrefixSql('registrationKey', key)}`;

/** Selects the products whose name or number contains the query, or that satisfy `keywordMatch`. */
const selectByAnyField = (query, keywordMatch) => {
  const { key, isNumberPart } = query;
  const needsUses = Boolean(keywordMatch?.namesCrop ?? keywordMatch?.namesPest);
  const matchesNumber = isNumberPart ? sql`instr(registrationKey, ${key})` : SQL_FALSE;
  return sql`SELECT sortOrder, hasUseTable, ${buildRankSql(query)} AS matchRank,
      ${needsUses ? buildUseColumns(query, keywordMatch) : NO_USE_COLUMNS}
    ${FROM_PRODUCTS} ${needsUses ? JOIN_USES : empty}
    WHERE sortOrder IN (${keywordMatch?.candidates ?? selectProductsByName(key)}
      UNION ALL SELECT sortOrder FROM products
      WHERE recordId IN (SELECT id FROM records WHERE ${matchesNumber}))
    AND (instr(searchKey, ${key}) OR ${matchesNumber} OR ${keywordMatch?.condition ?? SQL_FALSE})
    GROUP BY sortOrder`;
};

/**
 * Returns one page of the products that match `text`, best first, as `queryProductPage` does.
 * @param {object} catalog - The catalog database.
 * @param {string} text - The query as typed.
 * @param {{limit: number, offset?: number}} page - The rows to return.
 */
export const searchProducts = async (catalog, text, page) => {
  const query = parseSearchQuery(text);
  if (query.key.length < MIN_QUERY_LENGTH) return [];
  if (query.isNumberPrefix) return queryProductPage(catalog, selectByNumberPrefix(query), page);

  if (query.key.length <= MAX_SHORT_KEY_LENGTH) {
    // Prefix matches rank first, so a page that they fill is complete.
    const prefixMatches = await queryProductPage(catalog, selectByNamePrefix(query), page);
    if (prefixMatches.length === page.limit) return prefixMatches;
  }
  const keywordMatch = await buildKeywordMatch(catalog, query);
  return queryProductPage(catalog, selectByAnyField(query, keywordMatch), page);
};
