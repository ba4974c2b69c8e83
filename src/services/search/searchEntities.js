import { join, raw, sqltag as sql } from 'sql-template-tag';
import { sortByLocalizedName } from '../../domain/search/entityLabels.js';
import { parseSearchQuery } from '../../domain/search/searchQuery.js';
import { runQuery, selectTermMatches } from './searchSql.js';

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

/** Selects the entities of `kind` that match a parsed `query`: best rank, then most products. */
export const selectEntityMatches = (kind, query) => sql`SELECT ${buildColumnsSql(kind)},
    ${query.key} AS queryKey, matchedTerm, matchRank
  FROM (${selectTermMatches(kind, query)})
  CROSS JOIN ${raw(ENTITY_TABLES[kind].tableName)} ON id = entityId
  WHERE productCount > 0 ORDER BY matchRank, productCount DESC, sortKey`;

/**
 * Selects the prohibitions with a name whose whole key is one of `searchKeys`, in the columns of
 * `selectEntityMatches`. A partial match never counts: 2,4-D is not the prohibited 2,4-DB.
 * The endings of `metil` and `metílico` name the same substance.
 */
export const selectProhibitions = (searchKeys) => sql`SELECT 'prohibition', id, name, 0, nameEn,
    NULL, since, NULL, NULL, NULL
  FROM prohibitions WHERE id IN (SELECT entityId FROM searchTerms
    WHERE kind = 'prohibition' AND replace(searchKey, 'ilico', 'il')
      IN (${join(searchKeys.map((searchKey) => searchKey.replace('ilico', 'il')))}))`;

/** Selects the entities of `kind` that satisfy the SQL `condition`. */
export const selectEntities = (kind, condition) => sql`SELECT ${buildColumnsSql(kind)}
  FROM ${raw(ENTITY_TABLES[kind].tableName)} WHERE ${condition}`;

/**
 * Returns the entities of `kind` that have products and match `text`, best first. Blank text
 * gives all of them, in the alphabetical order of their names in `language`.
 * @returns {Promise<Entity[]>}
 */
export const searchEntities = async (catalog, { kind, text = '', language }) => {
  if (text.trim() === '') {
    const entities = await runQuery(catalog, selectEntities(kind, sql`productCount > 0`));
    return sortByLocalizedName(entities, language);
  }
  const query = parseSearchQuery(text);
  return query.key === '' ? [] : runQuery(catalog, selectEntityMatches(kind, query));
};
