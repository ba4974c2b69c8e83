import { execFileSync } from 'node:child_process';
import { runIfChanged } from './runIfChanged.js';

/** The sources, and every layer that the compiler imports. */
const INPUT_PATHS = ['catalog', 'src/domain', 'src/models', 'src/services', 'package-lock.json'];

/** Compiles `catalog/sources` into `build/catalog` unless that is up to date, printing only errors. */
export const buildCatalog = () =>
  runIfChanged({ inputPaths: INPUT_PATHS, outputPath: 'build/catalog' }, () =>
    execFileSync(process.execPath, ['catalog/cli.js', 'build'], {
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  );
