import { CATALOG_TABLES } from '../../domain/catalog/tables.js';
import { CATALOG_INDEX_STATEMENTS, CATALOG_INDEX_VERSION } from '../../models/catalogIndexes.js';

/** The tables that are not derived. Android adds `android_metadata` to every database. */
const SOURCE_TABLE_NAMES = ['android_metadata', 'catalogMeta', ...Object.keys(CATALOG_TABLES)];

/** Creates the indexes and the derived tables of a catalog whose rows are inserted. */
export const createCatalogIndexes = async (transaction) => {
  for (const statement of CATALOG_INDEX_STATEMENTS) {
    await transaction.execute(statement);
  }
};

/** Tells whether the catalog in `database` has the indexes that this build's queries read. */
export const hasCurrentIndexes = async (database) =>
  (await database.queryOne('PRAGMA user_version')).user_version === CATALOG_INDEX_VERSION;

/** Replaces the indexes and the derived tables that another build created, in one transaction. */
export const rebuildCatalogIndexes = (database) =>
  database.transaction(async (transaction) => {
    const schemaObjects = await transaction.query(
      "SELECT type, name FROM sqlite_master WHERE name NOT GLOB 'sqlite_*'",
    );
    for (const { type, name } of schemaObjects) {
      if (!SOURCE_TABLE_NAMES.includes(name)) {
        await transaction.execute(`DROP ${type} IF EXISTS ${name}`);
      }
    }
    await createCatalogIndexes(transaction);
  });
