import maxBy from 'lodash-es/maxBy.js';
import { empty, join, sqltag as sql } from 'sql-template-tag';
import { MIN_QUERY_LENGTH, parseSearchQuery } from '../../domain/search/searchQuery.js';
import { buildKeywordSql } from './keywordSql.js';
import { buildRankSql, queryProductPage } from './searchSql.js';

/** A shorter keyword starts so many names that it selects most of the catalog. */
const MIN_ANCHOR_LENGTH = 3;

/** Sorts after every character of a search key, so `key + KEY_UPPER_BOUND` ends a prefix range. */
const KEY_UPPER_BOUND = '~';

const selectMatches = (query, condition) => sql`SELECT sortOrder, hasUseTable,
    ${buildRankSql(query)} AS matchRank, NULL AS cropId, NULL AS pestId
  FROM products CROSS JOIN records ON records.id = products.recordId WHERE ${condition}`;

const selectByName = (text) => sql`SELECT sortOrder FROM products WHERE instr(searchKey, ${text})`;

const unionByRegistration = ({ key, isRegistrationLike }) =>
  isRegistrationLike
    ? sql`UNION ALL SELECT sortOrder FROM products
      WHERE recordId IN (SELECT id FROM records WHERE instr(registrationKey, ${key}))`
    : empty;

/**
 * Selects the products whose name or number contains the query, or in which every keyword matches
 * a field; crop and pest keywords must match one use row. Only products that match the `anchor`
 * keyword are examined. A keyword names the use only when the product itself does not match it.
 */
const selectKeywordMatches = (query, anchor) => {
  const fragments = query.keywords.map(buildKeywordSql);
  const joinFragments = (buildFragment, separator) => join(fragments.map(buildFragment), separator);
  const namesCrop = joinFragments(
    ({ matchesCrop, matchesProduct }) => sql`${matchesCrop} AND NOT ${matchesProduct}`,
    ' OR ',
  );
  const namesPest = joinFragments(
    ({ matchesPest, matchesProduct }) => sql`${matchesPest} AND NOT ${matchesProduct}`,
    ' OR ',
  );
  const matchesEveryKeyword = joinFragments(
    ({ matchesProduct, matchesCrop, matchesPest }) =>
      sql`(${matchesProduct} OR ${matchesCrop} OR ${matchesPest})`,
    ' AND ',
  );
  const anchorRecordIds = fragments[query.keywords.indexOf(anchor)].recordIds;

  return sql`WITH ${joinFragments(({ tableExpression }) => tableExpression, ', ')}
    SELECT sortOrder, hasUseTable, ${buildRankSql(query)} AS matchRank,
      min(CASE WHEN NOT instr(searchKey, ${query.key}) AND (${namesCrop}) THEN uses.cropId END)
        AS cropId,
      CASE WHEN min(uses.pestId) = max(uses.pestId) THEN
        min(CASE WHEN NOT instr(searchKey, ${query.key}) AND (${namesPest}) THEN uses.pestId END)
        END AS pestId
    FROM products CROSS JOIN records ON records.id = products.recordId
    LEFT JOIN uses ON uses.recordId = records.id
    WHERE sortOrder IN (${selectByName(anchor.stem)} ${unionByRegistration(query)}
      UNION ALL SELECT sortOrder FROM products WHERE recordId IN (${anchorRecordIds}))
    AND (instr(searchKey, ${query.key}) OR instr(registrationKey, ${query.key})
      OR ${matchesEveryKeyword})
    GROUP BY sortOrder`;
};

const selectPrefixMatches = (query) =>
  selectMatches(
    query,
    sql`searchKey >= ${query.key} AND searchKey < ${query.key + KEY_UPPER_BOUND}`,
  );

const selectAllMatches = (query) => {
  const anchor = maxBy(
    query.keywords.filter(({ stem, type }) => !type && stem.length >= MIN_ANCHOR_LENGTH),
    ({ stem }) => stem.length,
  );
  if (anchor) return selectKeywordMatches(query, anchor);
  return selectMatches(
    query,
    sql`sortOrder IN (${selectByName(query.key)} ${unionByRegistration(query)})`,
  );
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
  // Prefix matches rank first and are read from an index: a page that they fill needs no scan.
  const prefixMatches = await queryProductPage(catalog, selectPrefixMatches(query), page);
  if (prefixMatches.length === page.limit) return prefixMatches;
  return queryProductPage(catalog, selectAllMatches(query), page);
};
