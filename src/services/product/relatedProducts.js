import { raw, sqltag as sql } from 'sql-template-tag';
import { PRODUCT_SUMMARY_COLUMNS, PRODUCT_SUMMARY_JOINS } from '../catalog/productSummary.js';
import { buildPageSql, runQuery } from '../search/searchSql.js';

const SUMMARY_COLUMNS = raw(PRODUCT_SUMMARY_COLUMNS);

/** Builds the FROM and WHERE clauses of the other products whose record has the same `columnName`. */
const buildRelatedSql = (productId, columnName) => sql`FROM products ${raw(PRODUCT_SUMMARY_JOINS)}
  WHERE products.id <> ${productId} AND records.${raw(columnName)} = (
    SELECT ${raw(columnName)} FROM records
    WHERE id = (SELECT recordId FROM products WHERE id = ${productId}))`;

/** Lists the other names under a product's registration that have a use table. */
export const listSameRegistrationSheets = (catalog, productId) =>
  runQuery(
    catalog,
    sql`SELECT ${SUMMARY_COLUMNS} ${buildRelatedSql(productId, 'registrationKey')}
      AND records.hasUseTable ORDER BY products.sortOrder`,
  );

/** Counts the other products with exactly the same ingredients; 0 for an incomplete composition. */
export const countSameIngredientProducts = async (catalog, productId) => {
  const [{ productCount }] = await runQuery(
    catalog,
    sql`SELECT count(*) AS productCount ${buildRelatedSql(productId, 'compositionKey')}`,
  );
  return productCount;
};

/** Lists one page of the products with exactly the same ingredients, those with doses first. */
export const listSameIngredientProducts = (catalog, productId, page) =>
  runQuery(
    catalog,
    sql`SELECT ${SUMMARY_COLUMNS} ${buildRelatedSql(productId, 'compositionKey')}
      ORDER BY records.hasUseTable DESC, products.sortOrder ${buildPageSql(page)}`,
  );
