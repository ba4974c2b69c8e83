import mapValues from 'lodash-es/mapValues.js';
import sortBy from 'lodash-es/sortBy.js';
import { CATALOG_TABLES } from '../../../src/domain/catalog/tables.js';
import { buildEntityTables } from './entityTables.js';
import { buildProductTable } from './productTable.js';
import { buildRecordTables } from './recordTables.js';

/**
 * Maps each record that has products to a copy with its `id` and `productCount`. Ids follow the
 * registration number and name, so sorting a source file does not change the catalog.
 */
const numberRecords = (products) => {
  const productCounts = new Map();
  for (const { record } of products) {
    productCounts.set(record, (productCounts.get(record) ?? 0) + 1);
  }
  const records = sortBy(
    [...productCounts.keys()],
    ['registrationKey', 'sourceKind', ({ names }) => names[0].tradeName],
  );
  return new Map(
    records.map((record, index) => [
      record,
      { ...record, id: index + 1, productCount: productCounts.get(record) },
    ]),
  );
};

const buildResidueLimitRow = ({ row, ingredient, crop }) => ({
  ingredientId: ingredient.id,
  cropId: crop.id,
  authority: row.authority,
  commodity: row.commodity,
  mgPerKg: row.mg_per_kg,
  expressedAs: row.expressed_as,
  citation: row.citation,
  asOf: row.as_of,
});

/** Builds the catalog's tables. Each row has exactly the table's columns, with null for no value. */
export const buildTables = ({ products, residueLimits, prohibitionRows }) => {
  const numberedRecords = numberRecords(products);
  const records = [...numberedRecords.values()];
  const tables = {
    ...buildEntityTables(records, residueLimits, prohibitionRows),
    ...buildRecordTables(records),
    products: buildProductTable(
      products.map(({ id, tradeName, record }) => ({
        id,
        tradeName,
        recordId: numberedRecords.get(record).id,
      })),
    ),
    residueLimits: sortBy(
      residueLimits.map(buildResidueLimitRow),
      CATALOG_TABLES.residueLimits.primaryKey,
    ),
  };
  return mapValues(CATALOG_TABLES, ({ columns }, tableName) =>
    tables[tableName].map((row) => mapValues(columns, (_column, name) => row[name] ?? null)),
  );
};
