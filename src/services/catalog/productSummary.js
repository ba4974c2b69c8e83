import chunk from 'lodash-es/chunk.js';
import { buildPlaceholders, MAX_SQL_VARIABLES } from '../database/sql.js';

/**
 * What a list row shows of a product.
 * @typedef {object} ProductSummary
 * @property {string} id
 * @property {string} tradeName
 * @property {string} companyName
 * @property {?string} registrationNo
 * @property {?string} ingredientSummary
 * @property {string} toxCategory
 * @property {number} hasUseTable - 1 or 0.
 */

/** The select list of a `ProductSummary`. */
export const PRODUCT_SUMMARY_COLUMNS = `products.id AS id, products.tradeName AS tradeName,
  companies.name AS companyName, records.registrationNo AS registrationNo,
  records.ingredientSummary AS ingredientSummary, records.toxCategory AS toxCategory,
  records.hasUseTable AS hasUseTable`;

/** The joins that `PRODUCT_SUMMARY_COLUMNS` needs after `FROM products`. */
export const PRODUCT_SUMMARY_JOINS = `JOIN records ON records.id = products.recordId
  JOIN companies ON companies.id = records.companyId`;

/** Returns the summaries of `productIds` in the same order, omitting withdrawn products. */
export const getProductSummaries = async (catalog, productIds) => {
  const batches = await Promise.all(
    chunk(productIds, MAX_SQL_VARIABLES).map((batchIds) =>
      catalog.query(
        `SELECT ${PRODUCT_SUMMARY_COLUMNS} FROM products ${PRODUCT_SUMMARY_JOINS}
        WHERE products.id IN (${buildPlaceholders(batchIds.length)})`,
        batchIds,
      ),
    ),
  );
  const summariesById = new Map(batches.flat().map((summary) => [summary.id, summary]));
  return productIds.map((productId) => summariesById.get(productId)).filter(Boolean);
};
