import { join, raw, sqltag as sql } from 'sql-template-tag';
import { inlineInteger, runUnion } from './searchSql.js';

const TRIGRAM_LENGTH = 3;

/** Bounds the cost of a lookup. Any subset of a key's trigrams finds all of its matches. */
const MAX_TRIGRAM_COUNT = 12;

/**
 * The blocks of keys of one kind that can contain `searchKey`.
 * @typedef {object} BlockList
 * @property {string} kind - `product`, `registration` or a kind of search term.
 * @property {string} searchKey
 * @property {string} value - Comma-separated ids of `searchBlocks`.
 */

const isIndexed = (key) => key.length >= TRIGRAM_LENGTH;

const listTrigrams = (key) => {
  const trigrams = new Set();
  for (let end = key.length; end >= TRIGRAM_LENGTH && trigrams.size < MAX_TRIGRAM_COUNT; end -= 1) {
    trigrams.add(key.slice(end - TRIGRAM_LENGTH, end));
  }
  return [...trigrams];
};

/**
 * Builds a SELECT of `BlockList` rows for each of `keys`: of every kind that has all the trigrams
 * of the key, the blocks of the rarest one. `min` makes `blockIds` come from that trigram's row.
 */
export const selectBlockLists = (keys) =>
  [...new Set(keys)].filter(isIndexed).map((key) => {
    const trigrams = listTrigrams(key);
    return sql`SELECT 'blockLists' AS rowType, keyKind AS kind, ${key} AS searchKey, blockIds AS value
      FROM searchTrigrams WHERE trigram IN (${join(trigrams)}) GROUP BY keyKind
      HAVING count(*) = ${inlineInteger(trigrams.length)} AND min(length(blockIds))`;
  });

/** Returns the `BlockList` rows of `keys`. */
export const findBlockLists = (catalog, keys) => runUnion(catalog, selectBlockLists(keys));

const getBlockIds = (blockLists, kind, key) =>
  blockLists.find((list) => list.kind === kind && list.searchKey === key)?.value ?? '';

/** Tells whether any key of `kind` can contain `key`. */
export const canContainKey = (blockLists, kind, key) =>
  !isIndexed(key) || getBlockIds(blockLists, kind, key) !== '';

const getKeySource = (kind) => {
  if (kind === 'product') return ['products', 'searchKey', '1'];
  if (kind === 'registration') return ['records', 'registrationKey', '1'];
  return ['searchTerms', 'searchKey', `kind = '${kind}'`];
};

/**
 * Builds the FROM and WHERE clauses of the rows of `kind` whose key contains `key`. A key shorter
 * than a trigram tests every block of `kind`.
 */
export const buildSubstringSql = (blockLists, kind, key) => {
  const [tableName, columnName, condition] = getKeySource(kind);
  const blockCondition = isIndexed(key)
    ? `blockId IN (${getBlockIds(blockLists, kind, key)})`
    : `keyKind = '${kind}'`;
  return sql`FROM searchBlocks
    CROSS JOIN ${raw(tableName)} ON ${raw(columnName)} BETWEEN firstKey AND lastKey
    WHERE ${raw(blockCondition)} AND instr(joinedKeys, ${key})
      AND ${raw(condition)} AND instr(${raw(columnName)}, ${key})`;
};
