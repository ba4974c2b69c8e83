import { CATALOG_TABLES } from '../domain/catalog/tables.js';

const buildColumnSql = ([name, { type, isNullable, isUnique }]) =>
  `${name} ${type.toUpperCase()}${isNullable ? '' : ' NOT NULL'}${isUnique ? ' UNIQUE' : ''}`;

const buildTableSql = ([name, { columns, primaryKey }]) => {
  const usesRowId = primaryKey.length === 1 && columns[primaryKey[0]].type === 'integer';
  const definitions = [
    ...Object.entries(columns).map(buildColumnSql),
    `PRIMARY KEY (${primaryKey.join(', ')})`,
  ];
  return `CREATE TABLE ${name} (${definitions.join(', ')})${usesRowId ? '' : ' WITHOUT ROWID'}`;
};

/** The statements that create an empty catalog database, derived from the catalog format. */
export const CATALOG_TABLE_STATEMENTS = [
  `CREATE TABLE catalogMeta (
    version INTEGER NOT NULL,
    publishedAt TEXT NOT NULL,
    productCount INTEGER NOT NULL,
    schemaVersion INTEGER NOT NULL
  )`,
  ...Object.entries(CATALOG_TABLES).map(buildTableSql),
];
