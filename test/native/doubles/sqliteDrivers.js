import { bindLikeAndroid, isWriteStatement } from '../../../dev/standIns/androidBinding.js';

/** Both platforms bind a whole number as an integer. better-sqlite3 does so only for a BigInt. */
const toTypedParam = (value) => (Number.isSafeInteger(value) ? BigInt(value) : value);

const runStatement = (database, sql, params) => {
  const statement = database.prepare(sql);
  const typedParams = params.map(toTypedParam);
  return statement.reader
    ? { rows: statement.all(typedParams), changes: 0 }
    : { rows: [], changes: statement.run(typedParams).changes };
};

const countTotalChanges = (database) => database.prepare('SELECT total_changes()').pluck().get();

/** Follows the patched SQLitePlugin.java. */
export const androidDriver = {
  journalMode: 'TRUNCATE',
  formatOpenError: ({ message, code }) =>
    `Can't open database.android.database.sqlite.SQLiteException: ${message} (code ${code})`,
  formatStatementError: ({ message, code }) => ({ message: `${message} (code ${code})` }),
  execute: (database, sql, params) => {
    const { rows, changes } = runStatement(database, sql, bindLikeAndroid(sql, params));
    if (/^\s*insert\b/i.test(sql)) return { rowsAffected: Math.min(changes, 1) };
    if (isWriteStatement(sql)) return { rowsAffected: changes };
    return rows.length > 0 ? { rows } : {};
  },
};

/** Follows the patched SQLite.m. */
export const iosDriver = {
  journalMode: 'WAL',
  formatOpenError: ({ message }) => `Unable to open database: ${message}`,
  formatStatementError: ({ message }) => ({ code: 0, message }),
  execute: (database, sql, params) => {
    const bridgedParams = params.map((value) =>
      typeof value === 'string' ? value.split('\0')[0] : value,
    );
    const previousChangeCount = countTotalChanges(database);
    const { rows } = runStatement(database, sql, bridgedParams);
    return { rows, rowsAffected: countTotalChanges(database) - previousChangeCount };
  },
};
