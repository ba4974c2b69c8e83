import { join, raw, sqltag as sql } from 'sql-template-tag';
import { MATCH_RANKS } from '../../domain/search/searchQuery.js';
import { PRODUCT_SUMMARY_COLUMNS, PRODUCT_SUMMARY_JOINS } from '../catalog/productSummary.js';

/** Runs a statement built with the `sql` tag and returns its rows. */
export const runQuery = (catalog, statement) => catalog.query(statement.sql, statement.values);

/** Runs `selects`, which have the same columns, as one statement and returns all their rows. */
export const runUnion = async (catalog, selects) =>
  selects.length > 0 ? runQuery(catalog, join(selects, ' UNION ALL ')) : [];

/** Writes an integer into the SQL text, because Android binds every SELECT parameter as a string. */
export const inlineInteger = (value) => raw(String(Math.trunc(value)));

/** Builds the clause that selects one page of rows. */
export const buildPageSql = ({ limit, offset = 0 }) =>
  sql`LIMIT ${inlineInteger(limit)} OFFSET ${inlineInteger(offset)}`;

/** Sorts after every character of a search key, so `key + KEY_UPPER_BOUND` ends a prefix range. */
const KEY_UPPER_BOUND = '~';

/** Builds a condition, answered from an index, that `columnName` starts with the search `key`. */
export const buildPrefixSql = (columnName, key) =>
  sql`${raw(columnName)} BETWEEN ${key} AND ${key + KEY_UPPER_BOUND}`;

/** Builds the `MATCH_RANKS` value of a row with `searchWords` whose `searchKey` contains `key`. */
export const buildRankSql = ({ key, words }) => sql`CASE
  WHEN searchKey = ${key} THEN ${inlineInteger(MATCH_RANKS.exact)}
  WHEN instr(searchKey, ${key}) = 1 THEN ${inlineInteger(MATCH_RANKS.prefix)}
  WHEN instr(searchWords, ${words}) THEN ${inlineInteger(MATCH_RANKS.wordPrefix)}
  ELSE ${inlineInteger(MATCH_RANKS.substring)} END`;

/** Builds the `MATCH_RANKS` value of a row whose `columnName` starts with the search `key`. */
export const buildPrefixRankSql = (columnName, key) => sql`CASE
  WHEN ${raw(columnName)} = ${key} THEN ${inlineInteger(MATCH_RANKS.exact)}
  ELSE ${inlineInteger(MATCH_RANKS.prefix)} END`;

/** Builds the clause that keeps the rows up to the end of a page. */
export const buildLeadingRowsSql = ({ limit, offset = 0 }) =>
  buildPageSql({ limit: offset + limit });

/** The `hasUseTable` column of a row that has a `recordId`, without a join to `records`. */
export const HAS_USE_TABLE_COLUMN = raw('recordId IN useTableRecords AS hasUseTable');

/** The order of every product list. `sortOrder` is the alphabetical position. */
export const PRODUCT_ORDER = raw('ORDER BY matchRank, hasUseTable DESC, sortOrder');

/**
 * Returns one page of product summaries. Only the rows of that page are joined to their details.
 * @param {object} catalog - The catalog database.
 * @param {object} matches - A SELECT of `sortOrder`, `hasUseTable`, `matchRank`, and the `cropId`
 *   and `pestId` of the use that matched, or NULL.
 * @param {{limit: number, offset?: number}} page - The rows to return.
 */
export const queryProductPage = (catalog, matches, page) =>
  runQuery(
    catalog,
    sql`SELECT ${raw(PRODUCT_SUMMARY_COLUMNS)}, page.sortOrder AS sortOrder, matchRank,
      cropId, crops.name AS cropName, crops.nameEn AS cropNameEn, pestId, pests.name AS pestName
    FROM (${matches} ${PRODUCT_ORDER} ${buildPageSql(page)}) AS page
    CROSS JOIN products ON products.sortOrder = page.sortOrder
    ${raw(PRODUCT_SUMMARY_JOINS)}
    LEFT JOIN crops ON crops.id = cropId
    LEFT JOIN pests ON pests.id = pestId
    ${PRODUCT_ORDER}`,
  );
