import fs from 'node:fs/promises';
import path from 'node:path';

/** Creates the `files` service, without `pickFile`, on real files in `cacheDirectory`. */
export const createNodeFiles = (cacheDirectory) => ({
  getCachePath: (fileName) => path.join(cacheDirectory, fileName),
  readText: (filePath) => fs.readFile(filePath, 'utf8'),
  writeText: (filePath, text) => fs.writeFile(filePath, text),
  appendText: (filePath, text) => fs.appendFile(filePath, text),
  deleteFile: (filePath) => fs.rm(filePath, { force: true }),
});
