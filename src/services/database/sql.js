/** The variable limit of the SQLite builds that Android ships. */
export const MAX_SQL_VARIABLES = 999;

/** Returns `count` comma-separated `?` placeholders. */
export const buildPlaceholders = (count) => Array(count).fill('?').join(', ');

/** Inserts row arrays with multi-row statements that stay within `MAX_SQL_VARIABLES`. */
export const insertRows = async (executor, tableName, columnNames, rows) => {
  const batchSize = Math.floor(MAX_SQL_VARIABLES / columnNames.length);
  const rowPlaceholders = `(${buildPlaceholders(columnNames.length)})`;
  const prefix = `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES `;
  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    const sql = prefix + Array(batch.length).fill(rowPlaceholders).join(', ');
    await executor.execute(sql, [].concat(...batch));
  }
};

/** Tells whether a driver error reports a damaged database file. */
export const isCorruptionError = (error) =>
  /disk image is malformed|malformed database schema|not a database|SQLITE_CORRUPT/i.test(
    error.message,
  );
