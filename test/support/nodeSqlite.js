import fs from 'node:fs';
import path from 'node:path';
import { openSqliteConnection } from '../../catalog/openSqliteConnection.js';
import { bindLikeAndroid } from '../../dev/standIns/androidBinding.js';

const openConnection = (filePath) => {
  const connection = openSqliteConnection(filePath);
  return {
    ...connection,
    execute: async (sql, params) => connection.execute(sql, bindLikeAndroid(sql, params)),
  };
};

/** Creates the `sqlite` service on real files in `directory`, for tests and benchmarks. */
export const createNodeSqlite = ({ directory, bundledCatalogPath }) => {
  const resolvePath = (name) => path.join(directory, name);
  return {
    openDatabase: async (name) => openConnection(resolvePath(name)),
    openBundledCatalog: async (name) => {
      if (!fs.existsSync(resolvePath(name))) fs.copyFileSync(bundledCatalogPath, resolvePath(name));
      return openConnection(resolvePath(name));
    },
    deleteDatabase: async (name) => {
      fs.rmSync(resolvePath(name), { force: true });
      fs.rmSync(resolvePath(`${name}-journal`), { force: true });
    },
    renameDatabase: async (name, newName) => fs.renameSync(resolvePath(name), resolvePath(newName)),
  };
};
