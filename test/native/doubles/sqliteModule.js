import fs from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { REAL_CATALOG_PATH } from '../../support/paths.js';
import { directories, IS_IOS } from './device.js';
import { androidDriver, iosDriver } from './sqliteDrivers.js';

const ASSET_DIRECTORY = path.dirname(REAL_CATALOG_PATH);

const driver = IS_IOS ? iosDriver : androidDriver;
const databasesByName = new Map();
let callCount = 0;

/** Wraps `method(options)` as a native method that responds asynchronously through callbacks. */
const createCallbackMethod =
  (method, formatError = (error) => error.message) =>
  (options, onSuccess, onError) => {
    callCount += 1;
    Promise.resolve(JSON.parse(JSON.stringify(options)))
      .then(method)
      .then(onSuccess, (error) => onError(formatError(error)));
  };

const openDatabase = ({ name, assetFilename, dblocation }) => {
  if (IS_IOS && dblocation !== 'nosync') throw new Error(`Unexpected dblocation ${dblocation}`);
  if (databasesByName.has(name)) return;
  const filePath = path.join(directories.databases, name);
  if (assetFilename && !fs.existsSync(filePath)) {
    fs.copyFileSync(assetFilename.replace(/^~/, `${ASSET_DIRECTORY}/`), filePath);
  }
  const database = new Database(filePath);
  try {
    database.pragma('foreign_keys = OFF');
    database.pragma(`journal_mode = ${driver.journalMode}`);
  } catch (error) {
    database.close();
    throw error;
  }
  databasesByName.set(name, database);
};

const closeDatabase = ({ path: name }) => {
  databasesByName.get(name).close();
  databasesByName.delete(name);
};

const executeBatch = ({ dbargs, executes }) =>
  executes.map(({ qid, sql, params }) => {
    try {
      const result = driver.execute(databasesByName.get(dbargs.dbname), sql, params);
      return { qid, type: 'success', result };
    } catch (error) {
      return { qid, type: 'error', result: driver.formatStatementError(error) };
    }
  });

/** Resolves once the library has stopped sending statements. It starts each in an immediate. */
export const waitForIdleDatabases = async () => {
  let previousCallCount;
  do {
    previousCallCount = callCount;
    await setImmediate();
  } while (callCount !== previousCallCount);
};

/** Returns the file names of the databases that are open. */
export const listOpenDatabases = () => [...databasesByName.keys()];

/** The native side of react-native-sqlite-storage, on real SQLite files. */
export const sqliteModule = {
  open: createCallbackMethod(openDatabase, driver.formatOpenError),
  close: createCallbackMethod(closeDatabase),
  backgroundExecuteSqlBatch: createCallbackMethod(executeBatch),
};
