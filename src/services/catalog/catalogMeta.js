import { CATALOG_SCHEMA_VERSION } from '../../domain/catalog/tables.js';

/** Returns `{version, publishedAt, productCount, schemaVersion}`. */
export const getCatalogMeta = (catalog) => catalog.queryOne('SELECT * FROM catalogMeta');

/** Rejects unless `database` holds a complete catalog in the supported schema. */
export const verifyCatalogDatabase = async (database) => {
  const meta = await getCatalogMeta(database);
  if (meta?.schemaVersion !== CATALOG_SCHEMA_VERSION) {
    throw new Error(
      `Catalog schemaVersion is ${meta?.schemaVersion}, expected ${CATALOG_SCHEMA_VERSION}`,
    );
  }
  const { rowCount } = await database.queryOne('SELECT count(*) AS rowCount FROM products');
  if (rowCount === 0 || rowCount !== meta.productCount) {
    throw new Error(`Catalog has ${rowCount} product rows, expected ${meta.productCount}`);
  }
};
