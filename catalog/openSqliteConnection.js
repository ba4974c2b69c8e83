import Database from 'better-sqlite3';

/** Opens a SQLite file in Node, as the driver connection that `createDatabase` wraps. */
export const openSqliteConnection = (filePath) => {
  const database = new Database(filePath);
  // better-sqlite3 enables foreign keys by default; the phone's SQLite does not.
  database.pragma('foreign_keys = OFF');
  let statement;
  return {
    execute: async (sql, params) => {
      // A bulk insert repeats one long statement, which takes as long to prepare as to run.
      if (statement?.source !== sql || !sql.startsWith('INSERT')) statement = database.prepare(sql);
      return statement.reader
        ? { rows: statement.all(params), rowsAffected: 0 }
        : { rows: [], rowsAffected: statement.run(params).changes };
    },
    close: async () => {
      database.close();
    },
  };
};
