import CRC32 from 'crc-32';
import mapValues from 'lodash-es/mapValues.js';
import { CATALOG_SCHEMA_VERSION, CATALOG_TABLES } from './tables.js';

/** Converts tables of row objects to the payload's row arrays. A missing value becomes null. */
export const toRowArrays = (objectTables) =>
  mapValues(CATALOG_TABLES, ({ columns }, tableName) => {
    const columnNames = Object.keys(columns);
    return objectTables[tableName].map((row) => columnNames.map((name) => row[name] ?? null));
  });

/**
 * Serializes a catalog to the payload text. `tables` is the last member, and `checksum` is the
 * CRC-32 of its text in hexadecimal.
 * @param {{version: number, publishedAt: string, tables: object}} catalog - Tables of row arrays.
 */
export const serializePayload = ({ version, publishedAt, tables }) => {
  const tablesText = JSON.stringify(tables);
  const headerText = JSON.stringify({
    schemaVersion: CATALOG_SCHEMA_VERSION,
    version,
    publishedAt,
    productCount: tables.products.length,
    checksum: (CRC32.str(tablesText) >>> 0).toString(16).padStart(8, '0'),
  });
  return `${headerText.slice(0, -1)},"tables":${tablesText}}`;
};
