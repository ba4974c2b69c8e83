import sumBy from 'lodash-es/sumBy.js';
import { CATALOG_SCHEMA_VERSION, CATALOG_TABLES } from '../../domain/catalog/tables.js';
import { CATALOG_TABLE_STATEMENTS } from '../../models/catalogSchema.js';
import { insertRows } from '../database/sql.js';
import { createCatalogIndexes } from './buildIndexes.js';

const ROWS_PER_BATCH = 1000;

const insertTables = async (transaction, tables, onProgress) => {
  const totalRowCount = sumBy(Object.keys(CATALOG_TABLES), (name) => tables[name].length);
  let insertedRowCount = 0;
  for (const [tableName, { columns }] of Object.entries(CATALOG_TABLES)) {
    for (let start = 0; start < tables[tableName].length; start += ROWS_PER_BATCH) {
      const rows = tables[tableName].slice(start, start + ROWS_PER_BATCH);
      await insertRows(transaction, tableName, Object.keys(columns), rows);
      insertedRowCount += rows.length;
      await onProgress?.(insertedRowCount / totalRowCount);
    }
  }
};

/**
 * Writes a catalog into an empty database in one transaction.
 * @param {object} database - The result of `createDatabase`.
 * @param {{version: number, publishedAt: string, tables: object}} catalog - Tables of row arrays.
 * @param {Function} [onProgress] - Awaited after each batch, with the fraction of rows inserted.
 */
export const loadCatalog = (database, { version, publishedAt, tables }, onProgress) =>
  database.transaction(async (transaction) => {
    for (const statement of CATALOG_TABLE_STATEMENTS) {
      await transaction.execute(statement);
    }
    await insertTables(transaction, tables, onProgress);
    await createCatalogIndexes(transaction);
    await transaction.execute('INSERT INTO catalogMeta VALUES (?, ?, ?, ?)', [
      version,
      publishedAt,
      tables.products.length,
      CATALOG_SCHEMA_VERSION,
    ]);
  });
