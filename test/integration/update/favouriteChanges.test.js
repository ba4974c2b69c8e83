import path from 'node:path';
import noop from 'lodash-es/noop.js';
import { writeCatalogDatabase } from '../../../catalog/writeSnapshot.js';
import {
  dismissFavouriteChanges,
  getFavouriteChanges,
} from '../../../src/services/update/favouriteChanges.js';
import { installCatalog } from '../../../src/services/update/installCatalog.js';
import { buildSmallCatalog, editFirstRow } from '../../support/smallCatalog.js';
import { corruptTable } from '../../support/sqliteFaults.js';
import { createTestContext } from '../../support/testContext.js';
import { buildFavourite, insertUserData } from '../../support/userData.js';

let context;

const installEdit = (editTables) =>
  installCatalog(context, buildSmallCatalog(context.catalog.getVersion() + 1, editTables), noop);

const listChanges = () => getFavouriteChanges(context).flatMap((item) => item.changes);

const withdrawFavourite = ({ products }) => products.shift();
const lowerDose = editFirstRow('uses', { doseMax: '1.5' });
const addResidueLimit = ({ residueLimits }) =>
  residueLimits.push({
    ingredientId: 'ingredient',
    cropId: 'crop',
    authority: 'Ficticia',
    commodity: 'Ficticio',
    mgPerKg: '0.5',
    citation: 'Ficticia',
    asOf: '2027',
  });

beforeEach(async () => {
  context = await createTestContext();
  await installEdit();
  await insertUserData(context.userDb, { favourites: [buildFavourite()] });
});

test.each([
  ['a withdrawal', 'withdrawn', withdrawFavourite],
  ['a lower dose', 'uses', lowerDose],
  ['a removed use', 'uses', ({ uses }) => uses.pop()],
  ['a new pre-harvest interval', 'uses', editFirstRow('uses', { preHarvestDays: '14' })],
  ['a new re-entry interval', 'uses', editFirstRow('records', { reentryHours: '48' })],
  ['another toxic category', 'safety', editFirstRow('records', { toxCategory: 'red' })],
  ['a prohibition', 'safety', editFirstRow('ingredients', { prohibitedSince: '2027-02-01' })],
  ['a concentration', 'composition', editFirstRow('recordIngredients', { concentration: '25' })],
  ['a new residue limit', 'residues', addResidueLimit],
  ['a corrected name', 'registration', editFirstRow('products', { tradeName: 'Ficticio Uno' })],
])('%s is reported as %s', async (_description, change, editTables) => {
  await installEdit(editTables);
  expect(listChanges()).toEqual([change]);
});

test.each([
  [
    'a renumbered record',
    ({ records, products, recordIngredients, uses }) => {
      records[0].id = 77;
      for (const row of [...products, ...recordIngredients, ...uses]) row.recordId = 77;
    },
  ],
  ['a reordered use', editFirstRow('uses', { position: 9 })],
  ['a new listing date', editFirstRow('records', { listedOn: '2027-02-01' })],
  ['the withdrawal of another product', ({ products }) => products.pop()],
])('%s is not reported', async (_description, editTables) => {
  await installEdit(editTables);
  expect(listChanges()).toEqual([]);
});

test('an unread report survives another update and a relaunch', async () => {
  await installEdit(lowerDose);
  await installEdit(lowerDose);
  await context.close();
  context = await createTestContext({ directory: context.directory });
  expect(listChanges()).toEqual(['uses']);
});

test('a favourite that returns to the catalog is no longer reported as withdrawn', async () => {
  await installEdit(withdrawFavourite);
  await installEdit();
  expect(listChanges()).toEqual(['reinstated']);
});

test('a dismissed withdrawal is not reported by the next update', async () => {
  await installEdit(withdrawFavourite);
  await dismissFavouriteChanges(context);
  await installEdit(withdrawFavourite);
  expect(listChanges()).toEqual([]);
});

describe('an app upgrade whose bundled catalog lowers a dose', () => {
  const BUNDLED_VERSION = 100;

  const launchUpgradedApp = async () => {
    const { directory } = context;
    const bundledCatalogPath = path.join(directory, 'bundle.db');
    await writeCatalogDatabase(bundledCatalogPath, buildSmallCatalog(BUNDLED_VERSION, lowerDose));
    context = await createTestContext({ directory, bundledCatalogPath });
  };

  beforeEach(() => context.close());

  test('reports it', async () => {
    await launchUpgradedApp();
    expect(listChanges()).toEqual(['uses']);
  });

  test('opens although the stored catalog is damaged', async () => {
    corruptTable(path.join(context.directory, 'catalog-b.db'), 'uses');
    await launchUpgradedApp();
    expect(context.catalog.getVersion()).toBe(BUNDLED_VERSION);
  });
});
