import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { createServerApp } from '../../../server/app.js';
import { migrateDatabase } from '../../../server/migrations/index.js';
import { storeRelease } from '../../../server/releaseStore.js';
import { serializePayload } from '../../../src/domain/catalog/payload.js';
import { CATALOG_SCHEMA_VERSION } from '../../../src/domain/catalog/tables.js';
import {
  createTestDatabase,
  startLoopbackServer,
  startTestServer,
} from '../../support/testServer.js';

const PUBLISHED_AT = '2027-02-01T00:00:00Z';
const GZIP_HEADERS = { 'Accept-Encoding': 'gzip' };

const createPayload = (version, tradeName = 'Ficticio Ñ') =>
  serializePayload({ version, publishedAt: PUBLISHED_AT, tables: { products: [[1, tradeName]] } });

let server;
let logger;

beforeEach(async () => {
  logger = { error: jest.fn() };
  server = await startTestServer({ logger });
});

afterEach(() => server.close());

/** Uses `node:http`, which adds no header and does not decompress the body. */
const sendRequest = async (path, options = {}) => {
  const [response] = await once(http.request(server.baseUrl + path, options).end(), 'response');
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
};

const getJson = async (path) => JSON.parse((await sendRequest(path)).body);

describe('GET /catalog/version', () => {
  test('describes the highest version', async () => {
    await storeRelease(server.knex, createPayload(10));
    await storeRelease(server.knex, createPayload(9));

    expect(await getJson('/catalog/version?current=1')).toEqual({
      version: 10,
      publishedAt: PUBLISHED_AT,
      schemaVersion: CATALOG_SCHEMA_VERSION,
      productCount: 1,
    });
  });

  test('forbids caching', async () => {
    await storeRelease(server.knex, createPayload(1));

    expect((await sendRequest('/catalog/version')).headers['cache-control']).toBe('no-store');
  });

  test('shows a new release on the next request', async () => {
    await storeRelease(server.knex, createPayload(1));
    await getJson('/catalog/version');
    await storeRelease(server.knex, createPayload(2));

    expect((await getJson('/catalog/version')).version).toBe(2);
  });

  test('answers 404 before the first release', async () => {
    expect(await getJson('/catalog/version')).toEqual({
      error: 'Not Found',
      message: 'No catalog has been published.',
    });
  });
});

describe('GET /catalog/:version', () => {
  beforeEach(() => storeRelease(server.knex, createPayload(2)));

  test('sends the exact payload, compressed', async () => {
    const { headers, body } = await sendRequest('/catalog/2', { headers: GZIP_HEADERS });

    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'content-type': 'application/json; charset=utf-8',
    });
    expect(gunzipSync(body).toString()).toBe(createPayload(2));
  });

  test.each([{}, { 'Accept-Encoding': 'gzip;q=0' }])(
    'sends plain JSON for the request headers %j',
    async (headers) => {
      expect((await sendRequest('/catalog/2', { headers })).body.toString()).toBe(createPayload(2));
    },
  );

  test('lets shared caches keep each encoding', async () => {
    expect((await sendRequest('/catalog/2')).headers).toMatchObject({
      'cache-control': 'public, max-age=31536000, immutable',
      vary: 'Accept-Encoding',
    });
  });

  test.each([{}, GZIP_HEADERS])('answers 304 to a matching ETag with %j', async (headers) => {
    const { etag } = (await sendRequest('/catalog/2', { headers })).headers;

    const response = await sendRequest('/catalog/2', {
      headers: { ...headers, 'If-None-Match': etag },
    });

    expect(response.status).toBe(304);
  });

  test('keeps the first payload stored under a version', async () => {
    expect(await storeRelease(server.knex, createPayload(2, 'Ficticio B'))).toBe(false);

    expect((await sendRequest('/catalog/2')).body.toString()).toBe(createPayload(2));
  });

  test('serves a version that was requested before it was published', async () => {
    await sendRequest('/catalog/3');
    await storeRelease(server.knex, createPayload(3));

    expect((await getJson('/catalog/3')).version).toBe(3);
  });

  test.each(['3', '0', '-2', '02', '2.0', 'latest', '2147483648', '2%20OR%201=1'])(
    'answers an uncacheable 404 for version "%s"',
    async (version) => {
      const { status, headers } = await sendRequest(`/catalog/${version}`);

      expect([status, headers['cache-control']]).toEqual([404, 'no-store']);
    },
  );
});

describe('other requests', () => {
  test.each([
    ['GET', '/admin', 404],
    ['GET', '/catalog/%E0%A4%A', 400],
    ['POST', '/catalog/version', 405],
    ['DELETE', '/catalog/1', 405],
  ])('%s %s answers %i in JSON', async (method, path, expectedStatus) => {
    const { status, body } = await sendRequest(path, { method });

    expect(status).toBe(expectedStatus);
    expect(JSON.parse(body).error).toBe(http.STATUS_CODES[expectedStatus]);
  });

  test('the health check passes without a release', async () => {
    expect(await getJson('/health')).toEqual({ status: 'ok' });
  });

  test('responses have security headers', async () => {
    expect((await sendRequest('/health')).headers).toMatchObject({
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('while the database fails', () => {
  beforeEach(() => server.knex.schema.renameTable('catalog_releases', 'unavailable'));

  test('the health check answers 503', async () => {
    expect((await sendRequest('/health')).status).toBe(503);
  });

  test('the error body omits the database error', async () => {
    expect(await getJson('/catalog/version')).toEqual({
      error: 'Internal Server Error',
      message: 'The catalog could not be read.',
    });
  });

  test('the log omits the client address and headers', async () => {
    await sendRequest('/catalog/version', {
      headers: { 'X-Forwarded-For': '203.0.113.7', 'User-Agent': 'FictitiousPhone' },
    });

    expect(logger.error).toHaveBeenCalledTimes(1);
    expect(String(logger.error.mock.calls)).not.toMatch(/127\.0\.0\.1|203\.0\.113|FictitiousPhone/);
  });

  test.each(['/catalog/version', '/catalog/1'])('%s recovers with the database', async (path) => {
    await sendRequest(path);
    await server.knex.schema.renameTable('unavailable', 'catalog_releases');
    await storeRelease(server.knex, createPayload(1));

    expect((await getJson(path)).version).toBe(1);
  });
});

describe('several servers on one database', () => {
  test('send the same ETag', async () => {
    await storeRelease(server.knex, createPayload(1));
    const secondServer = await startLoopbackServer(createServerApp({ knex: server.knex }));

    const [firstResponse, secondResponse] = await Promise.all(
      [server, secondServer].map(({ baseUrl }) => fetch(`${baseUrl}/catalog/1`)),
    );
    await secondServer.close();

    expect(firstResponse.headers.get('ETag')).toMatch(/^"[0-9a-f]{64}-gzip"$/);
    expect(secondResponse.headers.get('ETag')).toBe(firstResponse.headers.get('ETag'));
  });

  test('apply each migration once when they start together', async () => {
    const { knex, close } = await createTestDatabase();

    await Promise.all([migrateDatabase(knex), migrateDatabase(knex), migrateDatabase(knex)]);
    const migrationNames = await knex('knex_migrations').pluck('name');
    await close();

    expect(migrationNames).toEqual(['001-catalog-releases']);
  });
});
