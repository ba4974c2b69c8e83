import fs from 'node:fs';
import initSqlJs from 'sql.js';
import { createBrowserSqlite } from '../../../dev/standIns/sqlite.js';
import { createNodeSqlite } from '../../support/nodeSqlite.js';
import { createTempDirectory, REAL_CATALOG_PATH, removeDirectory } from '../../support/paths.js';
import { createDirectoryStorage, testSqliteContract } from '../../support/sqliteContract.js';

describe('the Node driver', () => {
  const directories = [];

  afterAll(() => directories.forEach(removeDirectory));

  testSqliteContract(() => {
    const directory = createTempDirectory();
    directories.push(directory);
    return {
      sqlite: createNodeSqlite({ directory, bundledCatalogPath: REAL_CATALOG_PATH }),
      storage: createDirectoryStorage(directory),
    };
  });
});

describe('the browser driver', () => {
  testSqliteContract(async () => {
    const bytesByName = new Map();
    const storage = {
      get: (name) => bytesByName.get(name),
      set: (name, bytes) => bytesByName.set(name, bytes),
      del: async (name) => {
        bytesByName.delete(name);
      },
    };
    const readBundledCatalog = () => fs.promises.readFile(REAL_CATALOG_PATH);
    const sqlite = createBrowserSqlite({ sqlJs: await initSqlJs(), storage, readBundledCatalog });
    return { sqlite, storage };
  });
});
