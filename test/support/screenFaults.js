import { USER_DATABASE_NAME } from '../../src/services/database/openUserDatabase.js';
import { getVisible } from './locators.js';
import { buildUserDatabase, installUserDatabase } from './logbookActions.js';

/** Matches what React logs after `triggerRenderingError`. */
export const RENDERING_ERROR = /Injected fault/;

/** Makes the open calculator's number parsing throw while it renders. */
export const triggerRenderingError = async (page) => {
  await page.evaluate(() => {
    const { trim } = String.prototype;
    String.prototype.trim = function trimOrThrow() {
      if (String(this) === 'fault') throw new Error('Injected fault');
      return trim.call(this);
    };
  });
  await getVisible(page, 'DoseInput').fill('fault');
};

/** Runs `action`, and resolves to the unanswered route of the next request that matches `url`. */
export const interceptRequest = (page, url, action) =>
  new Promise((resolve, reject) => {
    page.route(url, resolve, { times: 1 }).then(action).catch(reject);
  });

/** Relaunches with the read of the user database pending. Returns the function that rejects it. */
export const relaunchWithPendingUserDatabase = async (page) => {
  await page.addInitScript((databaseName) => {
    const { get } = IDBObjectStore.prototype;
    window.pendingRequest = { error: new Error('Simulated disk I/O error') };
    IDBObjectStore.prototype.get = function getUnlessUserDatabase(key) {
      return key === databaseName ? window.pendingRequest : get.call(this, key);
    };
  }, USER_DATABASE_NAME);
  await page.reload();
  return () => page.evaluate(() => window.pendingRequest.onerror());
};

/** Relaunches on the Logbook tab with `logbook`, in a database whose `tableNames` reject inserts. */
export const installFullDatabase = async (page, tableNames, logbook = {}) => {
  const triggers = tableNames.map(
    (tableName) => `CREATE TRIGGER ${tableName}Full BEFORE INSERT ON ${tableName}
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
  await installUserDatabase(page, await buildUserDatabase(logbook, triggers));
};

/** Makes the next write of the preview's `files` service throw. */
export const failNextFileWrite = (page) =>
  page.evaluate(() => {
    const OriginalBlob = Blob;
    window.Blob = class extends OriginalBlob {
      constructor() {
        window.Blob = OriginalBlob;
        throw new Error('Simulated ENOSPC');
      }
    };
  });

/** Makes every read of the preview's `files` service reject. */
export const failFileReads = (page) =>
  page.evaluate(() => {
    Blob.prototype.text = () => Promise.reject(new Error('Simulated EIO'));
  });

/** For `failSqlStatements`: a fragment of the statement that reads each kind of row. */
export const SQL_FRAGMENTS = {
  clients: 'AS lastEntryDate',
  sites: 'SELECT id, name, areaHa FROM sites',
  product: 'FROM recordScopes',
  productMatches: 'page.sortOrder',
  repeatedGroup: 'SELECT tradeName, date, rotationKeys',
  sameRegistration: 'AND records.hasUseTable ORDER BY products.sortOrder',
};

/**
 * Makes the preview's `sqlite` service reject each statement that contains `sqlFragment`, where it
 * matches the statement against a pattern. Returns the function that removes the fault.
 */
export const failSqlStatements = async (page, sqlFragment) => {
  await page.evaluate((fragment) => {
    const { test } = RegExp.prototype;
    RegExp.prototype.test = function testOrThrow(text) {
      if (String(text).includes(fragment)) throw new Error('Simulated disk I/O error');
      return test.call(this, text);
    };
    window.removeSqlFault = () => {
      RegExp.prototype.test = test;
    };
  }, sqlFragment);
  return () => page.evaluate(() => window.removeSqlFault());
};
