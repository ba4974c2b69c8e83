import uniq from 'lodash-es/uniq.js';
import { sqltag as sql } from 'sql-template-tag';
import { canBeAnchor } from './keywordMatches.js';
import { selectPestKeys } from './matchedUse.js';
import { resolveKeywords, selectKeywordKinds } from './resolveKeywords.js';
import { buildPageSql, runUnion } from './searchSql.js';
import { selectBlockLists } from './substringIndex.js';

/**
 * What the indexes say about a query. It keeps everything that cannot match out of the statements
 * that select the results.
 * @typedef {object} SearchPlan
 * @property {object[]} blockLists - The `BlockList` rows of the query's keys and keywords.
 * @property {object[]} keywords - The result of `resolveKeywords`.
 * @property {string[]} pestKeys - The keys of the pest names that the query contains whole.
 * @property {string[]} prefixKinds - The kinds whose page is filled by prefix matches. Those rank
 *   first, so no other match is needed.
 */

const selectFilledPrefix = ({ kind, matches, page: { limit, offset = 0 } }) =>
  sql`SELECT 'prefixKinds' AS rowType, ${kind} AS kind, NULL AS searchKey, NULL AS value
    FROM (${matches} ${buildPageSql({ limit: 1, offset: offset + limit - 1 })})`;

/**
 * Reads the `SearchPlan` of a parsed `query` in one statement, a union of rows `{rowType, kind,
 * searchKey, value}`. `value` holds a block list's ids, or 1 when a keyword is a crop's name.
 * @param {object} catalog - The catalog database.
 * @param {object} query - A `SearchQuery`.
 * @param {{kind: string, matches: object, page: object}[]} prefixSearches - For each kind, the
 *   SELECT of its prefix matches and the page that they would have to fill.
 */
export const planSearch = async (catalog, query, prefixSearches) => {
  const anchorStems = query.isNumberPrefix
    ? []
    : query.keywords.filter(canBeAnchor).map(({ stem }) => stem);
  const rows = await runUnion(catalog, [
    ...selectBlockLists([query.key, ...query.singularKeys, ...anchorStems]),
    ...(anchorStems.length > 0 ? [...selectKeywordKinds(query), selectPestKeys(query)] : []),
    ...prefixSearches.map(selectFilledPrefix),
  ]);
  const getRows = (rowType) => rows.filter((row) => row.rowType === rowType);
  return {
    blockLists: getRows('blockLists'),
    keywords: resolveKeywords(query, getRows('keywordKinds')),
    pestKeys: uniq(getRows('pestKeys').map(({ searchKey }) => searchKey)),
    prefixKinds: getRows('prefixKinds').map(({ kind }) => kind),
  };
};
