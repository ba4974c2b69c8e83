import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  exists,
  pickFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

const PICKED_FILE_NAME = 'picked-file';

/** Returns the path of `fileName` in the cache directory, which no system backup includes. */
export const getCachePath = (fileName) => `${CachesDirectoryPath}/${fileName}`;

/** Converts an absolute path to a percent-encoded `file:` URL. */
export const toFileUrl = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** Deletes the file at `path` if it exists. */
export const deleteFile = async (path) => {
  if (await exists(path)) await unlink(path);
};

/**
 * The picker returns a content URI on Android, which `stat` cannot measure, and a bookmark on iOS,
 * which `readFile` cannot open. `copyFile` accepts both.
 */
const pickFileIntoCache = async () => {
  const [sourceUri] = await pickFile();
  if (!sourceUri) return null;
  const path = getCachePath(PICKED_FILE_NAME);
  await deleteFile(path);
  await copyFile(sourceUri, path);
  const { size } = await stat(path);
  return { path, size };
};

/** The `files` service, on @dr.pogodin/react-native-fs. */
export const files = {
  getCachePath,
  deleteFile,
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  appendText: (path, text) => appendFile(path, text, 'utf8'),
  readText: (path) => readFile(path, 'utf8'),
  pickFile: pickFileIntoCache,
};
