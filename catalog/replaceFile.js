import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

/** Replaces `filePath` atomically with the file that `writeFile(temporaryPath)` writes. */
export const replaceFile = async (filePath, writeFile) => {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath);
    fs.renameSync(temporaryPath, filePath);
  } finally {
    fs.rmSync(temporaryPath, { force: true });
  }
};

/** Replaces `filePath` atomically with `text`. */
export const replaceTextFile = (filePath, text) =>
  replaceFile(filePath, (temporaryPath) => fs.writeFileSync(temporaryPath, text));
