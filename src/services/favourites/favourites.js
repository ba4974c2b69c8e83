import keyBy from 'lodash-es/keyBy.js';
import { getProductSummaries } from '../catalog/productSummary.js';

/**
 * Lists the favourites, newest first. `product` is the catalog's summary, or null when the product
 * is withdrawn; `tradeName` and `registrationNo` are those stored when it was saved.
 * @returns {Promise<{productId: string, tradeName: string, registrationNo: ?string,
 *   addedAt: string, product: ?object}[]>}
 */
export const listFavourites = async ({ userDb, catalog }) => {
  const favourites = await userDb.query(
    'SELECT productId, tradeName, registrationNo, addedAt FROM favourites ORDER BY addedAt DESC',
  );
  const productIds = favourites.map(({ productId }) => productId);
  const products = await catalog.read((database) => getProductSummaries(database, productIds));
  const productsById = keyBy(products, 'id');
  return favourites.map((favourite) => ({
    ...favourite,
    product: productsById[favourite.productId] ?? null,
  }));
};

/** Returns the stored favourite of `productId`, or null. */
export const getFavourite = ({ userDb }, productId) =>
  userDb.queryOne('SELECT * FROM favourites WHERE productId = ?', [productId]);

/** Saves a favourite unless it exists. Pass `addedAt` to undo a removal without changing its date. */
export const addFavourite = ({ userDb, clock }, favourite) => {
  const now = clock.now().toISOString();
  const { productId, tradeName, registrationNo, addedAt = now } = favourite;
  return userDb.execute(
    `INSERT OR IGNORE INTO favourites (productId, tradeName, registrationNo, addedAt, updatedAt)
      VALUES (?, ?, ?, ?, ?)`,
    [productId, tradeName, registrationNo, addedAt, now],
  );
};

/** Deletes the favourite of `productId`. */
export const removeFavourite = ({ userDb }, productId) =>
  userDb.execute('DELETE FROM favourites WHERE productId = ?', [productId]);
