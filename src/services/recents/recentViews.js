import { getProductSummaries } from '../catalog/productSummary.js';

const MAX_RECENT_VIEWS = 10;

// A replaced row gets the highest rowid, so the order survives a change of the device clock.
const RECENT_IDS_SQL = `SELECT productId FROM recentViews
  ORDER BY rowid DESC LIMIT ${MAX_RECENT_VIEWS}`;

/** Records a view of `productId`, unless it is not in the catalog, and keeps the latest ten. */
export const recordRecentView = async ({ catalog, userDb, clock }, productId) => {
  const [product] = await getProductSummaries(catalog, [productId]);
  if (!product) return;
  const viewedAt = clock.now().toISOString();
  await userDb.transaction(async (transaction) => {
    await transaction.execute(
      'INSERT OR REPLACE INTO recentViews (productId, viewedAt, updatedAt) VALUES (?, ?, ?)',
      [productId, viewedAt, viewedAt],
    );
    await transaction.execute(`DELETE FROM recentViews WHERE productId NOT IN (${RECENT_IDS_SQL})`);
  });
};

/** Returns the summaries of the recently viewed products still in the catalog, latest first. */
export const listRecentProducts = async ({ catalog, userDb }) => {
  const rows = await userDb.query(RECENT_IDS_SQL);
  return getProductSummaries(
    catalog,
    rows.map((row) => row.productId),
  );
};
