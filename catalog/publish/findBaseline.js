import fs from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { findLatestRelease, findPayload } from '../../server/releaseStore.js';
import { toRowObjects } from '../../src/domain/catalog/payload.js';
import { CATALOG_SCHEMA_VERSION } from '../../src/domain/catalog/tables.js';
import { computeContentHash } from '../release.js';

/** Returns the payload's tables as row objects, or null when it has another schema version. */
const parseTables = (payloadBytes) => {
  const { schemaVersion, tables } = JSON.parse(payloadBytes);
  return schemaVersion === CATALOG_SCHEMA_VERSION ? toRowObjects(tables) : null;
};

const findStoredBaseline = async (knex) => {
  const release = await findLatestRelease(knex);
  if (!release) return null;
  const { gzipBytes } = await findPayload(knex, release.version);
  const tables = parseTables(gunzipSync(gzipBytes));
  return { release: { ...release, contentHash: tables && computeContentHash(tables) }, tables };
};

/**
 * Finds the newest release that phones have: the stored one or the bundled one.
 * @param {import('knex').Knex} knex
 * @param {object} bundledRelease - The content of `release.json`.
 * @param {string} builtPayloadPath - The last build's payload, which may hold the bundled release.
 * @returns {Promise<{release: object, tables: ?object}>} `tables` is null when no readable copy of
 *   the release's content exists.
 */
export const findBaseline = async (knex, bundledRelease, builtPayloadPath) => {
  const stored = await findStoredBaseline(knex);
  if (stored?.release.version > bundledRelease.version) return stored;
  if (stored?.release.contentHash === bundledRelease.contentHash) {
    return { release: bundledRelease, tables: stored.tables };
  }
  const tables = fs.existsSync(builtPayloadPath) && parseTables(fs.readFileSync(builtPayloadPath));
  const isBundledContent = tables && computeContentHash(tables) === bundledRelease.contentHash;
  return { release: bundledRelease, tables: isBundledContent ? tables : null };
};
