import without from 'lodash-es/without.js';
import { empty, join, raw, sqltag as sql } from 'sql-template-tag';
import { sortByLocalizedName } from '../../domain/search/entityLabels.js';
import { MATCH_RANKS, parseSearchQuery } from '../../domain/search/searchQuery.js';
import { planSearch } from './searchPlan.js';
import {
  buildPageSql,
  buildPrefixSql,
  buildRankSql,
  inlineInteger,
  runQuery,
} from './searchSql.js';
import { buildSubstringSql } from './substringIndex.js';

/**
 * A crop, pest, ingredient or company.
 * @typedef {object} Entity
 * @property {string} kind - `crop`, `pest`, `ingredient` or `company`.
 * @property {string} id
 * @property {string} name
 * @property {?string} nameEn
 * @property {?string} scientificName
 * @property {?string} prohibitedSince
 * @property {number} productCount
 * @property {string} [queryKey] - The search key of the query that the entity matched.
 * @property {string} [matchedTerm] - The name or synonym that matched.
 * @property {number} [matchRank]
 */

const ENTITY_TABLES = {
  crop: { tableName: 'crops', columnNames: ['nameEn', 'scientificName'] },
  pest: { tableName: 'pests', columnNames: ['scientificName'] },
  ingredient: {
    tableName: 'ingredients',
    columnNames: ['nameEn', 'prohibitedSince'],
  },
  company: { tableName: 'companies', columnNames: [] },
};

export const ENTITY_KINDS = Object.keys(ENTITY_TABLES);

const OPTIONAL_COLUMN_NAMES = ['nameEn', 'scientificName', 'prohibitedSince'];

const buildColumnsSql = (kind) => {
  const optionalColumns = OPTIONAL_COLUMN_NAMES.map((columnName) =>
    ENTITY_TABLES[kind].columnNames.includes(columnName) ? columnName : `NULL AS ${columnName}`,
  );
  return raw(`'${kind}' AS kind, id, name, productCount, ${optionalColumns.join(', ')}`);
};

/** Builds the FROM and WHERE clauses of the search terms of `kind` that start with `key`. */
const buildTermPrefixSql = (kind, key) =>
  sql`FROM searchTerms WHERE kind = ${kind} AND ${buildPrefixSql('searchKey', key)}`;

/** Builds the prefix search of the entities of `kind` for `planSearch`. */
export const buildEntityPrefixSearch = (kind, { key }, page) => ({
  kind,
  matches: sql`SELECT DISTINCT entityId ${buildTermPrefixSql(kind, key)}
    AND (SELECT productCount FROM ${raw(ENTITY_TABLES[kind].tableName)} WHERE id = entityId) > 0`,
  page,
});

/**
 * Selects `entityId`, `matchedTerm` and `matchRank` of each entity of `kind` that matches `query`.
 * `termSource` holds the FROM and WHERE clauses of the terms that contain the query's key.
 */
export const selectTermMatches = (kind, query, termSource) => {
  const singularKeys = without(query.singularKeys, query.key);
  const singularMatches =
    singularKeys.length > 0
      ? sql`UNION ALL SELECT entityId, term, ${inlineInteger(MATCH_RANKS.exact)}
        FROM searchTerms WHERE kind = ${kind} AND searchKey IN (${join(singularKeys)})`
      : empty;
  return sql`SELECT entityId, term AS matchedTerm, min(termRank) AS matchRank
    FROM (SELECT entityId, term, ${buildRankSql(query)} AS termRank ${termSource} ${singularMatches})
    GROUP BY entityId`;
};

/**
 * Selects the entities of `kind` that match a parsed `query`, given its `SearchPlan`: best rank,
 * then most products. `page` is optional.
 */
export const selectEntityMatches = (kind, query, { prefixKinds, blockLists }, page) => {
  const termSource = prefixKinds.includes(kind)
    ? buildTermPrefixSql(kind, query.key)
    : buildSubstringSql(blockLists, kind, query.key);
  return sql`SELECT ${buildColumnsSql(kind)}, ${query.key} AS queryKey, matchedTerm, matchRank
    FROM (${selectTermMatches(kind, query, termSource)})
    CROSS JOIN ${raw(ENTITY_TABLES[kind].tableName)} ON id = entityId
    WHERE productCount > 0 ORDER BY matchRank, productCount DESC, sortKey, id
    ${page ? buildPageSql(page) : empty}`;
};

/**
 * Selects the prohibitions with a name whose whole key is one of `searchKeys`, in the columns of
 * `selectEntityMatches`. A partial match never counts: 2,4-D is not the prohibited 2,4-DB.
 * The endings of `metil` and `metílico` name the same substance.
 */
export const selectProhibitions = (searchKeys) => sql`SELECT 'prohibition' AS kind, id, name,
    0 AS productCount, nameEn, NULL AS scientificName, since AS prohibitedSince,
    NULL AS queryKey, NULL AS matchedTerm, NULL AS matchRank
  FROM prohibitions WHERE id IN (SELECT entityId FROM searchTerms
    WHERE kind = 'prohibition' AND replace(searchKey, 'ilico', 'il')
      IN (${join(searchKeys.map((searchKey) => searchKey.replace('ilico', 'il')))}))`;

/** Selects the entities of `kind` that satisfy the SQL `condition`. */
export const selectEntities = (kind, condition) => sql`SELECT ${buildColumnsSql(kind)}
  FROM ${raw(ENTITY_TABLES[kind].tableName)} WHERE ${condition}`;

/** `sortKey` is that of the Spanish name, so only English names are sorted here. */
const listEntities = async (catalog, kind, language) => {
  const select = selectEntities(kind, sql`productCount > 0`);
  return language === 'en' && ENTITY_TABLES[kind].columnNames.includes('nameEn')
    ? sortByLocalizedName(await runQuery(catalog, select), language)
    : runQuery(catalog, sql`${select} ORDER BY sortKey, id`);
};

/**
 * Returns the entities of `kind` that have products and match `text`, best first: one `page` of
 * them, `{limit, offset}`, or else all. Blank text ignores `page` and gives every entity, in the
 * alphabetical order of their names in `language`.
 * @returns {Promise<Entity[]>}
 */
export const searchEntities = async (catalog, { kind, text = '', language, page }) => {
  if (text.trim() === '') return listEntities(catalog, kind, language);
  // Keywords apply only to products.
  const query = { ...parseSearchQuery(text), keywords: [] };
  if (query.key === '') return [];
  const prefixSearches = page ? [buildEntityPrefixSearch(kind, query, page)] : [];
  const plan = await planSearch(catalog, query, prefixSearches);
  return runQuery(catalog, selectEntityMatches(kind, query, plan, page));
};
