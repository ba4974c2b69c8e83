import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { createSqliteKnex } from '../../dev/sqliteKnex.js';
import { createServerApp } from '../../server/app.js';
import { createPostgresKnex } from '../../server/database.js';
import { startHttpServer } from '../../server/httpServer.js';
import { migrateDatabase } from '../../server/migrations/index.js';
import { createTempDirectory, removeDirectory } from './paths.js';

const createPostgresSchema = async () => {
  const schemaName = `fitoteca_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(process.env.DATABASE_URL);
  url.searchParams.set('options', `--search_path=${schemaName}`);
  const knex = createPostgresKnex(url.href);
  await knex.schema.createSchema(schemaName);
  const close = async () => {
    await knex.schema.dropSchema(schemaName, true);
    await knex.destroy();
  };
  return { knex, databaseUrl: url.href, close };
};

const createSqliteFile = () => {
  const directory = createTempDirectory();
  const knex = createSqliteKnex(path.join(directory, 'releases.db'));
  const close = async () => {
    await knex.destroy();
    removeDirectory(directory);
  };
  return { knex, close };
};

/**
 * Creates a database without tables: a PostgreSQL schema when `DATABASE_URL` is set, and otherwise
 * a SQLite file. `close` deletes it. `databaseUrl` selects the schema, on PostgreSQL only.
 * @returns {Promise<{knex: import('knex').Knex, databaseUrl?: string, close: Function}>}
 */
export const createTestDatabase = async () =>
  process.env.DATABASE_URL ? createPostgresSchema() : createSqliteFile();

/** Serves `requestListener` on a free loopback port, and returns `{baseUrl, close}`. */
export const startLoopbackServer = async (requestListener) => {
  const { port, close } = await startHttpServer(requestListener, { port: 0, host: '127.0.0.1' });
  return { baseUrl: `http://127.0.0.1:${port}`, close };
};

/**
 * Starts the catalog server on a migrated test database that has no release.
 * @param {{logger?: object, onRequest?: (request: object) => void}} [options] - `onRequest`
 *   receives each Node request before the app does.
 * @returns {Promise<{baseUrl: string, knex: import('knex').Knex, close: Function}>}
 */
export const startTestServer = async ({ logger, onRequest } = {}) => {
  const database = await createTestDatabase();
  await migrateDatabase(database.knex);
  const app = createServerApp({ knex: database.knex, logger });
  const server = await startLoopbackServer((request, response) => {
    onRequest?.(request);
    app(request, response);
  });
  const close = async () => {
    await server.close();
    await database.close();
  };
  return { baseUrl: server.baseUrl, knex: database.knex, close };
};
