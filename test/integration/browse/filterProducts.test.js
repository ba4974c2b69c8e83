import fc from 'fast-check';
import groupBy from 'lodash-es/groupBy.js';
import mapValues from 'lodash-es/mapValues.js';
import sortBy from 'lodash-es/sortBy.js';
import { MAIN_PRODUCT_TYPES } from '../../../src/domain/catalog/constants.js';
import { MAX_VALUES_PER_FIELD } from '../../../src/domain/search/productFilter.js';
import {
  countFilteredProducts,
  listFilteredProducts,
} from '../../../src/services/browse/filterProducts.js';
import { createTestContext } from '../../support/testContext.js';

const ALL_ROWS = { limit: 100_000 };

let catalog;
/** Every product in list order, with its `uses` and its `values` for each filter field. */
let products;

const readProducts = async () => {
  const readByRecord = async (tableName) => {
    const rows = groupBy(await catalog.query(`SELECT * FROM ${tableName}`), 'recordId');
    return (record) => rows[record.id] ?? [];
  };
  const [getNames, getTypes, getScopes, getIngredients, getGroups, getUses] = await Promise.all(
    ['products', 'recordTypes', 'recordScopes', 'recordIngredients', 'recordGroups', 'uses'].map(
      readByRecord,
    ),
  );
  const unsortedProducts = (await catalog.query('SELECT * FROM records')).flatMap((record) => {
    const uses = getUses(record);
    const values = {
      types: getTypes(record).map((row) => row.type),
      scopes: getScopes(record).map((row) => row.scope),
      ingredientIds: getIngredients(record).map((row) => row.ingredientId),
      groups: getGroups(record).map((row) => row.rotationKey ?? `${row.scheme} ${row.code}`),
      companyIds: [record.companyId, record.holderId],
      toxCategories: [record.toxCategory],
      formulationIds: [record.formulationId],
      cropIds: uses.map((use) => use.cropId),
      pestIds: uses.map((use) => use.pestId),
    };
    return getNames(record).map((name) => ({ ...name, record, uses, values }));
  });
  return sortBy(unsortedProducts, [({ record }) => -record.hasUseTable, 'sortOrder']);
};

const matchesFilter = ({ uses, values }, { cropIds = [], pestIds = [], ...otherFields }) => {
  const isAllowed = (selected, value) => selected.length === 0 || selected.includes(value);
  const matchesUse =
    cropIds.length + pestIds.length === 0 ||
    uses.some((use) => isAllowed(cropIds, use.cropId) && isAllowed(pestIds, use.pestId));
  const matchesField = ([field, selected]) =>
    selected.length === 0 || values[field].some((value) => selected.includes(value));
  return matchesUse && Object.entries(otherFields).every(matchesField);
};

/** Draws each field's values from a few products, so that most filters have matches. */
const createFilterArbitrary = () => {
  const pickProduct = (pool) => fc.noBias(fc.nat(pool.length - 1)).map((index) => pool[index]);
  const sourceProduct = fc.oneof(
    pickProduct(products),
    pickProduct(products.filter(({ uses }) => uses.length > 0)),
  );
  const fields = fc.subarray(Object.keys(products[0].values), { minLength: 1, maxLength: 5 });
  return fc
    .tuple(fc.array(sourceProduct, { minLength: 1, maxLength: 3 }), fields, fc.gen())
    .map(([sources, selectedFields, generate]) => {
      const pickValue = (values) => values[generate(fc.nat) % values.length];
      const pickValues = (field) =>
        sources.map(({ values }) => pickValue(values[field])).filter(Boolean);
      return Object.fromEntries(selectedFields.map((field) => [field, pickValues(field)]));
    });
};

beforeAll(async () => {
  ({ catalog } = await createTestContext());
  products = await readProducts();
});

test('a random filter lists and counts the same products as a plain JavaScript filter', async () => {
  await fc.assert(
    fc.asyncProperty(createFilterArbitrary(), async (filter) => {
      const expectedIds = products
        .filter((product) => matchesFilter(product, filter))
        .map(({ id }) => id);
      const listedProducts = await listFilteredProducts(catalog, filter, ALL_ROWS);
      expect(listedProducts.map(({ id }) => id)).toEqual(expectedIds);
      expect(await countFilteredProducts(catalog, filter)).toBe(expectedIds.length);
    }),
    { seed: 4, numRuns: 150, examples: [[{}]] },
  );
});

test('a page of a random filter is that slice of the whole list', async () => {
  const pages = fc.record({ limit: fc.integer({ min: 1, max: 40 }), offset: fc.nat(120) });
  await fc.assert(
    fc.asyncProperty(createFilterArbitrary(), pages, async (filter, page) => {
      const expectedIds = products
        .filter((product) => matchesFilter(product, filter))
        .slice(page.offset, page.offset + page.limit)
        .map(({ id }) => id);
      const listedProducts = await listFilteredProducts(catalog, filter, page);
      expect(listedProducts.map(({ id }) => id)).toEqual(expectedIds);
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('a crop and a pest of different use rows do not match', async () => {
  const listNames = async (filter) =>
    (await listFilteredProducts(catalog, filter, ALL_ROWS)).map(({ tradeName }) => tradeName);
  const cropIds = ['cebolla'];
  const pestIds = ['spodoptera-frugiperda'];
  expect(await listNames({ cropIds })).toContain('Decis Forte');
  expect(await listNames({ pestIds })).toContain('Decis Forte');
  expect(await listNames({ cropIds, pestIds })).not.toContain('Decis Forte');
});

test('each product carries the crop and pest of one of its own matching uses', async () => {
  const filter = {
    cropIds: ['maiz', 'jitomate'],
    pestIds: ['spodoptera-frugiperda', 'bemisia-tabaci'],
  };
  const listedProducts = await listFilteredProducts(catalog, filter, ALL_ROWS);
  expect(listedProducts.length).toBeGreaterThan(1);
  for (const { id, cropId, pestId } of listedProducts) {
    const { uses } = products.find((product) => product.id === id);
    expect(uses).toContainEqual(expect.objectContaining({ cropId, pestId }));
    expect(matchesFilter({ uses: [{ cropId, pestId }] }, filter)).toBe(true);
  }
});

test('a later page continues the list', async () => {
  const filter = { ingredientIds: ['glifosato'] };
  const allProducts = await listFilteredProducts(catalog, filter, ALL_ROWS);
  const secondPage = await listFilteredProducts(catalog, filter, { limit: 40, offset: 40 });
  expect(secondPage).toHaveLength(40);
  expect(secondPage).toEqual(allProducts.slice(40, 80));
});

test('a filter with every field at its limit stays within the SQL variable limit', async () => {
  const filter = mapValues(products[0].values, () => Array(MAX_VALUES_PER_FIELD).fill('unknown'));
  expect(await listFilteredProducts(catalog, filter, ALL_ROWS)).toEqual([]);
});

test.each(MAIN_PRODUCT_TYPES)('the type %s has products', async (type) => {
  expect(await countFilteredProducts(catalog, { types: [type] })).toBeGreaterThan(0);
});

test.each([
  { types: ['herbicide'], toxCategories: ['blue', 'red'] },
  { ingredientIds: ['glifosato', 'mancozeb'] },
])('the pages of %j, each read after the previous one, form the whole list', async (filter) => {
  const expectedRows = await listFilteredProducts(catalog, filter, ALL_ROWS);
  const rows = [];
  for (let offset = 0; offset <= expectedRows.length; offset += 100) {
    const page = { limit: 100, offset, previousRow: rows.at(-1) };
    rows.push(...(await listFilteredProducts(catalog, filter, page)));
  }
  expect(expectedRows.length).toBeGreaterThan(600);
  expect(rows).toEqual(expectedRows);
});
