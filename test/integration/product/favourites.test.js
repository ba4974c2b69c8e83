import {
  addFavourite,
  getFavourite,
  listFavourites,
  removeFavourite,
} from '../../../src/services/favourites/favourites.js';
import { findProductId } from '../../support/realProducts.js';
import { createTestContext } from '../../support/testContext.js';

const FIRST_TIME = '2027-01-01T12:00:00.000Z';
const LATER_TIME = '2027-02-01T12:00:00.000Z';

let context;
let currentTime;
let favourite;

beforeEach(async () => {
  currentTime = FIRST_TIME;
  context = await createTestContext({ clock: { now: () => new Date(currentTime) } });
  favourite = { productId: findProductId('Clavis'), tradeName: 'Clavis', registrationNo: null };
  await addFavourite(context, favourite);
  currentTime = LATER_TIME;
});

test('a favourite is listed with its catalog summary', async () => {
  expect(await listFavourites(context)).toMatchObject([
    { ...favourite, addedAt: FIRST_TIME, product: { tradeName: 'Clavis', toxCategory: 'yellow' } },
  ]);
});

test('adding a favourite twice keeps one row with the first date', async () => {
  await addFavourite(context, favourite);
  expect(await listFavourites(context)).toMatchObject([{ addedAt: FIRST_TIME }]);
});

test('a removed favourite is not listed', async () => {
  await removeFavourite(context, favourite.productId);
  expect(await listFavourites(context)).toEqual([]);
});

test('undoing a removal keeps the date added', async () => {
  const [listedFavourite] = await listFavourites(context);
  await removeFavourite(context, favourite.productId);
  await addFavourite(context, listedFavourite);
  expect(await getFavourite(context, favourite.productId)).toMatchObject({
    addedAt: FIRST_TIME,
    updatedAt: LATER_TIME,
  });
});

test('a withdrawn favourite keeps its name', async () => {
  await context.catalog.read((database) =>
    database.execute('DELETE FROM products WHERE id = ?', [favourite.productId]),
  );
  expect(await listFavourites(context)).toMatchObject([{ tradeName: 'Clavis', product: null }]);
});
