import { execFileSync } from 'node:child_process';

/** Jest global setup: builds the real catalog into `build/catalog`, once per run. */
const setUpCatalog = async () => {
  if (process.env.FITOTECA_CATALOG_BUILT) return;
  execFileSync(process.execPath, ['catalog/cli.js', 'build'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.env.FITOTECA_CATALOG_BUILT = 'true';
};

export default setUpCatalog;
