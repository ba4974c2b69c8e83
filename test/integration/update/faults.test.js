import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { VERSION_TIMEOUT_MS } from '../../../src/api/catalogSource.js';
import { MAX_PAYLOAD_BYTES } from '../../../src/domain/catalog/payload.js';
import { getCatalogMeta } from '../../../src/services/catalog/catalogMeta.js';
import {
  buildPayload,
  createCatalogApi,
  getBundledRelease,
  getNextVersion,
  sendGzip,
  sendRelease,
  startGzipResponse,
} from '../../support/catalogApi.js';
import { interceptStatements } from '../../support/sqliteFaults.js';
import { createTestContext } from '../../support/testContext.js';
import { startLoopbackServer } from '../../support/testServer.js';
import {
  launchApp,
  listCatalogFiles,
  searchCatalog,
  serveCatalogApi,
} from '../../support/updateFixture.js';
import {
  buildFavourite,
  dumpUserData,
  insertUserData,
  SAMPLE_USER_DATA,
} from '../../support/userData.js';

let oldSearchResults;
let userData;
/** Withdraws the first of `oldSearchResults`, which is a favourite. */
let payloadText;

beforeAll(async () => {
  oldSearchResults = await searchCatalog(await createTestContext(), 'amistar');
  const productId = oldSearchResults[0].id;
  userData = { ...SAMPLE_USER_DATA, favourites: [buildFavourite({ productId })] };
  payloadText = buildPayload((tables) => {
    tables.products = tables.products.filter((product) => product.id !== productId);
  });
});

afterEach(() => jest.useRealTimers());

const sendPayload = (response) => sendGzip(response, payloadText);
const sendPortalPage = (response) => response.end('<!doctype html><title>Wi-Fi login</title>');
const createStatusSender = (status) => (response) => response.writeHead(status).end('{}');
const createEditSender = (editTables) => (response) => sendGzip(response, buildPayload(editTables));
const createReplacementSender = (pattern, replacement) => (response) =>
  sendGzip(response, payloadText.replace(pattern, replacement));

const sendFirstBytes = (response, onSent) =>
  response.write(startGzipResponse(response, payloadText).subarray(0, 20_000), onSent);

const sendFlippedGzipByte = (response) => {
  const gzipBytes = startGzipResponse(response, payloadText);
  gzipBytes[20_000] ^= 0x10;
  response.end(gzipBytes);
};

const advancePastTimeout = () => jest.advanceTimersByTime(VERSION_TIMEOUT_MS);

const launchWithUserData = async (baseUrl, options) => {
  const app = await launchApp(baseUrl, options);
  await insertUserData(app.userDb, userData);
  return app;
};

const expectFailureWithoutChanges = async (app, error) => {
  expect(app.updater.getState()).toMatchObject({ status: 'failed', error, favouriteChanges: [] });
  expect(await getCatalogMeta(app.catalog)).toEqual(getBundledRelease());
  expect(await searchCatalog(app, 'amistar')).toEqual(oldSearchResults);
  expect(await dumpUserData(app.userDb)).toEqual(userData);
};

const expectUpdatedCatalog = async (app) => {
  expect(app.updater.getState()).toMatchObject({
    status: 'idle',
    availableVersion: null,
    favouriteChanges: [{ changes: ['withdrawn'] }],
  });
  expect(await searchCatalog(app, 'amistar')).not.toContainEqual(oldSearchResults[0]);
  expect(await dumpUserData(app.userDb)).toEqual(userData);
};

const checkAgainstApi = async (catalogApi) => {
  const { baseUrl } = await serveCatalogApi(catalogApi);
  const app = await launchWithUserData(baseUrl);
  await app.updater.checkNow();
  return app;
};

describe('the old catalog and the user data are unchanged after', () => {
  test('a refused connection', async () => {
    const server = await startLoopbackServer(sendPortalPage);
    const app = await launchWithUserData(server.baseUrl);
    await server.close();
    await app.updater.checkNow();
    await expectFailureWithoutChanges(app, 'network');
  });

  test.each([
    ['status 404', 'server', createStatusSender(404)],
    ['status 500', 'server', createStatusSender(500)],
    ["a captive portal's page", 'corrupt', sendPortalPage],
    [
      'a version that is not a number',
      'corrupt',
      (response) => sendRelease(response, { version: '../9' }),
    ],
    [
      'an unknown schema',
      'unsupportedSchema',
      (response) => sendRelease(response, { schemaVersion: 99 }),
    ],
  ])('a version response with %s', async (_fault, error, onVersion) => {
    const app = await checkAgainstApi(createCatalogApi(sendPayload, onVersion));
    await expectFailureWithoutChanges(app, error);
  });

  test.each([
    ['status 404', 'server', createStatusSender(404)],
    ['status 500', 'server', createStatusSender(500)],
    ["a captive portal's page", 'corrupt', sendPortalPage],
    [
      'a dropped connection',
      'network',
      (response) => sendFirstBytes(response, () => response.destroy()),
    ],
    ['truncated text', 'corrupt', (response) => sendGzip(response, payloadText.slice(0, -5000))],
    ['a flipped byte that leaves valid JSON', 'corrupt', createReplacementSender('"1.5"', '"3.5"')],
    [
      'a flipped byte in the gzip stream',
      expect.stringMatching(/network|corrupt/),
      sendFlippedGzipByte,
    ],
    ['the wrong version', 'corrupt', createReplacementSender(/"version":\d+/, '"version":999')],
    [
      'the wrong product count',
      'corrupt',
      createReplacementSender(/"productCount":\d+/, '"productCount":5'),
    ],
    [
      'an unknown schema',
      'unsupportedSchema',
      createReplacementSender(/"schemaVersion":\d+/, '"schemaVersion":99'),
    ],
    [
      'a broken reference',
      'corrupt',
      createEditSender(({ uses }) => Object.assign(uses[0], { cropId: 'absent' })),
    ],
    ['an empty catalog', 'corrupt', createEditSender(({ products }) => products.splice(0))],
    [
      'more bytes than the limit',
      'tooLarge',
      (response) => sendGzip(response, Buffer.alloc(MAX_PAYLOAD_BYTES + 1, ' ')),
    ],
  ])('a payload response with %s', async (_fault, error, onPayload) => {
    await expectFailureWithoutChanges(await checkAgainstApi(createCatalogApi(onPayload)), error);
  });

  test.each([
    ['no answer to the version request', createCatalogApi(sendPayload, advancePastTimeout)],
    ['no answer to the payload request', createCatalogApi(advancePastTimeout)],
    [
      'a download that stalls midway',
      createCatalogApi((response) => sendFirstBytes(response, advancePastTimeout)),
    ],
  ])('%s', async (_fault, catalogApi) => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    await expectFailureWithoutChanges(await checkAgainstApi(catalogApi), 'timeout');
  });

  test.each(['writeText', 'appendText'])('a failed %s of the payload file', async (methodName) => {
    const { baseUrl } = await serveCatalogApi(createCatalogApi(sendPayload));
    const app = await launchWithUserData(baseUrl);
    app.files[methodName] = () => Promise.reject(new Error('ENOSPC: no space left on device'));

    await app.updater.checkNow();

    await expectFailureWithoutChanges(app, 'storage');
    expect(listCatalogFiles(app)).toEqual(['catalog-a.db']);
  });

  test.each([
    ['starting the transaction', /^catalog-b.db BEGIN/],
    ['creating a table', /CREATE TABLE uses/],
    ['inserting rows', /INSERT INTO uses/],
    ['creating an index', /^catalog-b.db CREATE INDEX/],
    ['committing', /^catalog-b.db COMMIT/],
    ['recording the changed favourites', /^settings.db .*favouriteChanges/],
    ['switching files', /^settings.db .*catalog-b/],
    ['saving any update setting', /^settings.db INSERT(?!.*catalog-a)/],
  ])('a full disk while %s', async (_stage, failingPattern) => {
    const { baseUrl } = await serveCatalogApi(createCatalogApi(sendPayload));
    const app = await launchWithUserData(baseUrl, {
      wrapSqlite: interceptStatements((statement) => {
        if (failingPattern.test(statement)) throw new Error('database or disk is full');
      }),
    });

    await app.updater.checkNow();

    await expectFailureWithoutChanges(app, 'storage');
    expect(listCatalogFiles(app)).toEqual(['catalog-a.db', 'catalog-update.json']);
  });
});

test('two checks at once download and install once', async () => {
  const { baseUrl, requestUrls } = await serveCatalogApi(createCatalogApi(sendPayload));
  const app = await launchWithUserData(baseUrl);

  const outcomes = await Promise.all([app.updater.checkIfDue(), app.updater.checkNow()]);

  expect(outcomes).toEqual(['updated', 'updated']);
  expect(requestUrls).toHaveLength(2);
  await expectUpdatedCatalog(app);
});

describe('when the process is killed', () => {
  const DURING_INSERT = 'INSERT INTO uses';
  let server;

  beforeEach(async () => {
    server = await serveCatalogApi(createCatalogApi(sendPayload));
  });

  /** Runs one killed launch per pattern in a child process, then launches the app again. */
  const relaunchAfterKills = async (killPatterns, options) => {
    const { directory, close } = await launchWithUserData(server.baseUrl);
    await close();
    for (const killPattern of killPatterns) {
      const args = ['test/support/runKilledUpdate.js', directory, server.baseUrl, killPattern];
      const [, signal] = await once(spawn(process.execPath, args, { stdio: 'inherit' }), 'exit');
      expect(signal).toBe('SIGKILL');
    }
    return launchApp(server.baseUrl, { directory, ...options });
  };

  test.each([
    ['while inserting rows', DURING_INSERT],
    ['between the commit and the switch', '^settings.db .*catalog-b'],
  ])(
    '%s, the next launch has the old catalog and reports the interruption',
    async (_stage, killPattern) => {
      const app = await relaunchAfterKills([killPattern]);
      await expectFailureWithoutChanges(app, 'interrupted');
      expect(listCatalogFiles(app)).toEqual(['catalog-a.db', 'catalog-update.json']);
    },
  );

  test('while checking, the next launch checks again', async () => {
    const app = await relaunchAfterKills([`"latestVersion":${getNextVersion()}`]);
    expect(await app.updater.checkIfDue()).toBe('updated');
  });

  test('just after the switch, the next launch has the new catalog and its report', async () => {
    await expectUpdatedCatalog(await relaunchAfterKills(['"status":"idle"']));
  });

  test('the next launch installs the stored payload, even offline', async () => {
    const app = await relaunchAfterKills([DURING_INSERT], {
      network: { isOffline: async () => true },
    });

    expect(await app.updater.checkIfDue()).toBe('updated');

    expect(server.requestUrls).toHaveLength(2);
    await expectUpdatedCatalog(app);
  });

  test('a stored payload that was damaged meanwhile is downloaded again', async () => {
    const app = await relaunchAfterKills([DURING_INSERT]);
    await app.files.writeText(app.files.getCachePath('catalog-update.json'), '{"version":');

    expect(await app.updater.checkIfDue()).toBe('updated');

    expect(server.requestUrls.filter((url) => url === `/catalog/${getNextVersion()}`)).toHaveLength(
      2,
    );
  });

  test('twice in a row, the third launch does not retry by itself', async () => {
    const app = await relaunchAfterKills([DURING_INSERT, DURING_INSERT]);
    expect(await app.updater.checkIfDue()).toBe('notDue');
  });
});
