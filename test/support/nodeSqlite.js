import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { bindLikeAndroid } from '../../dev/standIns/androidBinding.js';

const openConnection = (filePath) => {
  const database = new Database(filePath);
  // better-sqlite3 enables foreign keys by default; the phone's SQLite does not.
  database.pragma('foreign_keys = OFF');
  return {
    execute: async (sql, params) => {
      const statement = database.prepare(sql);
      const boundParams = bindLikeAndroid(sql, params);
      return statement.reader
        ? { rows: statement.all(boundParams), rowsAffected: 0 }
        : { rows: [], rowsAffected: statement.run(boundParams).changes };
    },
    close: async () => {
      database.close();
    },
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
