// Node's own loader caches the module across test files, and asm.js cannot link in Jest's sandbox.
const { createRequire } = process.getBuiltinModule('node:module');
const legacySqlite = createRequire(import.meta.url)('sql.js-legacy');

const SCHEMA_STATEMENT = /^\s*(create|alter|drop)\b/i;
const SCHEMA_QUERY =
  "SELECT sql FROM sqlite_master WHERE sql IS NOT NULL AND name NOT LIKE 'sqlite_%' ORDER BY rowid";
/** Repeated `(?, ?)` groups. SQLite 3.8.8 removed the 500-row limit on VALUES. */
const EXTRA_VALUE_ROWS = /\)(, \([?, ]+\))+$/;

const wrapConnection = (connection) => {
  let mirror = null;
  const checkedStatements = new Set();

  const createMirror = async () => {
    const { rows } = await connection.execute(SCHEMA_QUERY, []);
    const database = new legacySqlite.Database();
    rows.forEach((row) => database.run(row.sql));
    return database;
  };

  const checkStatement = async (sql) => {
    mirror ??= await createMirror();
    try {
      mirror.prepare(sql.replace(EXTRA_VALUE_ROWS, ')')).free();
    } catch (error) {
      throw new Error(`SQLite 3.8.7 rejects the statement (${error.message ?? error}): ${sql}`);
    }
    checkedStatements.add(sql);
  };

  const discardMirror = () => {
    mirror?.close();
    mirror = null;
  };

  return {
    execute: async (sql, params) => {
      if (!checkedStatements.has(sql)) await checkStatement(sql);
      if (sql === 'ROLLBACK') discardMirror();
      const result = await connection.execute(sql, params);
      if (SCHEMA_STATEMENT.test(sql)) mirror?.run(sql);
      return result;
    },
    close: () => {
      discardMirror();
      return connection.close();
    },
  };
};

/**
 * Wraps a `sqlite` service so that each statement is also compiled by SQLite 3.8.7. That is older
 * than the 3.9 of Android 7, so a test fails on any syntax or function that the phone lacks.
 */
export const withLegacySqliteCheck = (sqlite) => ({
  ...sqlite,
  openDatabase: async (name) => wrapConnection(await sqlite.openDatabase(name)),
  openBundledCatalog: async (name) => wrapConnection(await sqlite.openBundledCatalog(name)),
});
