import { USER_MIGRATIONS } from '../../models/migrations/index.js';
import { initializeDatabase } from './createDatabase.js';
import { runMigrations } from './runMigrations.js';

export const USER_DATABASE_NAME = 'user.db';

/** Opens and migrates the database that holds the logbook, favourites, recents and presets. */
export const openUserDatabase = async (sqlite) =>
  initializeDatabase(await sqlite.openDatabase(USER_DATABASE_NAME), async (database) => {
    await database.execute('PRAGMA foreign_keys = ON');
    await runMigrations(database, USER_MIGRATIONS);
  });
