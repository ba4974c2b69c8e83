import { join, sqltag as sql } from 'sql-template-tag';
import { PRODUCT_TYPES } from '../../domain/catalog/constants.js';
import { runQuery } from './searchSql.js';

/** Returns `{kind: 'type', id, productCount}` for each of `types` that has products. */
export const listProductTypes = (catalog, types = PRODUCT_TYPES) =>
  runQuery(
    catalog,
    sql`SELECT 'type' AS kind, type AS id, productCount FROM typeCounts
    WHERE type IN (${join(types)}) ORDER BY type`,
  );
