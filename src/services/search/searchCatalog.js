import groupBy from 'lodash-es/groupBy.js';
import sortBy from 'lodash-es/sortBy.js';
import { sqltag as sql } from 'sql-template-tag';
import {
  MATCH_RANKS,
  MIN_QUERY_LENGTH,
  MIN_SELECTIVE_KEYWORD_LENGTH,
  parseSearchQuery,
} from '../../domain/search/searchQuery.js';
import { listProductTypes } from './productTypes.js';
import {
  buildEntityPrefixSearch,
  ENTITY_KINDS,
  selectEntityMatches,
  selectProhibitions,
} from './searchEntities.js';
import { planSearch } from './searchPlan.js';
import { buildProductPrefixSearch, findProducts } from './searchProducts.js';
import { runUnion } from './searchSql.js';
import { canContainKey } from './substringIndex.js';

/** Up to this key length, so many terms contain the key that prefix matches are tried first. */
const MAX_SHORT_KEY_LENGTH = 3;

/** The number of rows shown of each group. */
const GROUP_SIZES = { type: 6, crop: 3, pest: 3, ingredient: 3, company: 3, product: 6 };

/** At an equal rank these groups go last, and the others by the products of their best match. */
const TRAILING_KINDS = ['company', 'product'];

/** One row more than is shown tells whether the group has further matches. */
const getGroupPage = (kind) => ({ limit: GROUP_SIZES[kind] + 1 });

const listPrefixSearches = (query) => [
  buildProductPrefixSearch(query, getGroupPage('product')),
  ...(query.key.length <= MAX_SHORT_KEY_LENGTH ? ENTITY_KINDS : []).map((kind) =>
    buildEntityPrefixSearch(kind, query, getGroupPage(kind)),
  ),
];

/** Finds the entities and the prohibitions in one statement. */
const findEntities = (catalog, query, plan) => {
  const canMatch = (kind) =>
    [query.key, ...query.singularKeys].some((key) => canContainKey(plan.blockLists, kind, key));
  const groupSelects = ENTITY_KINDS.filter(canMatch).map(
    (kind) => sql`SELECT * FROM (${selectEntityMatches(kind, query, plan, getGroupPage(kind))})`,
  );
  return runUnion(catalog, [...groupSelects, selectProhibitions(query.phraseKeys)]);
};

const findTypes = async (catalog, { keywords }) => {
  const types = keywords
    .filter(({ stem }) => stem.length >= MIN_SELECTIVE_KEYWORD_LENGTH)
    .map(({ type }) => type);
  if (types.length === 0 || !types.every(Boolean)) return [];
  const rows = await listProductTypes(catalog, types);
  return rows.map((row) => ({ ...row, matchRank: MATCH_RANKS.exact }));
};

/**
 * Searches the whole catalog.
 * @returns {Promise<{text: string, prohibitions: object[], groups: {kind: string, items: object[],
 *   hasMore: boolean}[]}>} The prohibited ingredients that `text` names, and the first matches of
 *   each kind, with the best-matching group first.
 */
export const searchCatalog = async (catalog, text) => {
  const query = parseSearchQuery(text);
  if (query.key.length < MIN_QUERY_LENGTH) return { text, prohibitions: [], groups: [] };

  const plan = await planSearch(catalog, query, listPrefixSearches(query));
  const [entities, types, products] = await Promise.all([
    findEntities(catalog, query, plan),
    findTypes(catalog, query),
    findProducts(catalog, query, plan, getGroupPage('product')),
  ]);
  const rowsByKind = { ...groupBy(entities, 'kind'), type: types, product: products };
  const groups = Object.entries(GROUP_SIZES)
    .filter(([kind]) => rowsByKind[kind]?.length > 0)
    .map(([kind, size]) => ({
      kind,
      items: rowsByKind[kind].slice(0, size),
      hasMore: rowsByKind[kind].length > size,
    }));

  return {
    text,
    prohibitions: rowsByKind.prohibition ?? [],
    groups: sortBy(groups, [
      ({ items: [best] }) => best.matchRank,
      ({ kind }) => TRAILING_KINDS.indexOf(kind),
      ({ items: [best] }) => -best.productCount,
    ]),
  };
};
