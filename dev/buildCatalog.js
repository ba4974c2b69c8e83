import { execFileSync } from 'node:child_process';

/** Compiles `catalog/sources` into `build/catalog`, printing only errors. */
export const buildCatalog = () =>
  execFileSync(process.execPath, ['catalog/cli.js', 'build'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
