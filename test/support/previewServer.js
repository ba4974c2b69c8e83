import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { getBundledRelease } from './catalogApi.js';

const sendBundledRelease = (_request, response) => response.json(getBundledRelease());

const getOutputDirectory = (mode) => path.resolve('build', `preview-${mode}`);

/** Builds the preview in `development` or `production` mode. The catalog must be built first. */
export const buildPreview = (mode) =>
  execFileSync(
    process.execPath,
    [
      'node_modules/vite/bin/vite.js',
      'build',
      '--config=dev/vite.config.js',
      '--logLevel=error',
      `--mode=${mode}`,
      `--minify=${mode === 'production'}`,
      `--outDir=${getOutputDirectory(mode)}`,
    ],
    { env: { ...process.env, NODE_ENV: mode }, stdio: 'inherit' },
  );

/**
 * Serves a built preview on a free loopback port, and resolves to `{url, close}`.
 * @param {{mode?: string, catalogApi?: Function}} [options] - `catalogApi` is Express middleware
 *   that answers `/catalog/*`. Without it, the bundled version is reported as the latest.
 */
export const startPreviewServer = async ({ mode = 'development', catalogApi } = {}) => {
  const root = getOutputDirectory(mode);
  const app = express();
  if (catalogApi) app.get('/catalog/:resource', catalogApi);
  app.get('/catalog/version', sendBundledRelease);
  app.use(express.static(root));
  app.use((_request, response) => response.sendFile('index.html', { root }));
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
};
