import noop from 'lodash-es/noop.js';
import { createMutex } from '../createMutex.js';
import { initializeDatabase } from '../database/createDatabase.js';
import { isCorruptionError } from '../database/sql.js';
import { verifyCatalogDatabase } from './catalogMeta.js';

/** Settings key of `{fileName, version}`. Writing it is the atomic switch between catalog files. */
const ACTIVE_CATALOG_KEY = 'activeCatalog';
const FILE_NAMES = ['catalog-a.db', 'catalog-b.db'];

/**
 * Opens the higher of the stored and the bundled catalog, and restores a damaged one from the
 * bundle. The store has `query` and `queryOne` for single statements, and `read` for several.
 */
export const openCatalogStore = async ({ sqlite, settings, bundledVersion }) => {
  /** @type {{fileName: string, version: number, database: object, reads: Set<Promise>}} */
  let active = null;
  const runExclusive = createMutex();

  const retireCatalog = async ({ fileName, database, reads }) => {
    await Promise.allSettled([...reads]);
    await database.close();
    await sqlite.deleteDatabase(fileName);
  };

  /** Fills the inactive file through `createFile(fileName)`, then makes it the active one. */
  const switchCatalog = async (version, createFile) => {
    const previous = active;
    const fileName = FILE_NAMES.find((name) => name !== previous?.fileName);
    let database;
    try {
      await sqlite.deleteDatabase(fileName);
      database = await createFile(fileName);
      await settings.set(ACTIVE_CATALOG_KEY, { fileName, version });
    } catch (error) {
      await database?.close().catch(noop);
      await sqlite.deleteDatabase(fileName).catch(noop);
      throw error;
    }
    active = { fileName, version, database, reads: new Set() };
    // The switch is complete. A file that cannot be deleted now is deleted by the next switch.
    if (previous) await retireCatalog(previous).catch(noop);
  };

  const restoreBundledCatalog = () =>
    switchCatalog(bundledVersion, async (fileName) =>
      initializeDatabase(await sqlite.openBundledCatalog(fileName), verifyCatalogDatabase),
    );

  const openStoredCatalog = async () => {
    const stored = settings.get(ACTIVE_CATALOG_KEY);
    if (!stored || stored.version < bundledVersion) return null;
    const connection = await sqlite.openDatabase(stored.fileName);
    const database = await initializeDatabase(connection, verifyCatalogDatabase);
    return { ...stored, database, reads: new Set() };
  };

  const runRead = async ({ database, reads }, callback) => {
    const result = callback(database);
    reads.add(result);
    try {
      return await result;
    } finally {
      reads.delete(result);
    }
  };

  /** Runs `callback(database)` on one catalog version, even if an update completes meanwhile. */
  const read = async (callback) => {
    const snapshot = active;
    try {
      return await runRead(snapshot, callback);
    } catch (error) {
      if (!isCorruptionError(error) || error.isUserDataDamaged) throw error;
      await runExclusive(() => (active === snapshot ? restoreBundledCatalog() : null));
      return runRead(active, callback);
    }
  };

  active = await openStoredCatalog().catch(() => null);
  if (!active) {
    await sqlite.deleteDatabase(FILE_NAMES[1]);
    await restoreBundledCatalog();
  }

  return {
    read,
    query: (sql, params) => read((database) => database.query(sql, params)),
    queryOne: (sql, params) => read((database) => database.queryOne(sql, params)),
    getVersion: () => active.version,
    close: () => active.database.close(),

    /** Runs `populate(database)` on an empty second file, verifies it and switches readers to it. */
    replace: (version, populate) =>
      runExclusive(() =>
        switchCatalog(version, async (fileName) =>
          initializeDatabase(await sqlite.openDatabase(fileName), async (database) => {
            await populate(database);
            await verifyCatalogDatabase(database);
          }),
        ),
      ),
  };
};
