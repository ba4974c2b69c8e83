import { getProductSummaries } from '../../../src/services/catalog/productSummary.js';
import { listRecentProducts, recordRecentView } from '../../../src/services/recents/recentViews.js';
import { createTestContext } from '../../support/testContext.js';

let context;
let productIds;

beforeEach(async () => {
  context = await createTestContext();
  const rows = await context.catalog.query('SELECT id FROM products LIMIT 1200');
  productIds = rows.map((row) => row.id);
});

const viewProducts = async (viewedIds) => {
  for (const productId of viewedIds) await recordRecentView(context, productId);
};

const listRecentIds = async () => (await listRecentProducts(context)).map(({ id }) => id);

test('the last ten products are listed, latest first', async () => {
  await viewProducts(productIds.slice(0, 12));
  expect(await listRecentIds()).toEqual(productIds.slice(2, 12).reverse());
});

test('a second view moves the product to the top', async () => {
  const [firstId, secondId] = productIds;
  await viewProducts([firstId, secondId, firstId]);
  expect(await listRecentIds()).toEqual([firstId, secondId]);
});

test('a view after the clock is set back is still the latest', async () => {
  const [firstId, secondId] = productIds;
  await recordRecentView(context, firstId);
  await recordRecentView({ ...context, clock: { now: () => new Date(0) } }, secondId);
  expect(await listRecentIds()).toEqual([secondId, firstId]);
});

test('a link to an unknown product displaces no recent product', async () => {
  await viewProducts([...productIds.slice(0, 10), 'unknown-product']);
  expect(await listRecentIds()).toHaveLength(10);
});

test('summaries keep the order of more ids than one statement binds, without unknown ones', async () => {
  const expectedIds = [...productIds].reverse();
  const summaries = await getProductSummaries(context.catalog, ['unknown-product', ...expectedIds]);
  expect(summaries.map(({ id }) => id)).toEqual(expectedIds);
});
