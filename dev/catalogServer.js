import fs from 'node:fs';
import { createServerApp } from '../server/app.js';
import { createPostgresKnex, requireDatabaseUrl } from '../server/database.js';
import { migrateDatabase } from '../server/migrations/index.js';
import { storeRelease } from '../server/releaseStore.js';
import { createSqliteKnex } from './sqliteKnex.js';

const BUNDLED_PAYLOAD_PATH = 'build/catalog/catalog.json';

/**
 * Creates the catalog server's Express app, seeded with the bundled release. It uses PostgreSQL
 * when `DATABASE_URL` is set, and otherwise a SQLite file that `close` deletes.
 * @returns {Promise<{app: Function, close: () => Promise<void>}>}
 */
export const createDevCatalogServer = async () => {
  const sqlitePath = `build/server/releases-${process.pid}.db`;
  const deleteSqliteFile = () => fs.rmSync(sqlitePath, { force: true });

  deleteSqliteFile();
  const knex = process.env.DATABASE_URL
    ? createPostgresKnex(requireDatabaseUrl())
    : createSqliteKnex(sqlitePath);
  await migrateDatabase(knex);
  await storeRelease(knex, fs.readFileSync(BUNDLED_PAYLOAD_PATH, 'utf8'));

  return {
    app: createServerApp({ knex }),
    close: async () => {
      await knex.destroy();
      deleteSqliteFile();
    },
  };
};
