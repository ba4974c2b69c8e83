import { createServer } from 'vite';
import { buildCatalog } from './buildCatalog.js';

buildCatalog();

const viteServer = await createServer({
  configFile: 'dev/vite.config.js',
  server: { open: Boolean(process.stdout.isTTY) },
});
await viteServer.listen();
viteServer.printUrls();
