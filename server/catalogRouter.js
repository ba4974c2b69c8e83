import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import express from 'express';
import noop from 'lodash-es/noop.js';
import { sendError } from './errors.js';
import { MAX_VERSION } from './releaseStore.js';

/** One spelling for each version, so that a cache holds each payload once. */
const VERSION_PATTERN = /^[1-9]\d*$/;

const isValidVersion = (text) => VERSION_PATTERN.test(text) && Number(text) <= MAX_VERSION;

const sendPayload = (request, response, { gzipBytes, byteCount, sha256 }) => {
  const acceptsGzip = Boolean(request.acceptsEncodings('gzip'));
  response.vary('Accept-Encoding').set({
    'Cache-Control': 'public, max-age=31536000, immutable',
    ETag: acceptsGzip ? `"${sha256}-gzip"` : `"${sha256}"`,
  });
  if (request.fresh) {
    response.status(304).end();
  } else if (acceptsGzip) {
    response.type('json').set('Content-Encoding', 'gzip').send(gzipBytes);
  } else {
    response.type('json').set('Content-Length', byteCount);
    // `pipeline` destroys both streams when the client disconnects; nothing is left to handle.
    pipeline(createGunzip().end(gzipBytes), response, noop);
  }
};

/** Creates the router for `GET /catalog/version` and `GET /catalog/:version`. */
export const createCatalogRouter = (releaseReader) => {
  const router = express.Router();

  router.get('/catalog/version', async (_request, response) => {
    const release = await releaseReader.findLatestRelease();
    if (release) response.set('Cache-Control', 'no-store').json(release);
    else sendError(response, 404, 'No catalog has been published.');
  });

  router.get('/catalog/:version', async (request, response) => {
    const { version } = request.params;
    const payload = isValidVersion(version) && (await releaseReader.findPayload(Number(version)));
    if (payload) sendPayload(request, response, payload);
    else sendError(response, 404, 'This catalog version does not exist.');
  });

  return router;
};
