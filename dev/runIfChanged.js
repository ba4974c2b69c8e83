import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const listFiles = (entryPath) => {
  if (!fs.existsSync(entryPath)) return [];
  if (!fs.statSync(entryPath).isDirectory()) return [entryPath];
  return fs.readdirSync(entryPath).flatMap((name) => listFiles(path.join(entryPath, name)));
};

const hashFiles = (paths) => {
  const hash = createHash('sha256');
  for (const filePath of paths.flatMap(listFiles)) {
    const content = fs.readFileSync(filePath);
    hash.update(`${filePath}:${content.length}:`).update(content);
  }
  return hash.digest('hex');
};

/**
 * Runs the synchronous `task` unless its inputs and outputs are those of its last successful run.
 * @param {object} options
 * @param {string[]} options.inputPaths - Files and directories.
 * @param {string} options.outputPath - A file or directory. The hashes go to `<outputPath>.sha256`.
 * @param {() => void} task
 */
export const runIfChanged = ({ inputPaths, outputPath }, task) => {
  const hashPath = `${outputPath}.sha256`;
  const inputHash = hashFiles(inputPaths);
  const computeHashes = () => `${inputHash} ${hashFiles([outputPath])}`;
  if (fs.existsSync(hashPath) && fs.readFileSync(hashPath, 'utf8') === computeHashes()) return;
  task();
  fs.writeFileSync(hashPath, computeHashes());
};
