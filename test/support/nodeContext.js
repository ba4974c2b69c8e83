import Database from 'better-sqlite3';
import { createAppContext } from '../../src/services/appContext.js';
import { createNodeFiles } from './nodeFiles.js';
import { createNodeSqlite } from './nodeSqlite.js';
import { createTempDirectory, REAL_CATALOG_PATH, removeDirectory } from './paths.js';

const readCatalogVersion = (catalogPath) => {
  const database = new Database(catalogPath, { readonly: true });
  const { version } = database.prepare('SELECT version FROM catalogMeta').get();
  database.close();
  return version;
};

/**
 * Creates an app context on real SQLite files. `close()` closes them, as an app exit does, and a
 * second call with the same `directory` is a relaunch. `destroy()` also removes the files.
 * @param {object} [options] - `directory`, `bundledCatalogPath`, `wrapSqlite` and platform services.
 */
export const createNodeContext = async ({
  directory = createTempDirectory(),
  bundledCatalogPath = REAL_CATALOG_PATH,
  wrapSqlite = (sqlite) => sqlite,
  ...services
} = {}) => {
  const context = await createAppContext({
    sqlite: wrapSqlite(createNodeSqlite({ directory, bundledCatalogPath })),
    files: createNodeFiles(directory),
    clock: { now: () => new Date() },
    appInfo: { version: '1.0.0', bundledCatalogVersion: readCatalogVersion(bundledCatalogPath) },
    ...services,
  });
  const close = () =>
    Promise.all([context.catalog.close(), context.userDb.close(), context.settings.close()]);
  const destroy = async () => {
    await close();
    removeDirectory(directory);
  };
  return { ...context, directory, close, destroy };
};
