import fs from 'node:fs';
import { gzipSync } from 'node:zlib';
import once from 'lodash-es/once.js';
import { editPayload } from '../../dev/editPayload.js';
import { createCatalogSource } from '../../src/api/catalogSource.js';
import { parseRelease } from '../../src/domain/catalog/payload.js';
import { REAL_PAYLOAD_PATH } from './paths.js';

const readBundledPayload = once(() => fs.readFileSync(REAL_PAYLOAD_PATH, 'utf8'));

/** Returns the release fields of the real catalog, which must be built before the first call. */
export const getBundledRelease = once(() => parseRelease(readBundledPayload()));

/** Returns the version after that of the real catalog. */
export const getNextVersion = () => getBundledRelease().version + 1;

/** Returns the payload of the real catalog after `editTables(tables)`, which mutates row objects. */
export const buildPayload = (editTables, version = getNextVersion()) =>
  editPayload(readBundledPayload(), version, editTables);

/** Answers the version request: the next version, unless `fields` overrides it. */
export const sendRelease = (response, fields) =>
  response.end(JSON.stringify({ ...getBundledRelease(), version: getNextVersion(), ...fields }));

/** Writes the headers of a gzip response for `body`, and returns the bytes to send. */
export const startGzipResponse = (response, body) => {
  const gzipBytes = gzipSync(body, { level: 1 });
  response.writeHead(200, {
    'Content-Type': 'application/json',
    'Content-Encoding': 'gzip',
    'Content-Length': gzipBytes.length,
  });
  return gzipBytes;
};

/** Sends `body` compressed, as the catalog server does. */
export const sendGzip = (response, body) => response.end(startGzipResponse(response, body));

/** Creates a request listener from `onPayload(response)` and `onVersion(response)`. */
export const createCatalogApi =
  (onPayload, onVersion = sendRelease) =>
  (request, response) => {
    (request.url.startsWith('/catalog/version') ? onVersion : onPayload)(response);
  };

/** Returns the `catalogSource` and `network` services of a phone that is online. */
export const createOnlineServices = (baseUrl) => ({
  catalogSource: createCatalogSource({ baseUrl }),
  network: { isOffline: async () => false },
});
