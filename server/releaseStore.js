import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const TABLE_NAME = 'catalog_releases';

/** The largest value of PostgreSQL's `integer` type. */
export const MAX_VERSION = 2 ** 31 - 1;

/** Requests share queries, so one query on a dead connection must not block them indefinitely. */
const RELEASE_QUERY_TIMEOUT_MS = 10_000;
const PAYLOAD_QUERY_TIMEOUT_MS = 60_000;

const gzip = promisify(zlib.gzip);

/**
 * Stores a payload as an immutable release, in one statement.
 * @param {import('knex').Knex} knex
 * @param {string} payloadText - The result of `serializePayload`.
 * @returns {Promise<boolean>} False when the version exists; the stored release is then unchanged.
 */
export const storeRelease = async (knex, payloadText) => {
  const { version, publishedAt, schemaVersion, productCount } = JSON.parse(payloadText);
  const payloadBytes = Buffer.from(payloadText);
  const insertedRows = await knex(TABLE_NAME)
    .insert({
      version,
      published_at: publishedAt,
      schema_version: schemaVersion,
      product_count: productCount,
      payload_sha256: createHash('sha256').update(payloadBytes).digest('hex'),
      payload_byte_count: payloadBytes.length,
      payload_gzip: await gzip(payloadBytes, { level: zlib.constants.Z_BEST_COMPRESSION }),
    })
    .onConflict('version')
    .ignore()
    .returning('version');
  return insertedRows.length === 1;
};

/** Returns `{version, publishedAt, schemaVersion, productCount}` of the newest release, if any. */
export const findLatestRelease = async (knex) =>
  knex(TABLE_NAME).timeout(RELEASE_QUERY_TIMEOUT_MS).orderBy('version', 'desc').first({
    version: 'version',
    publishedAt: 'published_at',
    schemaVersion: 'schema_version',
    productCount: 'product_count',
  });

/** Returns `{gzipBytes, byteCount, sha256}` of the payload of `version`, if it is stored. */
export const findPayload = async (knex, version) =>
  knex(TABLE_NAME).timeout(PAYLOAD_QUERY_TIMEOUT_MS).where({ version }).first({
    gzipBytes: 'payload_gzip',
    byteCount: 'payload_byte_count',
    sha256: 'payload_sha256',
  });
