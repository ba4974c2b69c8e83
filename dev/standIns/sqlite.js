import zipObject from 'lodash-es/zipObject.js';
import { bindLikeAndroid, isWriteStatement } from './androidBinding.js';

const READ_STATEMENT = /^\s*(select|with|pragma)\b/i;

const runStatement = (database, sql, params) => {
  const statement = database.prepare(sql);
  try {
    statement.bind(bindLikeAndroid(sql, params));
    const columnNames = statement.getColumnNames();
    const rows = [];
    while (statement.step()) {
      rows.push(zipObject(columnNames, statement.get()));
    }
    return { rows, rowsAffected: isWriteStatement(sql) ? database.getRowsModified() : 0 };
  } finally {
    statement.free();
  }
};

/** Serializes `database`. sql.js reopens the file to do so, which resets `foreign_keys`. */
const exportBytes = (database) => {
  const [{ foreign_keys: foreignKeys }] = runStatement(database, 'PRAGMA foreign_keys', []).rows;
  const bytes = database.export();
  database.run(`PRAGMA foreign_keys = ${foreignKeys}`);
  return bytes;
};

/**
 * Creates the `sqlite` service on sql.js.
 * @param {object} options - `sqlJs`, the initialized module; `storage`, an asynchronous store of
 *   file bytes with `get`, `set` and `del`; and `readBundledCatalog()`, which resolves to bytes.
 */
export const createBrowserSqlite = ({ sqlJs, storage, readBundledCatalog }) => {
  const openConnection = (name, bytes) => {
    const database = new sqlJs.Database(bytes);
    let isInTransaction = false;
    return {
      execute: async (sql, params) => {
        if (sql === 'COMMIT' || sql === 'ROLLBACK') isInTransaction = false;
        const result = runStatement(database, sql, params);
        if (sql === 'BEGIN') isInTransaction = true;
        if (!isInTransaction && !READ_STATEMENT.test(sql)) {
          await storage.set(name, exportBytes(database));
        }
        return result;
      },
      close: async () => database.close(),
    };
  };

  return {
    openDatabase: async (name) => openConnection(name, await storage.get(name)),
    // The copy is never written to, so it is never stored: each load shows the latest build.
    openBundledCatalog: async (name) => openConnection(name, await readBundledCatalog()),
    deleteDatabase: (name) => storage.del(name),
    renameDatabase: async (name, newName) => {
      await storage.set(newName, await storage.get(name));
      await storage.del(name);
    },
  };
};
