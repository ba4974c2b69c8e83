import { SETTINGS_MIGRATIONS } from '../../models/settingsSchema.js';
import { initializeDatabase } from './createDatabase.js';
import { runMigrations } from './runMigrations.js';
import { isCorruptionError } from './sql.js';

const DATABASE_NAME = 'settings.db';

const loadSettings = async (sqlite) => {
  const values = new Map();
  const connection = await sqlite.openDatabase(DATABASE_NAME);
  const database = await initializeDatabase(connection, async (openedDatabase) => {
    await runMigrations(openedDatabase, SETTINGS_MIGRATIONS);
    for (const { key, value } of await openedDatabase.query('SELECT key, value FROM settings')) {
      values.set(key, JSON.parse(value));
    }
  });
  return { database, values };
};

/**
 * Opens the key-value store for device state: language, active catalog file, update state. It is a
 * separate file so that an update never writes to the user database. Every value has a default, so
 * a damaged file is recreated.
 */
export const openSettingsStore = async (sqlite) => {
  const { database, values } = await loadSettings(sqlite).catch(async (error) => {
    if (!isCorruptionError(error)) throw error;
    await sqlite.deleteDatabase(DATABASE_NAME);
    return loadSettings(sqlite);
  });

  return {
    get: (key) => values.get(key) ?? null,
    set: async (key, value) => {
      await database.execute('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
      values.set(key, value);
    },
    close: database.close,
  };
};
