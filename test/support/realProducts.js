import Database from 'better-sqlite3';
import { toSearchKey } from '../../src/domain/text.js';
import { REAL_CATALOG_PATH } from './paths.js';

const queryId = (sql, params) => {
  const database = new Database(REAL_CATALOG_PATH, { readonly: true });
  const id = database.prepare(sql).pluck().get(params);
  database.close();
  if (!id) throw new Error(`No row matches "${sql}" with params [${params}]`);
  return id;
};

/** Returns the id of the first real product whose row matches the SQL `condition`, sheets first. */
export const findProductIdWhere = (condition, ...params) =>
  queryId(
    `SELECT products.id FROM products JOIN records ON records.id = recordId
    WHERE ${condition} ORDER BY sourceKind, sortOrder`,
    params,
  );

/** Returns the id of the real product named `tradeName`, preferring one with a sheet. */
export const findProductId = (tradeName) =>
  findProductIdWhere('searchKey = ?', toSearchKey(tradeName));

/** Returns the id of the first use of the real product `productId` on the crop `cropId`. */
export const findUseId = (productId, cropId) =>
  queryId(
    'SELECT uses.id FROM uses JOIN products USING (recordId) WHERE products.id = ? AND cropId = ?',
    [productId, cropId],
  );
