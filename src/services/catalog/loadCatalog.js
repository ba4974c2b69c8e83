import { CATALOG_SCHEMA_VERSION, CATALOG_TABLES } from '../../domain/catalog/tables.js';
import { CATALOG_INDEX_STATEMENTS } from '../../models/catalogIndexes.js';
import { CATALOG_TABLE_STATEMENTS } from '../../models/catalogSchema.js';
import { insertRows } from '../database/sql.js';

/**
 * Writes a catalog into an empty database in one transaction.
 * @param {object} database - The result of `createDatabase`.
 * @param {{version: number, publishedAt: string, tables: object}} catalog - Tables of row arrays.
 */
export const loadCatalog = (database, { version, publishedAt, tables }) =>
  database.transaction(async (transaction) => {
    for (const statement of CATALOG_TABLE_STATEMENTS) {
      await transaction.execute(statement);
    }
    for (const [tableName, { columns }] of Object.entries(CATALOG_TABLES)) {
      await insertRows(transaction, tableName, Object.keys(columns), tables[tableName]);
    }
    for (const statement of CATALOG_INDEX_STATEMENTS) {
      await transaction.execute(statement);
    }
    await transaction.execute('INSERT INTO catalogMeta VALUES (?, ?, ?, ?)', [
      version,
      publishedAt,
      tables.products.length,
      CATALOG_SCHEMA_VERSION,
    ]);
  });
