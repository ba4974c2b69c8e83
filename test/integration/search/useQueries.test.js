import { groupByCrop, groupByDose, selectCrop } from '../../../src/domain/product/uses.js';
import { getProduct } from '../../../src/services/product/getProduct.js';
import { searchProducts } from '../../../src/services/search/searchProducts.js';
import { createNodeContext } from '../../support/nodeContext.js';

const USES_SQL = `SELECT DISTINCT products.id AS productId, cropId, crops.name AS cropName, pestId, pestName
  FROM uses JOIN products USING (recordId) JOIN crops ON crops.id = cropId
  WHERE pestName IS NOT NULL`;

let context;

beforeAll(async () => {
  context = await createNodeContext();
});

afterAll(() => context.destroy());

/** Returns the uses of the first dose that Product Detail shows after a search for `text`. */
const findOpenedUses = async (text, productId) => {
  const results = await searchProducts(context.catalog, text, { limit: 100 });
  const result = results.find(({ id }) => id === productId);
  if (!result) return [];
  const { uses } = await getProduct(context.catalog, productId);
  return groupByDose(selectCrop(groupByCrop(uses), result).rows, result.pestId)[0];
};

test('searching the pest and crop of any real use opens its product on that dose', async () => {
  const mismatches = [];
  for (const use of await context.catalog.query(USES_SQL)) {
    const text = `${use.pestName} en ${use.cropName}`;
    const openedUses = await findOpenedUses(text, use.productId);
    // One sheet can give an organism two names, and two organisms one name.
    const isMatch = ({ cropId, pestId, pestName }) =>
      cropId === use.cropId && (pestId === use.pestId || pestName === use.pestName);
    if (!openedUses.some(isMatch)) mismatches.push(`${text}: ${use.productId}`);
  }
  expect(mismatches).toEqual([]);
});
