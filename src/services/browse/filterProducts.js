import { empty, join, raw, sqltag as sql } from 'sql-template-tag';
import { hasUseCondition } from '../../domain/search/productFilter.js';
import {
  buildLeadingRowsSql,
  buildPageSql,
  HAS_USE_TABLE_COLUMN,
  inlineInteger,
  queryProductPage,
  runQuery,
} from '../search/searchSql.js';

/** A list this long is dense enough that scanning the products soon fills a page. */
const MIN_KEYSET_OFFSET = 400;

const buildFacetCondition = (columnName, values) =>
  sql`(${join(
    values.map((value) => sql`instr(${raw(columnName)}, ${`|${value}|`})`),
    ' OR ',
  )})`;

const FACET_CONDITIONS = {
  groups: (values) => buildFacetCondition('groupIds', values),
  formulationIds: (values) => buildFacetCondition('formulationIds', values),
  toxCategories: (values) => buildFacetCondition('toxCategories', values),
  types: (values) => buildFacetCondition('types', values),
  scopes: (values) => buildFacetCondition('scopes', values),
};

const RECORD_CONDITIONS = {
  companyIds: (values) => sql`recordId IN (SELECT id FROM records
    WHERE companyId IN (${join(values)}) OR holderId IN (${join(values)}))`,
  ingredientIds: (values) =>
    sql`recordId IN (SELECT recordId FROM recordIngredients WHERE ingredientId IN (${join(values)}))`,
};

const USE_CONDITIONS = {
  cropIds: (values) => sql`uses.cropId IN (${join(values)})`,
  pestIds: (values) => sql`uses.pestId IN (${join(values)})`,
};

const joinConditions = (conditionBuilders, filter) => {
  const conditions = Object.entries(conditionBuilders)
    .filter(([field]) => filter[field]?.length > 0)
    .map(([field, buildCondition]) => buildCondition(filter[field]));
  return conditions.length > 0 ? join(conditions, ' AND ') : raw('1');
};

const hasOnlyFacetFields = (filter) =>
  !hasUseCondition(filter) &&
  !Object.keys(RECORD_CONDITIONS).some((field) => filter[field]?.length);

/** Builds the condition on `recordListings` joined to `facets` that a record matches `filter`. */
const buildFilterCondition = (filter) => {
  const useCondition = hasUseCondition(filter)
    ? sql`AND recordId IN (SELECT recordId FROM uses WHERE ${joinConditions(USE_CONDITIONS, filter)})`
    : empty;
  return sql`${joinConditions(FACET_CONDITIONS, filter)}
    AND ${joinConditions(RECORD_CONDITIONS, filter)} ${useCondition}`;
};

/** Builds the FROM and WHERE clauses of the `recordListings` rows that match `filter`. */
const buildListingsSql = (filter) => {
  // The left table is read first: the facets, unless another field names the few records to test.
  const tables = hasOnlyFacetFields(filter)
    ? 'facets CROSS JOIN recordListings'
    : 'recordListings CROSS JOIN facets';
  return sql`FROM ${raw(tables)} USING (facetId) WHERE ${buildFilterCondition(filter)}`;
};

/** Selects `columnName` of a record's first matching use, when the filter's `field` constrains it. */
const selectMatchedUse = (columnName, field, filter) =>
  filter[field]?.length > 0
    ? sql`(SELECT uses.${raw(columnName)} FROM uses
      WHERE recordId = products.recordId AND ${joinConditions(USE_CONDITIONS, filter)}
      ORDER BY position LIMIT 1)`
    : raw('NULL');

/** Returns the number of products that match a `ProductFilter`. */
export const countFilteredProducts = async (catalog, filter) => {
  const source = hasOnlyFacetFields(filter)
    ? sql`facets WHERE ${joinConditions(FACET_CONDITIONS, filter)}`
    : sql`records WHERE id IN (SELECT recordId ${buildListingsSql(filter)})`;
  const [{ productCount }] = await runQuery(
    catalog,
    sql`SELECT coalesce(sum(productCount), 0) AS productCount FROM ${source}`,
  );
  return productCount;
};

/** The first n products of a list belong to its first n records in `listOrder`. */
const selectLeadingProducts = (filter, page) => sql`
  (SELECT recordId ${buildListingsSql(filter)} ORDER BY listOrder ${buildLeadingRowsSql(page)})
  CROSS JOIN products USING (recordId)`;

/** After a product without a use table, a list continues in the order of the `products` table. */
const selectFollowingProducts = (filter, { limit, previousRow }) => sql`
  (SELECT sortOrder, recordId
    FROM products CROSS JOIN recordListings USING (recordId) CROSS JOIN facets USING (facetId)
    WHERE sortOrder > ${inlineInteger(previousRow.sortOrder)} AND recordId NOT IN useTableRecords
      AND ${buildFilterCondition(filter)}
    ORDER BY sortOrder ${buildPageSql({ limit })}) AS products`;

/**
 * Returns one page of the products that match a `ProductFilter`, those with a use table first.
 * @param {object} catalog - The catalog database.
 * @param {object} filter - The `ProductFilter`.
 * @param {{limit: number, offset?: number, previousRow?: object}} page - With `previousRow`, the
 *   row before `offset`, a deep page does not sort the rows that precede it.
 */
export const listFilteredProducts = (catalog, filter, page) => {
  const isKeyset = page.offset >= MIN_KEYSET_OFFSET && page.previousRow?.hasUseTable === 0;
  const selectProducts = isKeyset ? selectFollowingProducts : selectLeadingProducts;
  return queryProductPage(
    catalog,
    sql`SELECT sortOrder, ${HAS_USE_TABLE_COLUMN}, NULL AS matchRank,
      ${selectMatchedUse('cropId', 'cropIds', filter)} AS cropId,
      ${selectMatchedUse('pestId', 'pestIds', filter)} AS pestId
    FROM ${selectProducts(filter, page)}`,
    isKeyset ? { limit: page.limit } : page,
  );
};
