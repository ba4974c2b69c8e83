import noop from 'lodash-es/noop.js';
import { CATALOG_SCHEMA_VERSION, CATALOG_TABLES } from './tables.js';
import { UpdateError } from './UpdateError.js';

const ROWS_PER_BATCH = 500;

/** Returns why `value` is invalid for `column`, or null. */
const findValueProblem = (value, column) => {
  if (value === null) return column.isNullable ? null : 'is required';
  if (column.type === 'text' && typeof value !== 'string') return 'is not text';
  if (column.type === 'integer' && !Number.isSafeInteger(value)) return 'is not an integer';
  if (column.pattern && !column.pattern.test(value)) return `does not match ${column.pattern}`;
  if (column.values && !column.values.includes(value)) {
    return `is not one of ${column.values.join(', ')}`;
  }
  if (column.referencedIds && !column.referencedIds.has(value)) {
    return `is not an id in ${column.references}`;
  }
  return null;
};

/** Returns why `row` is invalid for `columns`, or null. A value that `validRow` shares is valid. */
const findRowProblem = (row, columns, validRow) => {
  if (!Array.isArray(row) || row.length !== columns.length) {
    return `expected an array of ${columns.length} values`;
  }
  for (let index = 0; index < columns.length; index += 1) {
    if (validRow && row[index] === validRow[index]) continue;
    const problem = findValueProblem(row[index], columns[index]);
    if (problem) return `${columns[index].name} ${JSON.stringify(row[index])} ${problem}`;
  }
  return null;
};

/** Returns `findDuplicate(row)`, which describes a row whose `keyNames` values were seen before. */
const createDuplicateFinder = (keyNames, columnNames) => {
  const keyIndexes = keyNames.map((name) => columnNames.indexOf(name));
  const seenKeys = new Set();
  const serializeKey = (row) => JSON.stringify(keyIndexes.map((index) => row[index]));
  return (row) => {
    const key = keyIndexes.length === 1 ? row[keyIndexes[0]] : serializeKey(row);
    if (seenKeys.has(key)) return `duplicate (${keyNames.join(', ')}) ${serializeKey(row)}`;
    seenKeys.add(key);
    return null;
  };
};

const collectIds = (tables, tableName) => {
  const idIndex = Object.keys(CATALOG_TABLES[tableName].columns).indexOf('id');
  return new Set(tables[tableName].map((row) => row[idIndex]));
};

/** Returns the checks of one table's rows. Each returns a description of the problem, or null. */
const createRowChecks = (tables, tableName) => {
  const { primaryKey, columns: columnsByName } = CATALOG_TABLES[tableName];
  const columns = Object.entries(columnsByName).map(([name, column]) => ({
    name,
    type: column.type,
    isNullable: column.isNullable,
    isUnique: column.isUnique,
    pattern: column.pattern,
    values: column.values,
    references: column.references,
    referencedIds: column.references && collectIds(tables, column.references),
  }));
  const uniqueKeys = columns.filter((column) => column.isUnique).map((column) => [column.name]);
  return [
    (row, previousRow) => findRowProblem(row, columns, previousRow),
    ...[primaryKey, ...uniqueKeys].map((keyNames) =>
      createDuplicateFinder(keyNames, Object.keys(columnsByName)),
    ),
  ];
};

/** Throws an `UpdateError` unless this app can read catalogs of `schemaVersion`. */
export const assertSupportedSchema = (schemaVersion) => {
  if (schemaVersion !== CATALOG_SCHEMA_VERSION) {
    throw new UpdateError(
      'unsupportedSchema',
      `Catalog schemaVersion is ${schemaVersion}, expected ${CATALOG_SCHEMA_VERSION}`,
    );
  }
};

/**
 * Checks `tables` against `CATALOG_TABLES`: types, patterns, enumerations, keys and references.
 * Rejects at the first problem, naming the table, the row index, the column and the value.
 * @param {object} tables - Tables of row arrays.
 * @param {() => Promise<void>} [afterBatch] - Awaited between batches of rows, so that the caller
 *   can yield to the event loop.
 */
export const validateCatalog = async (tables, afterBatch = noop) => {
  for (const tableName of Object.keys(CATALOG_TABLES)) {
    const rows = tables?.[tableName];
    if (!Array.isArray(rows)) throw new Error(`Catalog table ${tableName} is missing`);
    const rowChecks = createRowChecks(tables, tableName);
    for (let index = 0; index < rows.length; index += 1) {
      if (index % ROWS_PER_BATCH === 0) await afterBatch();
      for (const checkRow of rowChecks) {
        const problem = checkRow(rows[index], rows[index - 1]);
        if (problem) throw new Error(`Catalog row ${tableName}[${index}]: ${problem}`);
      }
    }
  }
  if (tables.products.length === 0) throw new Error('Catalog has no products');
};
