import fs from 'node:fs';
import path from 'node:path';

/** Reads a UTF-8 file. */
export const readText = (...pathSegments) => fs.readFileSync(path.join(...pathSegments), 'utf8');

/** Returns the sorted paths under `directory` that match `pattern`. */
export const listFiles = (directory, pattern) =>
  fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => pattern.test(name))
    .map((name) => path.join(directory, name))
    .sort();

/** Returns the first capture group of each match of the global `pattern`. */
export const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

/** Returns those of `filePaths` that do not exist. */
export const listMissingFiles = (filePaths) => {
  if (filePaths.length === 0) throw new Error('filePaths is empty, so nothing would be checked');
  return filePaths.filter((filePath) => !fs.existsSync(filePath));
};
