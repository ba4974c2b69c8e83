import { buildCatalog } from '../../dev/buildCatalog.js';

/** Jest global setup: builds the real catalog, once per run. */
const setUpCatalog = async () => {
  if (process.env.FITOTECA_CATALOG_BUILT) return;
  buildCatalog();
  process.env.FITOTECA_CATALOG_BUILT = 'true';
};

export default setUpCatalog;
