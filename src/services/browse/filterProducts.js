import { join, raw, sqltag as sql } from 'sql-template-tag';
import { hasUseCondition } from '../../domain/search/productFilter.js';
import { queryProductPage, runQuery } from '../search/searchSql.js';

/** The value of a `recordGroups` row in a filter's `groups`. */
export const GROUP_ID_SQL = "coalesce(rotationKey, scheme || ' ' || code)";

const RECORD_CONDITIONS = {
  types: (values) =>
    sql`records.id IN (SELECT recordId FROM recordTypes WHERE type IN (${values}))`,
  companyIds: (values) => sql`(companyId IN (${values}) OR holderId IN (${values}))`,
  ingredientIds: (values) =>
    sql`records.id IN (SELECT recordId FROM recordIngredients WHERE ingredientId IN (${values}))`,
  toxCategories: (values) => sql`toxCategory IN (${values})`,
  formulationIds: (values) => sql`formulationId IN (${values})`,
  scopes: (values) =>
    sql`EXISTS (SELECT 1 FROM recordScopes WHERE recordId = records.id AND scope IN (${values}))`,
  groups: (values) => sql`EXISTS (SELECT 1 FROM recordGroups
    WHERE recordId = records.id AND ${raw(GROUP_ID_SQL)} IN (${values}))`,
};

const USE_CONDITIONS = {
  cropIds: (values) => sql`uses.cropId IN (${values})`,
  pestIds: (values) => sql`uses.pestId IN (${values})`,
};

const joinConditions = (conditionBuilders, filter) => {
  const conditions = Object.entries(conditionBuilders)
    .filter(([field]) => filter[field]?.length > 0)
    .map(([field, buildCondition]) => buildCondition(join(filter[field])));
  return conditions.length > 0 ? join(conditions, ' AND ') : raw('1');
};

const buildFilterCondition = (filter) => {
  const recordCondition = joinConditions(RECORD_CONDITIONS, filter);
  if (!hasUseCondition(filter)) return recordCondition;
  const useCondition = joinConditions(USE_CONDITIONS, filter);
  return sql`records.id IN (SELECT recordId FROM uses WHERE ${useCondition}) AND ${recordCondition}`;
};

/** Selects `columnName` of a record's first matching use, when the filter's `field` constrains it. */
const selectMatchedUse = (columnName, field, filter) =>
  filter[field]?.length > 0
    ? sql`(SELECT uses.${raw(columnName)} FROM uses
      WHERE recordId = records.id AND ${joinConditions(USE_CONDITIONS, filter)}
      ORDER BY position LIMIT 1)`
    : raw('NULL');

/** Returns the number of products that match a `ProductFilter`. */
export const countFilteredProducts = async (catalog, filter) => {
  const [{ productCount }] = await runQuery(
    catalog,
    sql`SELECT coalesce(sum(productCount), 0) AS productCount FROM records
      WHERE ${buildFilterCondition(filter)}`,
  );
  return productCount;
};

/** Returns one `page` of the products that match a `ProductFilter`, those with a use table first. */
export const listFilteredProducts = (catalog, filter, page) =>
  queryProductPage(
    catalog,
    sql`SELECT sortOrder, hasUseTable, NULL AS matchRank,
      ${selectMatchedUse('cropId', 'cropIds', filter)} AS cropId,
      ${selectMatchedUse('pestId', 'pestIds', filter)} AS pestId
    FROM records CROSS JOIN products ON products.recordId = records.id
    WHERE ${buildFilterCondition(filter)}`,
    page,
  );
