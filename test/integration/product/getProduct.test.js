import { groupByCrop, groupByDose } from '../../../src/domain/product/uses.js';
import { getProduct } from '../../../src/services/product/getProduct.js';
import { listResidueLimits } from '../../../src/services/product/listResidueLimits.js';
import { searchCropIds } from '../../../src/services/product/searchCropIds.js';
import { findProductId } from '../../support/realProducts.js';
import { createTestContext } from '../../support/testContext.js';

let catalog;

beforeAll(async () => {
  ({ catalog } = await createTestContext());
});

const loadProduct = (tradeName) => getProduct(catalog, findProductId(tradeName));

test('a sheet gives the band, composition, formulation and date', async () => {
  expect(await loadProduct('Decis Forte')).toMatchObject({
    id: findProductId('Decis Forte'),
    registrationNo: 'RSCO-INAC-0119-390-009-011',
    types: ['insecticide'],
    toxCategory: 'yellow',
    formulationName: 'Concentrado emulsionable',
    revisedAt: '2024-08-22',
    hasUseTable: true,
    ingredients: [
      { name: 'Deltametrina', concentration: '100', groups: [{ scheme: 'IRAC', code: '3A' }] },
    ],
  });
});

test('a use has its crop and pest names', async () => {
  expect((await loadProduct('Clavis')).uses).toContainEqual(
    expect.objectContaining({
      cropName: 'Maíz',
      pestName: 'Gusano cogollero',
      pestScientificName: 'Spodoptera frugiperda',
      doseText: '0.35 – 0.4 L/ha',
      preHarvestDays: '28',
    }),
  );
});

test('a group shared by two ingredients is listed once', async () => {
  expect((await loadProduct('Defensa')).groups).toEqual([
    { scheme: 'HRAC', code: '4', rotationKey: 'HRAC 4' },
  ]);
});

test('a mixture has the residue limits of each ingredient', async () => {
  const { id } = await loadProduct('Consist Max');
  const residueLimits = await listResidueLimits(catalog, id);
  expect(new Set(residueLimits.map(({ ingredientId }) => ingredientId))).toEqual(
    new Set(['tebuconazol', 'trifloxistrobina']),
  );
});

test('an unknown id gives null', async () => {
  expect(await getProduct(catalog, 'fictitious-product')).toBeNull();
});

test('the rows of Harness on maize fold into one dose per soil texture', async () => {
  const maize = groupByCrop((await loadProduct('Harness')).uses).find(({ id }) => id === 'maiz');
  expect(groupByDose(maize.rows).map(([use]) => use.doseText)).toEqual([
    '1.5 L/ha',
    '2.0 L/ha',
    '2.5 L/ha',
  ]);
});

test('every use row of every sheet reaches a dose group', async () => {
  const sheets = await catalog.query(
    'SELECT products.id AS id, count(*) AS useCount FROM products JOIN uses USING (recordId) GROUP BY 1',
  );
  expect(sheets.length).toBeGreaterThan(70);
  for (const { id, useCount } of sheets) {
    const crops = groupByCrop((await getProduct(catalog, id)).uses);
    expect(crops.flatMap(({ rows }) => groupByDose(rows).flat())).toHaveLength(useCount);
  }
});

test.each([
  ['tomatillo', ['tomate-de-cascara']],
  ['%%', []],
])('the crop query %j gives %j', async (text, expectedIds) => {
  expect(await searchCropIds(catalog, text)).toEqual(expectedIds);
});

test('a crop query ranks the exact name before a substring match', async () => {
  expect(await searchCropIds(catalog, 'PIÑA')).toEqual(['pina', 'espinaca']);
});
