import Database from 'better-sqlite3';
import { toSearchKey } from '../../src/domain/text.js';
import { REAL_CATALOG_PATH } from './paths.js';

/** Returns the id of the first real product whose row matches the SQL `condition`, sheets first. */
export const findProductIdWhere = (condition, ...params) => {
  const database = new Database(REAL_CATALOG_PATH, { readonly: true });
  const productId = database
    .prepare(
      `SELECT products.id FROM products JOIN records ON records.id = recordId
      WHERE ${condition} ORDER BY sourceKind, sortOrder`,
    )
    .pluck()
    .get(params);
  database.close();
  if (!productId) throw new Error(`No product matches "${condition}" with params [${params}]`);
  return productId;
};

/** Returns the id of the real product named `tradeName`, preferring one with a sheet. */
export const findProductId = (tradeName) =>
  findProductIdWhere('searchKey = ?', toSearchKey(tradeName));
