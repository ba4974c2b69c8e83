import { findAlternatives } from '../../../src/services/product/findAlternatives.js';
import { getProduct } from '../../../src/services/product/getProduct.js';
import {
  countSameIngredientProducts,
  listSameIngredientProducts,
  listSameRegistrationSheets,
} from '../../../src/services/product/relatedProducts.js';
import { findProductId, findProductIdWhere } from '../../support/realProducts.js';
import { createTestContext } from '../../support/testContext.js';

const ALL_ROWS = { limit: 100_000, offset: 0 };
const ARMYWORM_IN_MAIZE = { cropId: 'maiz', pestId: 'spodoptera-frugiperda' };

let catalog;

beforeAll(async () => {
  ({ catalog } = await createTestContext());
});

const listNames = (products) => products.map(({ tradeName }) => tradeName);

describe('same registration', () => {
  const findNameWithoutSheet = () =>
    findProductIdWhere('registrationNo = ? AND NOT hasUseTable', 'RSCO-HEDE-0230-346-375-036');

  test('a name without a use table links to those that have one', async () => {
    expect(listNames(await listSameRegistrationSheets(catalog, findNameWithoutSheet()))).toEqual([
      'Faena Clásico',
      'Faena Fuerte con Transorb 360',
    ]);
  });

  test('a name does not inherit the doses of another name', async () => {
    expect((await getProduct(catalog, findNameWithoutSheet())).uses).toEqual([]);
  });
});

describe('same ingredients', () => {
  const listForFaena = (page) =>
    listSameIngredientProducts(catalog, findProductId('Faena Clásico'), page);

  test('mixtures that contain the ingredient are excluded', async () => {
    const products = await listForFaena(ALL_ROWS);
    expect(new Set(products.map(({ ingredientSummary }) => ingredientSummary))).toEqual(
      new Set(['Glifosato']),
    );
  });

  test('another product with a use table comes first', async () => {
    expect(listNames(await listForFaena({ limit: 1 }))).toEqual(['Faena Fuerte con Transorb 360']);
  });

  test('the count equals the length of the list', async () => {
    const count = await countSameIngredientProducts(catalog, findProductId('Faena Clásico'));
    expect(await listForFaena(ALL_ROWS)).toHaveLength(count);
  });

  test('a page is a slice of the whole list', async () => {
    const products = await listForFaena(ALL_ROWS);
    expect(await listForFaena({ limit: 40, offset: 80 })).toEqual(products.slice(80, 120));
  });

  test('an incomplete composition matches no product', async () => {
    const productId = findProductIdWhere('hasPartialComposition');
    expect(await countSameIngredientProducts(catalog, productId)).toBe(0);
  });
});

describe('alternatives', () => {
  const loadDecis = () => getProduct(catalog, findProductId('Decis Forte'));

  test('a pyrethroid against armyworm in maize excludes the other pyrethroid', async () => {
    const { alternatives, excludedCount } = await findAlternatives(
      catalog,
      await loadDecis(),
      ARMYWORM_IN_MAIZE,
    );
    expect(listNames(alternatives)).toEqual(['Clavis', 'Confirm 2F', 'Javelin WG']);
    expect(excludedCount).toBe(1);
  });

  test('a product with an unknown group has no alternative', async () => {
    const product = { ...(await loadDecis()), hasAllGroups: false };
    expect((await findAlternatives(catalog, product, ARMYWORM_IN_MAIZE)).alternatives).toEqual([]);
  });

  test('a product with an incomplete composition is never an alternative', async () => {
    const { tradeName, uses } = await getProduct(catalog, findProductId('Mospilan 20 PS'));
    const { alternatives } = await findAlternatives(catalog, await loadDecis(), uses[0]);
    expect(listNames(alternatives)).toContain('Rescate 20 PS');
    expect(listNames(alternatives)).not.toContain(tradeName);
  });
});
