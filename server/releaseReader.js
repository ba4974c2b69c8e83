import { setImmediate } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { findLatestRelease, findPayload } from './releaseStore.js';

const PAYLOAD_CACHE_BYTES = 64 * 1024 * 1024;

/** Creates the server's view of the release store, which keeps the database load constant. */
export const createReleaseReader = (knex) => {
  // Payloads are immutable, so entries never expire, and concurrent downloads share one buffer.
  const payloadCache = new LRUCache({
    maxSize: PAYLOAD_CACHE_BYTES,
    sizeCalculation: (payload) => payload.gzipBytes.length,
    fetchMethod: (version) => findPayload(knex, version),
    ignoreFetchAbort: true,
  });

  let pendingLatestRelease = null;

  const queryLatestRelease = async () => {
    try {
      // Lets the other requests of this event loop iteration join the query.
      await setImmediate();
      return await findLatestRelease(knex);
    } finally {
      pendingLatestRelease = null;
    }
  };

  return {
    /** Concurrent calls share one query. The result is not cached: a publish shows at once. */
    findLatestRelease: () => {
      pendingLatestRelease ??= queryLatestRelease();
      return pendingLatestRelease;
    },
    findPayload: (version) => payloadCache.fetch(version),
  };
};
