import axios from 'axios';
import noop from 'lodash-es/noop.js';
import { getReceivedFraction, MAX_PAYLOAD_BYTES, parseRelease } from '../domain/catalog/payload.js';
import { requestText } from './requestText.js';

export const VERSION_TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

/**
 * Creates the `CatalogSource` of the update server at `baseUrl`. Both methods reject with an
 * `UpdateError`.
 * - `getVersion(localVersion)` resolves to `{version, publishedAt, schemaVersion, productCount}`.
 * - `getCatalog(version, {onProgress})` resolves to the unverified payload text. `onProgress`
 *   receives the downloaded fraction.
 */
export const createCatalogSource = ({ baseUrl }) => {
  const client = axios.create({
    baseURL: baseUrl,
    // Payloads are `immutable`, so the device's HTTP cache would answer a retry with a damaged one.
    headers: { Accept: 'application/json', 'Cache-Control': 'no-cache' },
    responseType: 'text',
    maxContentLength: MAX_PAYLOAD_BYTES,
    // React Native stores and sends cookies by default.
    withCredentials: false,
  });

  return {
    getVersion: async (localVersion) =>
      parseRelease(
        await requestText(client, `/catalog/version?current=${localVersion}`, {
          timeoutMs: VERSION_TIMEOUT_MS,
        }),
      ),
    getCatalog: (version, { onProgress = noop } = {}) =>
      requestText(client, `/catalog/${version}`, {
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
        onText: (receivedText) => onProgress(getReceivedFraction(receivedText)),
      }),
  };
};
