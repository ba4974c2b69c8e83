import noop from 'lodash-es/noop.js';
import { createMutex } from '../createMutex.js';
import { initializeDatabase } from '../database/createDatabase.js';
import { isCorruptionError } from '../database/sql.js';
import { hasCurrentIndexes, rebuildCatalogIndexes } from './buildIndexes.js';
import { verifyCatalogDatabase } from './catalogMeta.js';

/** Settings key of the active file's name. Writing it is the atomic switch between catalogs. */
const ACTIVE_FILE_KEY = 'activeCatalogFile';

/** One file is active, and an update is written to the other. */
export const CATALOG_FILE_NAMES = ['catalog-a.db', 'catalog-b.db'];

const getOtherFileName = (fileName) => CATALOG_FILE_NAMES.find((name) => name !== fileName);

/** Opens `fileName` with `openConnection`, runs `populate(database)` and verifies the result. */
const openCatalogFile = async (fileName, openConnection, populate = noop) => {
  let version;
  const database = await initializeDatabase(await openConnection(fileName), async (opened) => {
    await populate(opened);
    version = await verifyCatalogDatabase(opened);
  });
  return { fileName, version, database, pendingReads: new Set() };
};

/**
 * Tells whether to keep a stored catalog. Outdated indexes are rebuilt only in one that is newer
 * than the bundled catalog, which comes with its own.
 */
const prepareStoredCatalog = async ({ database, version }, bundledVersion) => {
  if (await hasCurrentIndexes(database)) return version >= bundledVersion;
  if (version <= bundledVersion) return false;
  try {
    await rebuildCatalogIndexes(database);
    return true;
  } catch (error) {
    if (isCorruptionError(error)) return false;
    // After another error, such as a full disk, the file is intact and the next start retries.
    await database.close();
    throw error;
  }
};

const runRead = async ({ database, pendingReads }, callback) => {
  const result = callback(database);
  pendingReads.add(result);
  try {
    return await result;
  } finally {
    pendingReads.delete(result);
  }
};

/**
 * Opens the higher of the stored and the bundled catalog, and restores a damaged one from the
 * bundle. The store has `query` and `queryOne` for single statements, and `read` for several.
 * @param {object} options - `upgradeCatalog(storedCatalog)` runs when the bundled catalog is newer
 *   than the stored one. It can `read` the stored one, and calls its `replace` to switch.
 */
export const openCatalogStore = async ({ sqlite, settings, bundledVersion, upgradeCatalog }) => {
  const runExclusive = createMutex();
  const switchListeners = new Set();
  let active = null;
  let previousFileRemoval = null;

  const removeCatalogFile = async ({ fileName, database, pendingReads }) => {
    await Promise.allSettled([...pendingReads]);
    await database.close();
    await sqlite.deleteDatabase(fileName);
  };

  /** Creates the inactive file, then makes it the active one. A failure changes nothing. */
  const switchCatalog = async (openConnection, populate) => {
    const fileName = getOtherFileName(active?.fileName);
    let next;
    await previousFileRemoval;
    try {
      await sqlite.deleteDatabase(fileName);
      next = await openCatalogFile(fileName, openConnection, populate);
      await settings.set(ACTIVE_FILE_KEY, fileName);
    } catch (error) {
      await next?.database.close().catch(noop);
      await sqlite.deleteDatabase(fileName).catch(noop);
      throw error;
    }
    // Not awaited: a pending read may itself be waiting for this switch. If the removal fails,
    // the next switch or launch deletes the file.
    if (active) previousFileRemoval = removeCatalogFile(active).catch(noop);
    active = next;
    switchListeners.forEach((listener) => listener());
  };

  const upgradeStoredCatalog = async (stored) => {
    active = stored;
    try {
      await upgradeCatalog({
        read: (callback) => runRead(stored, callback),
        getVersion: () => stored.version,
        replace: (inspect) => switchCatalog(sqlite.openBundledCatalog, inspect),
      });
      return true;
    } catch {
      // The stored file may be damaged, or two may not fit. The bundled one then opens alone.
      active = null;
      return false;
    }
  };

  const openInitialCatalog = async () => {
    const fileName = settings.get(ACTIVE_FILE_KEY);
    const stored = fileName && (await openCatalogFile(fileName, sqlite.openDatabase).catch(noop));
    if (stored && (await prepareStoredCatalog(stored, bundledVersion))) {
      active = stored;
      await sqlite.deleteDatabase(getOtherFileName(fileName)).catch(noop);
      return;
    }
    if (stored?.version < bundledVersion && (await upgradeStoredCatalog(stored))) return;
    await stored?.database.close();
    for (const name of CATALOG_FILE_NAMES) await sqlite.deleteDatabase(name);
    await switchCatalog(sqlite.openBundledCatalog);
  };

  /** Runs `callback(database)` on one catalog version, even if an update completes meanwhile. */
  const read = async (callback) => {
    const snapshot = active;
    try {
      return await runRead(snapshot, callback);
    } catch (error) {
      if (!isCorruptionError(error) || error.isUserDataDamaged) throw error;
      await runExclusive(() => active === snapshot && switchCatalog(sqlite.openBundledCatalog));
      return runRead(active, callback);
    }
  };

  await openInitialCatalog();

  return {
    read,
    query: (sql, params) => read((database) => database.query(sql, params)),
    queryOne: (sql, params) => read((database) => database.queryOne(sql, params)),
    getVersion: () => active.version,
    close: () => Promise.all([previousFileRemoval, active.database.close()]),

    /** Runs `populate(database)` on an empty second file, verifies it and switches readers to it. */
    replace: (populate) => runExclusive(() => switchCatalog(sqlite.openDatabase, populate)),

    /** Calls `listener` after an update or a restore from the bundle. Returns `unsubscribe`. */
    subscribe: (listener) => {
      switchListeners.add(listener);
      return () => switchListeners.delete(listener);
    },
  };
};
