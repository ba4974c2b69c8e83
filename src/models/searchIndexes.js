const KEY_KINDS = ['product', 'registration', 'crop', 'pest', 'ingredient', 'company'];
const KEYS_PER_BLOCK = 16;

/** An inverted index: one row for each word of each search term, and one for its whole key. */
const TERM_WORD_STATEMENTS = [
  `CREATE TABLE termWords (
    kind TEXT NOT NULL,
    word TEXT NOT NULL,
    entityId TEXT NOT NULL,
    PRIMARY KEY (kind, word, entityId)
  ) WITHOUT ROWID`,
  `INSERT OR IGNORE INTO termWords
  WITH RECURSIVE words (word, kind, entityId, remainder) AS (
    SELECT searchKey, kind, entityId, ltrim(searchWords) || ' ' FROM searchTerms
    UNION ALL
    SELECT substr(remainder, 1, instr(remainder, ' ') - 1), kind, entityId,
      substr(remainder, instr(remainder, ' ') + 1)
    FROM words WHERE remainder <> ''
  )
  SELECT kind, word, entityId FROM words WHERE kind <> 'prohibition'`,
  'CREATE TABLE entityKinds AS SELECT DISTINCT kind FROM termWords',
];

/** The inverse of `termWords`: the words of each entity, each preceded by a space. */
const ENTITY_WORD_STATEMENTS = [
  `CREATE TABLE entityWords (
    kind TEXT NOT NULL,
    entityId TEXT NOT NULL,
    words TEXT NOT NULL,
    PRIMARY KEY (entityId, kind)
  ) WITHOUT ROWID`,
  `INSERT INTO entityWords SELECT kind, entityId, ' ' || group_concat(word, ' ')
  FROM termWords GROUP BY entityId, kind`,
];

const buildTrigramInsert = (kind) => `INSERT INTO searchTrigrams
  SELECT trigram, '${kind}', group_concat(blockId)
  FROM (SELECT DISTINCT blockId, substr(searchKey, position, 3) AS trigram
    FROM searchBlocks CROSS JOIN sortedKeys USING (keyKind) CROSS JOIN keyPositions
    WHERE keyKind = '${kind}' AND searchKey BETWEEN firstKey AND lastKey
      AND position <= length(searchKey) - 2)
  GROUP BY trigram`;

/**
 * A trigram index of every searchable key. A block is a range of consecutive keys of one kind.
 * Listing blocks instead of keys halves the index. `blockIds` is a comma-separated list.
 * One test of `joinedKeys` rejects a block without reading its rows.
 */
const TRIGRAM_STATEMENTS = [
  `CREATE TABLE sortedKeys AS
  SELECT kind AS keyKind, searchKey FROM searchTerms
  UNION SELECT 'product', searchKey FROM products
  UNION SELECT 'registration', registrationKey FROM records WHERE registrationKey IS NOT NULL
  ORDER BY 1, 2`,
  `CREATE TABLE searchBlocks (
    blockId INTEGER PRIMARY KEY,
    keyKind TEXT NOT NULL,
    firstKey TEXT NOT NULL,
    lastKey TEXT NOT NULL,
    joinedKeys TEXT NOT NULL
  )`,
  `INSERT INTO searchBlocks (keyKind, firstKey, lastKey, joinedKeys)
  SELECT keyKind, min(searchKey), max(searchKey), group_concat(searchKey, ' ') FROM sortedKeys
  GROUP BY keyKind, rowid / ${KEYS_PER_BLOCK} ORDER BY 1, 2`,
  'CREATE INDEX searchBlocksByKind ON searchBlocks (keyKind)',
  'CREATE INDEX sortedKeysByKey ON sortedKeys (keyKind, searchKey)',
  `CREATE TABLE searchTrigrams (
    trigram TEXT NOT NULL,
    keyKind TEXT NOT NULL,
    blockIds TEXT NOT NULL,
    PRIMARY KEY (trigram, keyKind)
  ) WITHOUT ROWID`,
  'CREATE TABLE keyPositions (position INTEGER PRIMARY KEY)',
  `INSERT INTO keyPositions
  WITH RECURSIVE positions (position) AS (
    SELECT max(length(searchKey)) FROM sortedKeys
    UNION ALL SELECT position - 1 FROM positions WHERE position > 1
  )
  SELECT position FROM positions`,
  ...KEY_KINDS.map(buildTrigramInsert),
  'DROP TABLE keyPositions',
  'DROP TABLE sortedKeys',
];

/** The statements that derive the tables of the text search. */
export const SEARCH_INDEX_STATEMENTS = [
  ...TRIGRAM_STATEMENTS,
  ...TERM_WORD_STATEMENTS,
  ...ENTITY_WORD_STATEMENTS,
];
