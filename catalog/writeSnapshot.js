import path from 'node:path';
import { serializePayload } from '../src/domain/catalog/payload.js';
import { loadCatalog } from '../src/services/catalog/loadCatalog.js';
import { initializeDatabase } from '../src/services/database/createDatabase.js';
import { openSqliteConnection } from './openSqliteConnection.js';
import { replaceFile, replaceTextFile } from './replaceFile.js';

/**
 * Writes a catalog to a SQLite file, with the loader that the app uses for an update.
 * @param {string} filePath
 * @param {{version: number, publishedAt: string, tables: object}} catalog - Tables of row arrays.
 */
export const writeCatalogDatabase = (filePath, catalog) =>
  replaceFile(filePath, async (temporaryPath) => {
    const connection = openSqliteConnection(temporaryPath);
    const database = await initializeDatabase(connection, async (target) => {
      await loadCatalog(target, catalog);
      await target.execute('VACUUM');
    });
    await database.close();
  });

/** Writes `catalog.db`, which the app bundles, and `catalog.json`, which the server sends. */
export const writeSnapshot = async (outputDirectory, catalog) => {
  await writeCatalogDatabase(path.join(outputDirectory, 'catalog.db'), catalog);
  await replaceTextFile(path.join(outputDirectory, 'catalog.json'), serializePayload(catalog));
};
