import { getProductSummaries } from '../catalog/productSummary.js';

const MAX_RECENT_VIEWS = 10;

const RECENT_IDS_SQL = `SELECT productId FROM recentViews
  ORDER BY viewedAt DESC, rowid DESC LIMIT ${MAX_RECENT_VIEWS}`;

// `viewedAt` never decreases and a replaced row gets the highest rowid, so a new view is the
// latest even after the device clock is set back.
const INSERT_VIEW_SQL = `INSERT OR REPLACE INTO recentViews (productId, viewedAt, updatedAt)
  SELECT ?, max(?, coalesce(max(viewedAt), '')), ? FROM recentViews`;

/** Records a view of `productId`, unless it is not in the catalog, and keeps the latest ten. */
export const recordRecentView = async ({ catalog, userDb, clock }, productId) => {
  const [product] = await getProductSummaries(catalog, [productId]);
  if (!product) return;
  const viewedAt = clock.now().toISOString();
  await userDb.transaction(async (transaction) => {
    await transaction.execute(INSERT_VIEW_SQL, [productId, viewedAt, viewedAt]);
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
