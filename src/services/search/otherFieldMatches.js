import partition from 'lodash-es/partition.js';
import sortBy from 'lodash-es/sortBy.js';
import { join, raw, sqltag as sql } from 'sql-template-tag';
import { MATCH_RANKS } from '../../domain/search/searchQuery.js';
import {
  buildProductCondition,
  buildUseMatch,
  findAnchor,
  listRecordSelects,
} from './keywordMatches.js';
import { buildUseColumns, NO_USE_COLUMNS } from './matchedUse.js';
import { buildLeadingRowsSql, HAS_USE_TABLE_COLUMN } from './searchSql.js';
import { buildSubstringSql, canContainKey } from './substringIndex.js';

const SQL_FALSE = raw('0');
const SQL_TRUE = raw('1');
const LIST_ORDER = raw('ORDER BY hasUseTable DESC, sortOrder');
const MATCH_COLUMNS = raw(`sortOrder, hasUseTable, ${MATCH_RANKS.otherFields} AS matchRank`);

/**
 * A LIMIT stops SQLite from merging a subquery into the outer query. The subquery then keeps its
 * order, and computes each column once.
 */
const NO_FLATTENING = raw('LIMIT -1 OFFSET 0');

const selectNumberRecords = ({ key, isNumberPart }, { blockLists }) =>
  isNumberPart && canContainKey(blockLists, 'registration', key)
    ? sql`SELECT id ${buildSubstringSql(blockLists, 'registration', key)}`
    : null;

/** Selects a superset of the matches, in list order, from indexes alone. */
const selectCandidates = (plan, anchor, numberRecords) => {
  const recordSelects = anchor ? listRecordSelects(anchor) : [];
  if (numberRecords) recordSelects.push(numberRecords);
  const sources = [
    anchor && buildSubstringSql(plan.blockLists, 'product', anchor.stem),
    recordSelects.length > 0 &&
      sql`FROM products WHERE recordId IN (${join(recordSelects, ' UNION ALL ')})`,
  ];
  const selects = sources
    .filter(Boolean)
    .map((source) => sql`SELECT sortOrder, ${HAS_USE_TABLE_COLUMN} ${source}`);
  return sql`${join(selects, ' UNION ')} ${LIST_ORDER} ${NO_FLATTENING}`;
};

/**
 * Selects the products whose name does not contain the query, but whose registration number does,
 * or that match every keyword in some field. A crop and a pest must be those of one use row. The
 * candidates are tested and returned in list order, only until `page` is filled.
 * @returns {?object} Null when no product can match in this way.
 */
export const selectByOtherFields = (query, plan, page) => {
  const anchor = findAnchor(plan.keywords);
  const numberRecords = selectNumberRecords(query, plan);
  if (!anchor && !numberRecords) return null;

  // Longer keywords reject more candidates, so they are tested first.
  const [useKeywords, productKeywords] = partition(
    sortBy(anchor ? plan.keywords : [], ({ stem }) => -stem.length),
    ({ entityIds }) => entityIds.crop ?? entityIds.pest,
  );
  const matchesNumber = numberRecords ? sql`+recordId IN (${numberRecords})` : SQL_FALSE;
  const matchesKeywords = join([SQL_TRUE, ...productKeywords.map(buildProductCondition)], ' AND ');
  const source = sql`FROM (${selectCandidates(plan, anchor, numberRecords)})
    CROSS JOIN products USING (sortOrder)
    WHERE NOT instr(searchKey, ${query.key}) AND (${matchesNumber} OR ${matchesKeywords})`;
  const limit = buildLeadingRowsSql(page);
  if (useKeywords.length === 0) {
    return sql`SELECT ${MATCH_COLUMNS}, ${NO_USE_COLUMNS} ${source} ${limit}`;
  }

  const useMatch = buildUseMatch(useKeywords);
  const matches = sql`SELECT * FROM (SELECT sortOrder, hasUseTable, recordId,
      ${matchesNumber} AS matchesNumber, ${useMatch.productColumns} ${source} ${NO_FLATTENING}) AS tested
    WHERE matchesNumber OR ${useMatch.needsNoUse}
      OR EXISTS (SELECT 1 FROM uses WHERE recordId = tested.recordId AND ${useMatch.matchesUse})
    ${limit}`;
  return sql`SELECT ${MATCH_COLUMNS}, ${buildUseColumns(query, plan, useMatch)}
    FROM (${matches}) LEFT JOIN uses USING (recordId)
    WHERE matchesNumber OR ${useMatch.matchesUse} GROUP BY sortOrder ${LIST_ORDER}`;
};
