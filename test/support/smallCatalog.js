import mapValues from 'lodash-es/mapValues.js';
import { toRowArrays } from '../../src/domain/catalog/payload.js';
import { CATALOG_TABLES } from '../../src/domain/catalog/tables.js';

const buildEntity = (id, name, columns) => ({ id, name, sortKey: id, productCount: 1, ...columns });

const buildUse = (position, doseMax) => ({
  recordId: 1,
  position,
  id: `use-${position}`,
  cropId: 'crop',
  doseMax,
});

const buildTables = () => ({
  ...mapValues(CATALOG_TABLES, () => []),
  companies: [buildEntity('company', 'Compañía Ficticia')],
  ingredients: [buildEntity('ingredient', 'Ingrediente ficticio')],
  crops: [buildEntity('crop', 'Cultivo ficticio', { kind: 'plant' })],
  records: [
    {
      id: 1,
      companyId: 'company',
      toxCategory: 'green',
      isOldScale: 0,
      sourceKind: 'manufacturerSheet',
      isUnlisted: 0,
      hasPartialComposition: 0,
      hasAllGroups: 0,
      hasUseTable: 1,
      productCount: 2,
    },
  ],
  products: [1, 2].map((number) => ({
    sortOrder: number,
    id: `fictitious-product-${number}`,
    tradeName: `Ficticio ${number}`,
    recordId: 1,
    searchKey: `ficticio${number}`,
    searchWords: `ficticio ${number}`,
  })),
  recordIngredients: [{ recordId: 1, position: 1, ingredientId: 'ingredient' }],
  uses: [buildUse(1, '2'), buildUse(2, '3')],
});

/**
 * Builds a valid fictitious catalog, `{version, publishedAt, tables}`, of one record and two names.
 * @param {number} version - The catalog version.
 * @param {(tables: object) => void} [editTables] - Mutates the tables of row objects.
 */
export const buildSmallCatalog = (version, editTables) => {
  const tables = buildTables();
  editTables?.(tables);
  return { version, publishedAt: '2027-02-01T00:00:00Z', tables: toRowArrays(tables) };
};

/** Returns an `editTables` function that sets `columns` on the first row of `tableName`. */
export const editFirstRow = (tableName, columns) => (tables) =>
  Object.assign(tables[tableName][0], columns);
