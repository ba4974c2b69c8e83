import fc from 'fast-check';
import difference from 'lodash-es/difference.js';
import sortBy from 'lodash-es/sortBy.js';
import uniq from 'lodash-es/uniq.js';
import { MATCH_RANKS } from '../../../src/domain/search/searchQuery.js';
import { toSearchKey, toSearchWords } from '../../../src/domain/text.js';
import { getSignalWord } from '../../../src/domain/toxicity.js';
import { listFilteredProducts } from '../../../src/services/browse/filterProducts.js';
import { searchEntities } from '../../../src/services/search/searchEntities.js';
import { searchProducts } from '../../../src/services/search/searchProducts.js';
import { createTestContext } from '../../support/testContext.js';

const ALL_ROWS = { limit: 100_000 };
const ARMYWORM_ID = 'spodoptera-frugiperda';

let catalog;

beforeAll(async () => {
  ({ catalog } = await createTestContext());
});

const findProducts = (text) => searchProducts(catalog, text, ALL_ROWS);
const getIds = (products) => products.map((product) => product.id);
const getDistinctValues = (products, key) => uniq(products.map((product) => product[key]));

test('name matches equal a plain ranking of every trade name', async () => {
  const products = await catalog.query(
    'SELECT products.*, hasUseTable FROM products JOIN records ON records.id = recordId',
  );
  const rankNames = (text) => {
    const key = toSearchKey(text);
    const words = toSearchWords(text);
    const getRank = ({ searchKey, searchWords }) =>
      [searchKey === key, searchKey.startsWith(key), searchWords.includes(words), true].indexOf(
        true,
      );
    return sortBy(
      products.filter(({ searchKey }) => searchKey.includes(key)),
      [getRank, ({ hasUseTable }) => -hasUseTable, 'sortOrder'],
    );
  };
  const nameParts = fc
    .tuple(fc.noBias(fc.nat(products.length - 1)), fc.nat(6), fc.integer({ min: 2, max: 20 }))
    .map(([index, start, length]) => products[index].tradeName.slice(start, start + length))
    .filter((text) => toSearchKey(text).length >= 2);

  await fc.assert(
    fc.asyncProperty(nameParts, async (text) => {
      const matches = await findProducts(text);
      const nameMatches = matches.filter(({ matchRank }) => matchRank < MATCH_RANKS.otherFields);
      expect(getIds(nameMatches)).toEqual(getIds(rankNames(text)));
    }),
    { seed: 3 },
  );
});

test.each(['zo', 'forte', 'fungicida bayer', 'rsco-nema'])(
  'the pages of %s form its whole list',
  async (text) => {
    const expectedProducts = await findProducts(text);
    const pagedProducts = [];
    for (let offset = 0; offset < expectedProducts.length; offset += 20) {
      pagedProducts.push(...(await searchProducts(catalog, text, { limit: 20, offset })));
    }
    expect(expectedProducts.length).toBeGreaterThan(20);
    expect(getIds(pagedProducts)).toEqual(getIds(expectedProducts));
  },
);

test('a page of any search is that slice of its whole list', async () => {
  const uses = await catalog.query(`SELECT pestName || ' ' || crops.name AS text
    FROM uses JOIN crops ON crops.id = cropId WHERE pestName IS NOT NULL`);
  const texts = fc
    .tuple(fc.noBias(fc.nat(uses.length - 1)), fc.integer({ min: 3, max: 25 }))
    .map(([index, length]) => uses[index].text.slice(0, length));
  const pages = fc.record({ limit: fc.integer({ min: 1, max: 10 }), offset: fc.nat(10) });

  await fc.assert(
    fc.asyncProperty(texts, pages, async (text, page) => {
      const expectedProducts = (await findProducts(text)).slice(
        page.offset,
        page.offset + page.limit,
      );
      expect(await searchProducts(catalog, text, page)).toEqual(expectedProducts);
    }),
    { seed: 8, numRuns: 40, examples: [['argem', { limit: 7, offset: 0 }]] },
  );
});

describe('registration numbers', () => {
  test('the end of a number finds every product whose number contains it', async () => {
    const products = await catalog.query(`SELECT products.id, registrationKey
      FROM products JOIN records ON records.id = recordId WHERE registrationKey GLOB 'rsco*'`);
    const numberParts = fc
      .tuple(fc.noBias(fc.nat(products.length - 1)), fc.integer({ min: 4, max: 14 }))
      .map(([index, start]) => products[index].registrationKey.slice(start))
      .filter((key) => /.\d{3}/.test(key));

    await fc.assert(
      fc.asyncProperty(numberParts, async (key) => {
        const expectedProducts = products.filter(({ registrationKey }) =>
          registrationKey.includes(key),
        );
        expect(difference(getIds(expectedProducts), getIds(await findProducts(key)))).toEqual([]);
      }),
      { seed: 5, numRuns: 40 },
    );
  });

  test('a page of a number prefix equals a plain ranking of every number', async () => {
    const products = await catalog.query(`SELECT products.id, registrationKey
      FROM products JOIN records ON records.id = recordId WHERE registrationKey GLOB 'rsco*'
      ORDER BY hasUseTable DESC, sortOrder`);
    const prefixes = fc
      .tuple(fc.noBias(fc.nat(products.length - 1)), fc.integer({ min: 4, max: 24 }))
      .map(([index, length]) => products[index].registrationKey.slice(0, length));

    await fc.assert(
      fc.asyncProperty(prefixes, fc.constantFrom(0, 7, 700), async (prefix, offset) => {
        const expectedProducts = sortBy(
          products.filter(({ registrationKey }) => registrationKey.startsWith(prefix)),
          ({ registrationKey }) => registrationKey !== prefix,
        ).slice(offset, offset + 7);
        const page = await searchProducts(catalog, prefix, { limit: 7, offset });
        expect(getIds(page)).toEqual(getIds(expectedProducts));
      }),
      {
        seed: 6,
        numRuns: 60,
        examples: [
          ['rsco', 0],
          ['rscoinac', 700],
        ],
      },
    );
  });

  test.each(['RSCO-FUMI-0401', 'fumi 0401'])('every result for %s says Danger', async (text) => {
    const categories = getDistinctValues(await findProducts(text), 'toxCategory');
    expect(uniq(categories.map(getSignalWord))).toEqual(['danger']);
  });

  test.each([
    'Reg. RSCO-INAC-0119-390-009-011',
    'Decis Forte (RSCO-INAC-0119-390-009-011)',
    'RSC0-INAC-0119-390-009-011',
  ])('%s gives the products of that number', async (text) => {
    const numbers = getDistinctValues(await findProducts(text), 'registrationNo');
    expect(numbers).toEqual(['RSCO-INAC-0119-390-009-011']);
  });

  test('a whole number gives its trade names, those with a use table first', async () => {
    const products = await findProducts('rsco-inac-0119-390-009-011');
    expect(products[0].tradeName).toBe('Decis Forte');
    expect(getDistinctValues(products, 'registrationNo')).toEqual(['RSCO-INAC-0119-390-009-011']);
  });
});

describe('several words', () => {
  test.each([
    ['cogollero maiz', { cropIds: ['maiz'], pestIds: [ARMYWORM_ID] }],
    ['gusano cogollero en maíz', { cropIds: ['maiz'], pestIds: [ARMYWORM_ID] }],
    ['maíz spodoptera frugiperda', { cropIds: ['maiz'], pestIds: [ARMYWORM_ID] }],
    ['malezas en aguacate', { cropIds: ['aguacate'], types: ['herbicide'] }],
    ['cómo controlar cogollero en maíz', { cropIds: ['maiz'], pestIds: [ARMYWORM_ID] }],
    ['fungicidas para papa', { cropIds: ['papa'], types: ['fungicide'] }],
  ])('%s gives the products of the filter %j', async (text, filter) => {
    const expectedProducts = await listFilteredProducts(catalog, filter, ALL_ROWS);
    expect(expectedProducts.length).toBeGreaterThan(0);
    expect(getIds(await findProducts(text))).toEqual(getIds(expectedProducts));
  });

  test('a product found by its use carries that crop and pest', async () => {
    const products = await findProducts('cogollero maiz');
    expect(getDistinctValues(products, 'cropId')).toEqual(['maiz']);
    expect(getDistinctValues(products, 'pestId')).toEqual([ARMYWORM_ID]);
  });

  test('a crop whose name also starts a word of a company is carried too', async () => {
    expect((await findProducts('olivo'))[0]).toMatchObject({ hasUseTable: 1, cropId: 'olivo' });
  });

  test('a crop and a pest of different use rows do not match', async () => {
    expect(await findProducts('decis forte cogollero')).toHaveLength(1);
    expect(await findProducts('decis forte cebolla')).toHaveLength(1);
    expect(await findProducts('decis forte cogollero cebolla')).toEqual([]);
  });

  test('the words of a crop name are not split between a crop and a pest', async () => {
    const [bellPepper] = await searchEntities(catalog, { kind: 'crop', text: 'chile bell' });
    const products = await findProducts('insecticida chile bell');
    expect(getDistinctValues(products, 'cropId')).toEqual([bellPepper.id]);
  });

  test('the plural of a crop does not select a crop with the same stem', async () => {
    expect(getDistinctValues(await findProducts('chiles'), 'cropId')).not.toContain('chilacayote');
  });

  test('a crop does not match through the name of a pest on another crop', async () => {
    const products = await findProducts('trips en cebolla');
    expect(getDistinctValues(products, 'cropId')).toEqual(['cebolla']);
  });

  test('a pest whose name contains a crop is found by its whole name', async () => {
    const products = await findProducts('roya naranja');
    expect(getDistinctValues(products, 'pestName')).toContain('Roya naranja');
  });

  test('a strength does not match a longer number', async () => {
    expect(await findProducts('endectoplex 3.15%')).toHaveLength(1);
    expect(await findProducts('endectoplex 1%')).toEqual([]);
  });

  test('the words of a name need not be adjacent', async () => {
    expect(await findProducts('faena 360')).toMatchObject([
      { tradeName: 'Faena Fuerte con Transorb 360' },
    ]);
  });

  test('an ingredient does not select the crop that is named after it', async () => {
    const products = await findProducts('glifosato monsanto');
    expect(products[0].hasUseTable).toBe(1);
    expect(getDistinctValues(products, 'cropId')).toEqual([null]);
  });
});
