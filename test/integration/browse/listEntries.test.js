import { createEntityFilter } from '../../../src/domain/search/productFilter.js';
import { createTranslator } from '../../../src/i18n/translator.js';
import { countFilteredProducts } from '../../../src/services/browse/filterProducts.js';
import { listEntries } from '../../../src/services/browse/listEntries.js';
import { createTestContext } from '../../support/testContext.js';

let catalog;

beforeAll(async () => {
  ({ catalog } = await createTestContext());
});

const listInSpanish = (kind, text) =>
  listEntries(catalog, { kind, text, translator: createTranslator('es') });

const listIds = async (kind, text) => (await listInSpanish(kind, text)).map(({ id }) => id);

test.each(['crop', 'pest', 'ingredient', 'company', 'type', 'formulation'])(
  'the count of every %s equals that of the list that it opens',
  async (kind) => {
    const entries = await listInSpanish(kind);
    const listCounts = await Promise.all(
      entries.map(({ id }) => countFilteredProducts(catalog, createEntityFilter({ kind, id }))),
    );
    expect(entries.length).toBeGreaterThan(0);
    expect(entries.map((entry) => entry.productCount)).toEqual(listCounts);
  },
);

test('crops are in Spanish alphabetical order', async () => {
  const names = (await listInSpanish('crop')).map((crop) => crop.name);
  expect(names).toEqual([...names].sort(new Intl.Collator('es').compare));
});

test('in English, crops are ordered by their English names', async () => {
  const crops = await listEntries(catalog, { kind: 'crop', translator: createTranslator('en') });
  const sampleCrops = crops.filter(({ id }) => ['ajo', 'manzano'].includes(id));
  expect(sampleCrops.map((crop) => crop.nameEn)).toEqual(['Apple', 'Garlic']);
});

test('resistance groups are ordered by number, not as text', async () => {
  const groupIds = await listIds('group');
  expect(groupIds.filter((id) => ['FRAC 11', 'FRAC 3'].includes(id))).toEqual([
    'FRAC 3',
    'FRAC 11',
  ]);
});

test.each([
  ['formulation', 'wp', 'WP'],
  ['formulation', 'EC', 'EC'],
  ['formulation', 'polvo humectable', 'WP'],
  ['group', 'irac 28', 'IRAC 28'],
  ['group', 'glifosato', 'HRAC 9'],
  ['type', 'fúngi', 'fungicide'],
])('the first %s for %s is %s', async (kind, text, expectedId) => {
  expect((await listIds(kind, text))[0]).toBe(expectedId);
});
