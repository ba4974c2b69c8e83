import { once } from 'node:events';
import http from 'node:http';

/**
 * Starts an HTTP server.
 * @param {import('node:http').RequestListener} requestListener - For example an Express app.
 * @param {{port: number, host?: string}} address - Port 0 selects a free port.
 * @returns {Promise<{port: number, close: (gracePeriodMs?: number) => Promise<void>}>} `close`
 *   lets the responses in progress continue for `gracePeriodMs`, then destroys their connections.
 */
export const startHttpServer = async (requestListener, { port, host }) => {
  const server = http.createServer(requestListener).listen(port, host);
  await once(server, 'listening');

  const close = async (gracePeriodMs = 0) => {
    const timeout = setTimeout(() => server.closeAllConnections(), gracePeriodMs);
    await once(server.close(), 'close');
    clearTimeout(timeout);
  };
  return { port: server.address().port, close };
};
