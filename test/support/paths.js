import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** The snapshot and payload built from `catalog/sources` by `npm run catalog -- build`. */
export const REAL_CATALOG_PATH = path.resolve('build/catalog/catalog.db');
export const REAL_PAYLOAD_PATH = path.resolve('build/catalog/catalog.json');

/** Creates an empty temporary directory. The caller removes it. */
export const createTempDirectory = () => fs.mkdtempSync(path.join(os.tmpdir(), 'fitoteca-'));

/** Removes `directory` and its contents. */
export const removeDirectory = (directory) =>
  fs.rmSync(directory, { recursive: true, force: true });
