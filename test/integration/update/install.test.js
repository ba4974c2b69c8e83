import fs from 'node:fs';
import path from 'node:path';
import uniq from 'lodash-es/uniq.js';
import { publishCatalog } from '../../../catalog/publish/publishCatalog.js';
import { storeRelease } from '../../../server/releaseStore.js';
import { getProduct } from '../../../src/services/product/getProduct.js';
import { buildPayload, getBundledRelease, getNextVersion } from '../../support/catalogApi.js';
import { interceptStatements } from '../../support/sqliteFaults.js';
import { startTestServer } from '../../support/testServer.js';
import { launchApp, listCatalogFiles, searchCatalog } from '../../support/updateFixture.js';

/** The sixth cell of the product's first row in uses.csv. */
const FIRST_DOSE_CELL = /(?<=^Decis Forte,(?:[^,]*,){4})[^,]*/m;

let server;
let requests;

beforeEach(async () => {
  requests = [];
  server = await startTestServer({
    onRequest: ({ method, url, headers }) => requests.push({ method, url, headers }),
  });
});

afterEach(() => server.close());

test('a dose edited in a source table is published, served and installed', async () => {
  const app = await launchApp(server.baseUrl);
  const [{ id: productId }] = await searchCatalog(app, 'decis forte');
  const readDoses = async () =>
    (await getProduct(app.catalog, productId)).uses.map((use) => use.doseText);
  const sourcesDirectory = path.join(app.directory, 'sources');
  const usesPath = path.join(sourcesDirectory, 'uses.csv');
  fs.cpSync('catalog/sources', sourcesDirectory, { recursive: true });
  fs.writeFileSync(
    usesPath,
    fs.readFileSync(usesPath, 'utf8').replace(FIRST_DOSE_CELL, '111 mL/ha'),
  );

  await publishCatalog({ knex: server.knex, sourcesDirectory });
  expect(await readDoses()).not.toContain('111 mL/ha');
  await app.updater.checkNow();

  expect(await readDoses()).toContain('111 mL/ha');
});

describe('with a newer release on the server', () => {
  let payloadText;

  beforeAll(() => {
    payloadText = buildPayload((tables) => {
      tables.products = tables.products.filter((product) => !product.searchKey.includes('amistar'));
    });
  });

  beforeEach(() => storeRelease(server.knex, payloadText));

  test('the server receives the version and nothing that identifies the user', async () => {
    await (await launchApp(server.baseUrl)).updater.checkNow();

    const headers = {
      accept: 'application/json',
      'accept-encoding': expect.stringContaining('gzip'),
      'cache-control': 'no-cache',
      connection: 'keep-alive',
      host: new URL(server.baseUrl).host,
      'user-agent': expect.stringMatching(/^axios\/[\d.]+$/),
    };
    expect(requests).toEqual([
      { method: 'GET', url: `/catalog/version?current=${getBundledRelease().version}`, headers },
      { method: 'GET', url: `/catalog/${getNextVersion()}`, headers },
    ]);
  });

  test('the status goes from checking through downloading and applying to idle', async () => {
    const statuses = [];
    const app = await launchApp(server.baseUrl, {
      onStateChange: ({ status }) => statuses.push(status),
    });
    await app.updater.checkNow();
    expect(uniq(statuses)).toEqual(['checking', 'downloading', 'applying', 'idle']);
  });

  test('search answers from the old catalog until the switch', async () => {
    let resultsBeforeCommit;
    const app = await launchApp(server.baseUrl, {
      wrapSqlite: interceptStatements(async (statement) => {
        if (!statement.startsWith('catalog-b.db COMMIT')) return;
        resultsBeforeCommit = await searchCatalog(app, 'amistar');
      }),
    });

    await app.updater.checkNow();

    expect(resultsBeforeCommit[0].tradeName).toMatch(/^amistar$/i);
    expect(await searchCatalog(app, 'amistar')).toEqual([]);
  });

  test('the old catalog and the payload file are deleted', async () => {
    const app = await launchApp(server.baseUrl);
    await app.updater.checkNow();
    await app.close();
    expect(listCatalogFiles(app)).toEqual(['catalog-b.db']);
  });

  test('a damaged user database does not prevent the update', async () => {
    const app = await launchApp(server.baseUrl);
    fs.writeFileSync(path.join(app.directory, 'user.db'), 'x'.repeat(4096));
    expect(await app.updater.checkNow()).toBe('updated');
  });

  test('a catalog restored from the bundle is updated again without the 6 hour wait', async () => {
    const { updater, directory, close } = await launchApp(server.baseUrl);
    await updater.checkNow();
    await close();
    fs.truncateSync(path.join(directory, 'catalog-b.db'), 10_000);

    const relaunchedApp = await launchApp(server.baseUrl, { directory });

    expect(await relaunchedApp.updater.checkIfDue()).toBe('updated');
  });
});
