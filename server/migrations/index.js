import * as catalogReleases from './001-catalog-releases.js';

const MIGRATIONS = [catalogReleases];

/** An arbitrary application-wide key for PostgreSQL's advisory lock. */
const MIGRATION_LOCK_KEY = 7_461_001;

const MIGRATION_CONFIG = {
  migrationSource: {
    getMigrations: async () => MIGRATIONS,
    getMigrationName: (migration) => migration.name,
    getMigration: async (migration) => migration,
  },
};

/**
 * Applies the pending migrations. It writes nothing when none is pending, so a read-only database
 * role can call it.
 */
export const migrateDatabase = (knex) =>
  knex.transaction(async (transaction) => {
    // Knex's own lock is a table row, so it does not cover the creation of that table.
    if (knex.client.dialect === 'postgresql') {
      await transaction.raw('SELECT pg_advisory_xact_lock(?)', [MIGRATION_LOCK_KEY]);
    }
    const [, pendingMigrations] = await transaction.migrate.list(MIGRATION_CONFIG);
    if (pendingMigrations.length > 0) await transaction.migrate.latest(MIGRATION_CONFIG);
  });
