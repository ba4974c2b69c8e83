/** The value of a `recordGroups` row in a filter's `groups`. */
const GROUP_ID_SQL = "coalesce(rotationKey, scheme || ' ' || code)";

const selectValueList = (valueSql, tableName) =>
  `(SELECT printf('|%s|', group_concat(${valueSql}, '|')) FROM ${tableName}
    WHERE recordId = records.id)`;

/**
 * A facet is one combination of the filter fields that have few values, each written as `|a|b|`.
 * `recordListings` gives each record its facet, and its `listOrder`: the rank of its first product
 * in a product list.
 */
const FACET_STATEMENTS = [
  `CREATE TABLE recordFacets AS
  SELECT id AS recordId, productCount,
    printf('|%s|', toxCategory) AS toxCategories, printf('|%s|', formulationId) AS formulationIds,
    ${selectValueList('type', 'recordTypes')} AS types,
    ${selectValueList('scope', 'recordScopes')} AS scopes,
    ${selectValueList(GROUP_ID_SQL, 'recordGroups')} AS groupIds
  FROM records WHERE id IN (SELECT recordId FROM products)
  ORDER BY hasUseTable DESC, (SELECT min(sortOrder) FROM products WHERE recordId = records.id)`,
  `CREATE TABLE facets (
    facetId INTEGER PRIMARY KEY,
    toxCategories TEXT, formulationIds TEXT, types TEXT, scopes TEXT, groupIds TEXT,
    productCount INTEGER NOT NULL
  )`,
  `INSERT INTO facets
  SELECT NULL, toxCategories, formulationIds, types, scopes, groupIds, sum(productCount)
  FROM recordFacets GROUP BY toxCategories, formulationIds, types, scopes, groupIds`,
  `CREATE INDEX recordFacetsByValues
  ON recordFacets (toxCategories, formulationIds, types, scopes, groupIds)`,
  `CREATE TABLE recordListings (
    recordId INTEGER PRIMARY KEY,
    facetId INTEGER NOT NULL,
    listOrder INTEGER NOT NULL
  )`,
  `INSERT INTO recordListings SELECT recordId, facetId, recordFacets.rowid
  FROM facets CROSS JOIN recordFacets USING (toxCategories, formulationIds, types, scopes, groupIds)`,
  'DROP TABLE recordFacets',
  'CREATE INDEX recordListingsByFacet ON recordListings (facetId, listOrder)',
];

/** Finds the first records of a list among those whose registration number has a given prefix. */
const REGISTRATION_LISTING_STATEMENTS = [
  `CREATE TABLE registrationListings (
    registrationKey TEXT NOT NULL,
    listOrder INTEGER NOT NULL,
    recordId INTEGER NOT NULL,
    PRIMARY KEY (registrationKey, listOrder)
  ) WITHOUT ROWID`,
  `INSERT INTO registrationListings SELECT registrationKey, listOrder, recordId
  FROM records JOIN recordListings ON recordId = id WHERE registrationKey IS NOT NULL`,
  'CREATE INDEX registrationListingsByOrder ON registrationListings (listOrder)',
];

/** Few records have a use table, so a lookup here is much cheaper than one in `records`. */
const USE_TABLE_RECORD_STATEMENTS = [
  'CREATE TABLE useTableRecords (recordId INTEGER PRIMARY KEY)',
  'INSERT INTO useTableRecords SELECT id FROM records WHERE hasUseTable',
];

const COUNT_STATEMENTS = [
  `CREATE TABLE typeCounts AS SELECT type, sum(productCount) AS productCount
  FROM recordTypes JOIN records ON id = recordId GROUP BY type`,
  `CREATE TABLE groupIngredients AS
  SELECT ${GROUP_ID_SQL} AS groupId, scheme, CAST(code AS INTEGER) AS groupNumber, ingredientId,
    count(*) AS recordCount
  FROM recordGroups GROUP BY groupId, ingredientId`,
];

/** The statements that derive the tables that filter, count and order product lists. */
export const LIST_INDEX_STATEMENTS = [
  ...FACET_STATEMENTS,
  ...REGISTRATION_LISTING_STATEMENTS,
  ...USE_TABLE_RECORD_STATEMENTS,
  ...COUNT_STATEMENTS,
];
