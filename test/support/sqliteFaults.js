import fs from 'node:fs';
import Database from 'better-sqlite3';

/** Returns a `wrapSqlite` that awaits `beforeStatement('<file> <sql> <params>')`, which may throw. */
export const interceptStatements = (beforeStatement) => (sqlite) => ({
  ...sqlite,
  openDatabase: async (fileName) => {
    const connection = await sqlite.openDatabase(fileName);
    return {
      ...connection,
      execute: async (sql, params) => {
        await beforeStatement(`${fileName} ${sql} ${params}`);
        return connection.execute(sql, params);
      },
    };
  },
});

/** Overwrites the root page of `tableName` in the closed SQLite file at `filePath`. */
export const corruptTable = (filePath, tableName) => {
  const database = new Database(filePath, { readonly: true });
  const pageSize = database.pragma('page_size', { simple: true });
  const { rootpage } = database
    .prepare('SELECT rootpage FROM sqlite_master WHERE name = ?')
    .get(tableName);
  database.close();
  const bytes = fs.readFileSync(filePath);
  fs.writeFileSync(filePath, bytes.fill(0xff, (rootpage - 1) * pageSize, rootpage * pageSize));
};
