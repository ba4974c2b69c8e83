import mapValues from 'lodash-es/mapValues.js';
import noop from 'lodash-es/noop.js';
import zipObject from 'lodash-es/zipObject.js';
import { z } from 'zod';
import { createChecksum } from '../checksum.js';
import { CATALOG_SCHEMA_VERSION, CATALOG_TABLES } from './tables.js';
import { UpdateError } from './UpdateError.js';
import { assertSupportedSchema, validateCatalog } from './validate.js';

/** The largest uncompressed payload that can be published or downloaded. */
export const MAX_PAYLOAD_BYTES = 100_000_000;

const TABLES_PREFIX = ',"tables":';
const MAX_HEADER_LENGTH = 1024;
const CHECKSUM_SLICE_LENGTH = 64 * 1024;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;

const releaseSchema = z.object({
  version: z.int().positive(),
  publishedAt: z.union([z.iso.datetime({ offset: true }), z.iso.date()]),
  schemaVersion: z.int(),
  productCount: z.int(),
});
const headerSchema = releaseSchema.extend({ checksum: z.string() });

const escapeCharacter = (character) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

const createCorruptError = (error) => new UpdateError('corrupt', error.message);

/** Converts tables of row objects to the payload's row arrays. A missing value becomes null. */
export const toRowArrays = (objectTables) =>
  mapValues(CATALOG_TABLES, ({ columns }, tableName) => {
    const columnNames = Object.keys(columns);
    return objectTables[tableName].map((row) => columnNames.map((name) => row[name] ?? null));
  });

/** The inverse of `toRowArrays`. */
export const toRowObjects = (arrayTables) =>
  mapValues(CATALOG_TABLES, ({ columns }, tableName) => {
    const columnNames = Object.keys(columns);
    return arrayTables[tableName].map((row) => zipObject(columnNames, row));
  });

/**
 * Serializes a catalog to the payload text. `tables` is the last member; `checksum` is the CRC-32
 * of its text in hexadecimal, and `tablesLength` its length. The text is ASCII, so its length is
 * its byte count and Hermes stores it in one byte per character instead of two.
 * @param {{version: number, publishedAt: string, tables: object}} catalog - Tables of row arrays.
 */
export const serializePayload = ({ version, publishedAt, tables }) => {
  const tablesText = JSON.stringify(tables).replace(NON_ASCII_CHARACTER, escapeCharacter);
  const checksum = createChecksum();
  checksum.addText(tablesText);
  const headerText = JSON.stringify({
    schemaVersion: CATALOG_SCHEMA_VERSION,
    version,
    publishedAt,
    productCount: tables.products.length,
    checksum: checksum.getDigest(),
    tablesLength: tablesText.length,
  });
  const payloadText = `${headerText.slice(0, -1)}${TABLES_PREFIX}${tablesText}}`;
  if (payloadText.length > MAX_PAYLOAD_BYTES) {
    throw new Error(`Payload of ${payloadText.length} bytes exceeds ${MAX_PAYLOAD_BYTES}`);
  }
  return payloadText;
};

/** Returns the fraction, from 0 to 1, of a payload that its first part `receivedText` holds. */
export const getReceivedFraction = (receivedText) => {
  const match = /"tablesLength":(\d+),/.exec(receivedText.slice(0, MAX_HEADER_LENGTH));
  return match ? Math.min(receivedText.length / Number(match[1]), 1) : 0;
};

/** Parses the body of `GET /catalog/version`, or throws an `UpdateError`. */
export const parseRelease = (releaseText) => {
  try {
    return releaseSchema.parse(JSON.parse(releaseText));
  } catch (error) {
    throw createCorruptError(error);
  }
};

const assertEqual = (name, actual, expected) => {
  if (actual !== expected) throw new Error(`Payload ${name} is ${actual}, expected ${expected}`);
};

const splitPayload = (payloadText) => {
  const headerLength = payloadText.slice(0, MAX_HEADER_LENGTH).indexOf(TABLES_PREFIX);
  if (headerLength === -1) throw new Error('Payload has no tables member');
  return {
    header: headerSchema.parse(JSON.parse(`${payloadText.slice(0, headerLength)}}`)),
    tablesStart: headerLength + TABLES_PREFIX.length,
    tablesEnd: payloadText.lastIndexOf('}'),
  };
};

const computeChecksum = async (text, start, end, afterSlice) => {
  const checksum = createChecksum();
  for (let offset = start; offset < end; offset += CHECKSUM_SLICE_LENGTH) {
    checksum.addText(text.slice(offset, Math.min(offset + CHECKSUM_SLICE_LENGTH, end)));
    await afterSlice();
  }
  return checksum.getDigest();
};

/**
 * Verifies a payload and returns `{version, publishedAt, tables}`, or rejects with an `UpdateError`.
 * @param {string} payloadText - The body of `GET /catalog/{version}`.
 * @param {number} expectedVersion - The version that was requested.
 * @param {() => Promise<void>} [afterSlice] - Awaited between slices of work, so that the caller
 *   can yield to the event loop.
 */
export const parsePayload = async (payloadText, expectedVersion, afterSlice = noop) => {
  try {
    const { header, tablesStart, tablesEnd } = splitPayload(payloadText);
    assertSupportedSchema(header.schemaVersion);
    assertEqual('version', header.version, expectedVersion);
    const checksum = await computeChecksum(payloadText, tablesStart, tablesEnd, afterSlice);
    assertEqual('checksum', checksum, header.checksum);
    const { tables } = JSON.parse(payloadText);
    await validateCatalog(tables, afterSlice);
    assertEqual('productCount', tables.products.length, header.productCount);
    return { version: header.version, publishedAt: header.publishedAt, tables };
  } catch (error) {
    throw error instanceof UpdateError ? error : createCorruptError(error);
  }
};
