import fs from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { compileCatalog } from '../../catalog/compile/compileCatalog.js';
import { SOURCE_TABLES } from '../../catalog/compile/readSources.js';
import { DEFAULT_SOURCES_DIRECTORY } from '../../catalog/sourcesOption.js';
import { createTempDirectory, removeDirectory } from './paths.js';

export const REGISTRATION_NO = 'RSCO-HEDE-9999-X9001-375-41.0';

/** Returns a row of registry.csv for a fictitious herbicide. */
export const createRegistryRow = (overrides) => ({
  registration_no: REGISTRATION_NO,
  tox_category: '5',
  company: 'EMPRESA FICTICIA, S.A. DE C.V.',
  ingredients: 'GLIFOSATO',
  trade_names: 'FICTICIO',
  listed_on: '2026-11-18',
  ...overrides,
});

/** Returns the row of sheets.csv for the product of `createRegistryRow`. */
export const createSheetRow = (overrides) => ({
  trade_name: 'Ficticio',
  registration_no: REGISTRATION_NO,
  company: 'Empresa Ficticia',
  type: 'herbicide',
  use_scope: 'agricultural',
  ingredients: 'Glifosato|360|g/L',
  ...overrides,
});

/** Returns a row of uses.csv for the sheet of `createSheetRow`. */
export const createUseRow = (overrides) => ({
  trade_name: 'Ficticio',
  crop: 'Maíz',
  dose: '1-2 L/ha',
  ...overrides,
});

/** Writes `rows` as the source table `tableName`, a key of `SOURCE_TABLES`. */
export const writeSourceTable = (directory, tableName, rows) => {
  const { fileName, columns } = SOURCE_TABLES[tableName];
  const columnNames = Object.keys(columns);
  const cells = rows.map((row) => columnNames.map((name) => row[name]));
  fs.writeFileSync(
    path.join(directory, fileName),
    `\ufeff${Papa.unparse([columnNames, ...cells])}`,
  );
};

/**
 * Creates a sources directory with the real vocabularies and one fictitious registration. The
 * caller removes it.
 * @param {Object<string, object[]>} [rowsByTable] - Rows that replace those of a table.
 */
export const createFictitiousSources = (rowsByTable) => {
  const directory = createTempDirectory();
  fs.cpSync(DEFAULT_SOURCES_DIRECTORY, directory, { recursive: true });
  const tables = {
    registry: [createRegistryRow()],
    companies: [{ name: 'Empresa Ficticia' }],
    sheets: [],
    uses: [],
    residueLimits: [],
    renames: [],
    withdrawn: [],
    ...rowsByTable,
  };
  for (const [tableName, rows] of Object.entries(tables)) {
    writeSourceTable(directory, tableName, rows);
  }
  return directory;
};

/** Returns each product named `tradeName`, merged with its record and the record's child rows. */
export const findProducts = (tables, tradeName) =>
  tables.products
    .filter((product) => product.tradeName === tradeName)
    .map((product) => {
      const selectRows = (rows) => rows.filter(({ recordId }) => recordId === product.recordId);
      return {
        ...tables.records.find(({ id }) => id === product.recordId),
        ...product,
        types: selectRows(tables.recordTypes).map(({ type }) => type),
        scopes: selectRows(tables.recordScopes).map(({ scope }) => scope),
        ingredients: selectRows(tables.recordIngredients),
        groups: selectRows(tables.recordGroups).map(({ scheme, code }) => `${scheme} ${code}`),
        uses: selectRows(tables.uses),
      };
    });

/** Compiles `createFictitiousSources(rowsByTable)`. `product` is the first one named Ficticio. */
export const compileFictitiousSources = (rowsByTable) => {
  const directory = createFictitiousSources(rowsByTable);
  try {
    const { tables, report } = compileCatalog(directory);
    return { tables, report, product: findProducts(tables, 'Ficticio')[0] };
  } finally {
    removeDirectory(directory);
  }
};
