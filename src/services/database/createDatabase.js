import noop from 'lodash-es/noop.js';
import { createMutex } from '../createMutex.js';

const createExecutor = (runStatement) => ({
  query: async (sql, params = []) => (await runStatement(sql, params)).rows,
  queryOne: async (sql, params = []) => (await runStatement(sql, params)).rows[0] ?? null,
  execute: async (sql, params = []) => (await runStatement(sql, params)).rowsAffected,
});

/**
 * Wraps a driver connection in `query` (rows), `queryOne` (row or null), `execute` (affected row
 * count), `transaction` and `close`. A mutex serializes them, so no statement runs inside another
 * caller's transaction. A transaction callback must therefore use the executor that it receives.
 * @param {{execute: Function, close: Function}} connection - An open driver connection.
 */
export const createDatabase = (connection) => {
  const runExclusive = createMutex();
  const transactionExecutor = createExecutor(connection.execute);

  const runTransaction = async (callback) => {
    await transactionExecutor.execute('BEGIN');
    try {
      const result = await callback(transactionExecutor);
      await transactionExecutor.execute('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself after some errors (disk full), and ROLLBACK then fails too.
      await transactionExecutor.execute('ROLLBACK').catch(noop);
      throw error;
    }
  };

  return {
    ...createExecutor((sql, params) => runExclusive(() => connection.execute(sql, params))),
    transaction: (callback) => runExclusive(() => runTransaction(callback)),
    close: () => runExclusive(() => connection.close()),
  };
};

/** Wraps `connection`, runs `initialize(database)`, and closes the connection if that rejects. */
export const initializeDatabase = async (connection, initialize) => {
  const database = createDatabase(connection);
  try {
    await initialize(database);
    return database;
  } catch (error) {
    await database.close().catch(noop);
    throw error;
  }
};
