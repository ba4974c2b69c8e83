import fs from 'node:fs';
import { editPayload } from '../../../dev/editPayload.js';
import { loadCatalog } from '../../../src/services/catalog/loadCatalog.js';
import {
  INDEX_BATCH_SIZE,
  indexNextBatch,
} from '../../../src/services/systemSearch/indexCatalog.js';
import { REAL_PAYLOAD_PATH } from '../../support/paths.js';
import { createTestContext } from '../../support/testContext.js';

let indexedUrls;
let systemSearch;
let context;

const indexRemainingBatches = async () => {
  let hasMore = true;
  while (hasMore) hasMore = await indexNextBatch(context);
};

const relaunchApp = async () => {
  await context.close();
  context = await createTestContext({ systemSearch, directory: context.directory });
};

const listProductUrls = async (condition = '1') => {
  const rows = await context.catalog.query(
    `SELECT products.id AS id FROM products JOIN records ON records.id = recordId WHERE ${condition}`,
  );
  return rows.map(({ id }) => `fitoteca://product/${id}`).sort();
};

const expectEachProductOnce = async () =>
  expect([...indexedUrls].sort()).toEqual(await listProductUrls());

/** Installs the next catalog version without the product at `withdrawnUrl`. */
const withdrawProduct = (withdrawnUrl) => {
  const payloadText = editPayload(
    fs.readFileSync(REAL_PAYLOAD_PATH, 'utf8'),
    context.catalog.getVersion() + 1,
    (tables) => {
      tables.products = tables.products.filter(({ id }) => !withdrawnUrl.endsWith(`/${id}`));
    },
  );
  return context.catalog.replace((database) => loadCatalog(database, JSON.parse(payloadText)));
};

const indexFirstBatch = async () => {
  while (indexedUrls.length === 0) await indexNextBatch(context);
};

beforeEach(async () => {
  indexedUrls = [];
  systemSearch = {
    isIndexAvailable: jest.fn(async () => true),
    indexItems: jest.fn(async (items) => indexedUrls.push(...items.map(({ url }) => url))),
    clearIndex: jest.fn(async () => indexedUrls.splice(0)),
  };
  context = await createTestContext({ systemSearch });
});

test('indexes each product once, and nothing else', async () => {
  await indexRemainingBatches();
  await expectEachProductOnce();
});

test('sends at most one batch per call', async () => {
  await indexFirstBatch();
  expect(indexedUrls.length).toBeLessThanOrEqual(INDEX_BATCH_SIZE);
});

test('indexes the products with a use table first', async () => {
  await indexRemainingBatches();
  const expectedUrls = await listProductUrls('hasUseTable = 1');
  expect(indexedUrls.slice(0, expectedUrls.length).sort()).toEqual(expectedUrls);
});

test('does no work at a later launch with the same catalog version', async () => {
  await indexRemainingBatches();
  await relaunchApp();
  expect(await indexNextBatch(context)).toBe(false);
});

test('resumes after the app is closed', async () => {
  await indexFirstBatch();
  await relaunchApp();
  await indexRemainingBatches();
  await expectEachProductOnce();
  expect(systemSearch.clearIndex).toHaveBeenCalledTimes(1);
});

test('repeats a batch that the system refused', async () => {
  systemSearch.indexItems.mockRejectedValueOnce(new Error('index unavailable'));
  await expect(indexRemainingBatches()).rejects.toThrow('index unavailable');
  await indexRemainingBatches();
  await expectEachProductOnce();
});

test('two concurrent runs send no batch twice', async () => {
  await Promise.all([indexRemainingBatches(), indexRemainingBatches()]);
  await expectEachProductOnce();
});

test.each([
  ['after', indexRemainingBatches],
  ['during', indexFirstBatch],
])('drops a product that is withdrawn %s indexing', async (_timing, indexBeforeUpdate) => {
  await indexBeforeUpdate();
  const [withdrawnUrl] = indexedUrls;
  await withdrawProduct(withdrawnUrl);
  await indexRemainingBatches();
  expect(indexedUrls).not.toContain(withdrawnUrl);
  await expectEachProductOnce();
});

test('waits until a system upgrade provides an index', async () => {
  systemSearch.isIndexAvailable.mockResolvedValueOnce(false);
  await indexRemainingBatches();
  expect(indexedUrls).toEqual([]);
  await indexRemainingBatches();
  await expectEachProductOnce();
});
