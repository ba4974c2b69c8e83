import { Platform } from 'react-native';
import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import SQLite from 'react-native-sqlite-storage';
import { deleteFile } from './files.js';

/** `~` is the root of the Android assets and of the iOS bundle. */
const BUNDLED_CATALOG_LOCATION = '~catalog.db';

/** The files of one database. A journal comes first so that it never outlives its database. */
const FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

/** The directory of the library's `default` location, which it excludes from iCloud backup. */
const DATABASE_DIRECTORY =
  Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/LocalDatabase`
    : DocumentDirectoryPath.replace(/files$/, 'databases');

SQLite.enablePromise(true);

/** The library rejects with an Error, a plain object or a string. */
const rethrowAsError = (reason) => {
  throw new Error(reason?.message ?? String(reason));
};

/** React Native on iOS truncates a string at its first NUL character. */
const removeNulCharacters = (value) =>
  typeof value === 'string' ? value.replaceAll('\0', '') : value;

const openConnection = async (options) => {
  const database = await SQLite.openDatabase({ ...options, location: 'default' }).catch(
    rethrowAsError,
  );
  let isClosed = false;
  return {
    execute: async (sql, params) => {
      // The library would queue the statement until a database of that name is opened again.
      if (isClosed) throw new Error(`Database ${options.name} is closed`);
      const [result] = await database
        .executeSql(sql, params.map(removeNulCharacters))
        .catch(rethrowAsError);
      return { rows: result.rows.raw(), rowsAffected: result.rowsAffected };
    },
    close: async () => {
      if (isClosed) return;
      isClosed = true;
      await database.close().catch(rethrowAsError);
    },
  };
};

/** The `sqlite` service, on react-native-sqlite-storage. */
export const sqlite = {
  openDatabase: (name) => openConnection({ name }),
  openBundledCatalog: (name) =>
    openConnection({ name, createFromLocation: BUNDLED_CATALOG_LOCATION }),

  // The library's own deleteDatabase leaves the write-ahead log behind on iOS.
  deleteDatabase: async (name) => {
    for (const suffix of FILE_SUFFIXES) {
      await deleteFile(`${DATABASE_DIRECTORY}/${name}${suffix}`);
    }
  },

  renameDatabase: async (name, newName) => {
    for (const suffix of FILE_SUFFIXES) {
      const path = `${DATABASE_DIRECTORY}/${name}${suffix}`;
      if (await exists(path)) await moveFile(path, `${DATABASE_DIRECTORY}/${newName}${suffix}`);
    }
  },
};
