import { buildPreview } from './previewServer.js';
import setUpCatalog from './setUpCatalog.js';

/** Jest global setup: builds the preview in development mode, where React reports its warnings. */
const setUpPreview = async () => {
  await setUpCatalog();
  buildPreview('development');
};

export default setUpPreview;
