import noop from 'lodash-es/noop.js';
import { openUserDatabase, USER_DATABASE_NAME } from './openUserDatabase.js';
import { isCorruptionError } from './sql.js';

/**
 * Creates the user database handle, with the methods of `createDatabase`. The file opens on first
 * use, so the catalog stays usable when it is damaged. A call that meets a damaged file rejects
 * with `error.isUserDataDamaged`; the file is never deleted.
 */
export const createUserStore = ({ sqlite, clock }) => {
  let databasePromise = null;

  const getDatabase = () => {
    databasePromise ??= openUserDatabase(sqlite).catch((error) => {
      databasePromise = null;
      throw error;
    });
    return databasePromise;
  };

  const delegateMethod =
    (methodName) =>
    async (...args) => {
      try {
        const database = await getDatabase();
        return await database[methodName](...args);
      } catch (error) {
        if (isCorruptionError(error)) error.isUserDataDamaged = true;
        throw error;
      }
    };

  const closeDatabase = () => databasePromise?.then((database) => database.close(), noop);

  return {
    query: delegateMethod('query'),
    queryOne: delegateMethod('queryOne'),
    execute: delegateMethod('execute'),
    transaction: delegateMethod('transaction'),
    close: closeDatabase,

    /** Renames the damaged file and returns its new name. The next call creates an empty database. */
    archiveDamagedFile: async () => {
      const archiveName = `user-damaged-${clock.now().getTime()}.db`;
      try {
        await closeDatabase();
        await sqlite.renameDatabase(USER_DATABASE_NAME, archiveName);
      } finally {
        databasePromise = null;
      }
      return archiveName;
    },
  };
};
