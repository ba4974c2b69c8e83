import fs from 'node:fs';
import { searchProducts } from '../../src/services/search/searchProducts.js';
import { createCatalogUpdater } from '../../src/services/update/catalogUpdater.js';
import { createOnlineServices } from './catalogApi.js';
import { createTestContext } from './testContext.js';
import { startLoopbackServer } from './testServer.js';

const openResources = [];

afterEach(() => Promise.all(openResources.splice(0).map((resource) => resource.close())));

/** Serves `catalogApi` until the test ends. Returns `baseUrl` and the `requestUrls` received. */
export const serveCatalogApi = async (catalogApi) => {
  const requestUrls = [];
  const server = await startLoopbackServer((request, response) => {
    requestUrls.push(request.url);
    catalogApi(request, response);
  });
  openResources.push(server);
  return { baseUrl: server.baseUrl, requestUrls };
};

/** Returns a test context with an `updater` that uses the server at `baseUrl`. */
export const launchApp = async (baseUrl, { onStateChange, ...contextOptions } = {}) => {
  const context = await createTestContext({ ...createOnlineServices(baseUrl), ...contextOptions });
  openResources.push(context);
  return { ...context, updater: createCatalogUpdater(context, onStateChange) };
};

/** Returns the first page of the products that match `text`. */
export const searchCatalog = ({ catalog }, text) =>
  catalog.read((database) => searchProducts(database, text, { limit: 10 }));

/** Lists the catalog databases, their journals and the payload file in the app's directory. */
export const listCatalogFiles = ({ directory }) =>
  fs.readdirSync(directory).filter((fileName) => fileName.startsWith('catalog'));
