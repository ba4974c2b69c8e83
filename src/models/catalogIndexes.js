/** An inverted index: one row for each word of each search term, and one for its whole key. */
const TERM_WORD_STATEMENTS = [
  `CREATE TABLE termWords (
    word TEXT NOT NULL,
    kind TEXT NOT NULL,
    entityId TEXT NOT NULL,
    PRIMARY KEY (word, kind, entityId)
  ) WITHOUT ROWID`,
  `INSERT OR IGNORE INTO termWords
  WITH RECURSIVE words (word, kind, entityId, remainder) AS (
    SELECT searchKey, kind, entityId, ltrim(searchWords) || ' ' FROM searchTerms
    UNION ALL
    SELECT substr(remainder, 1, instr(remainder, ' ') - 1), kind, entityId,
      substr(remainder, instr(remainder, ' ') + 1)
    FROM words WHERE remainder <> ''
  )
  SELECT word, kind, entityId FROM words`,
];

/**
 * The search keys of each 16 consecutive products, joined. A scan's cost is mostly per row, so a
 * substring search scans these rows and then reads only the products of the blocks that match.
 */
const PRODUCT_BLOCKS_STATEMENT = `CREATE TABLE productBlocks AS
  SELECT min(sortOrder) AS firstSortOrder, max(sortOrder) AS lastSortOrder,
    group_concat(searchKey) AS searchKeys
  FROM products GROUP BY sortOrder / 16`;

/** The statements that index a catalog database, run after its rows are inserted. */
export const CATALOG_INDEX_STATEMENTS = [
  'CREATE INDEX productsByRecord ON products (recordId)',
  'CREATE INDEX productsBySearchKey ON products (searchKey, recordId)',
  'CREATE INDEX recordsByRegistration ON records (registrationKey)',
  'CREATE INDEX recordsByComposition ON records (compositionKey)',
  'CREATE INDEX recordsByCompany ON records (companyId)',
  'CREATE INDEX recordsByHolder ON records (holderId)',
  'CREATE INDEX recordTypesByType ON recordTypes (type)',
  'CREATE INDEX recordIngredientsByIngredient ON recordIngredients (ingredientId)',
  'CREATE INDEX usesByCrop ON uses (cropId, pestId)',
  'CREATE INDEX usesByPest ON uses (pestId)',
  ...TERM_WORD_STATEMENTS,
  PRODUCT_BLOCKS_STATEMENT,
];
