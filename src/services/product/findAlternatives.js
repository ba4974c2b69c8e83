import groupBy from 'lodash-es/groupBy.js';
import { classifyRotation } from '../../domain/resistance.js';
import { PRODUCT_SUMMARY_COLUMNS, PRODUCT_SUMMARY_JOINS } from '../catalog/productSummary.js';

const USE_RECORD_IDS_SQL = 'SELECT recordId FROM uses WHERE cropId = ? AND pestId = ?';

const CANDIDATES_SQL = `SELECT ${PRODUCT_SUMMARY_COLUMNS}, recordId, hasAllGroups
  FROM products ${PRODUCT_SUMMARY_JOINS}
  WHERE recordId IN (${USE_RECORD_IDS_SQL}) AND products.id <> ?
  ORDER BY products.sortOrder`;

const GROUPS_SQL = `SELECT DISTINCT recordId, scheme, code, rotationKey FROM recordGroups
  WHERE recordId IN (${USE_RECORD_IDS_SQL})
  ORDER BY scheme, CAST(code AS INTEGER), code`;

/**
 * Finds the products for the crop and pest of `use` that are in another resistance group.
 * @param {object} catalog
 * @param {object} product - The result of `getProduct`.
 * @param {{cropId: string, pestId: string}} use
 * @returns {Promise<{alternatives: object[], excludedCount: number}>} Product summaries with their
 *   `groups`, and the count of products for the use whose group is shared or unknown.
 */
export const findAlternatives = async (catalog, product, { cropId, pestId }) => {
  const [candidates, groupRows] = await Promise.all([
    catalog.query(CANDIDATES_SQL, [cropId, pestId, product.id]),
    catalog.query(GROUPS_SQL, [cropId, pestId]),
  ]);
  const groupsByRecordId = groupBy(groupRows, 'recordId');
  const alternatives = candidates
    .map((candidate) => ({ ...candidate, groups: groupsByRecordId[candidate.recordId] ?? [] }))
    .filter((candidate) => classifyRotation(product, candidate) === 'distinct');
  return { alternatives, excludedCount: candidates.length - alternatives.length };
};
