import { createServer } from 'vite';
import { buildCatalog } from './buildCatalog.js';
import { createDevCatalogServer } from './catalogServer.js';

const API_PATH = /^\/(catalog\/|health$)/;

buildCatalog();
const catalogServer = await createDevCatalogServer();

/** Serves the update API on the preview's origin. */
const catalogApiPlugin = {
  name: 'catalog-api',
  configureServer: ({ middlewares }) => {
    middlewares.use((request, response, next) =>
      API_PATH.test(request.url) ? catalogServer.app(request, response) : next(),
    );
  },
};

const viteServer = await createServer({
  configFile: 'dev/vite.config.js',
  plugins: [catalogApiPlugin],
  server: { open: Boolean(process.stdout.isTTY) },
});
await viteServer.listen();
viteServer.printUrls();

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => Promise.all([catalogServer.close(), viteServer.close()]));
}
