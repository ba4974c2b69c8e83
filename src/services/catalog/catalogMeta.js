import { assertSupportedSchema } from '../../domain/catalog/validate.js';

/** Returns `{version, publishedAt, productCount, schemaVersion}`. */
export const getCatalogMeta = (catalog) => catalog.queryOne('SELECT * FROM catalogMeta');

/** Returns the version of the catalog in `database`. Rejects if it is incomplete or unsupported. */
export const verifyCatalogDatabase = async (database) => {
  const meta = await getCatalogMeta(database);
  assertSupportedSchema(meta?.schemaVersion);
  const { rowCount } = await database.queryOne('SELECT count(*) AS rowCount FROM products');
  if (rowCount === 0 || rowCount !== meta.productCount) {
    throw new Error(`Catalog has ${rowCount} product rows, expected ${meta.productCount}`);
  }
  return meta.version;
};
