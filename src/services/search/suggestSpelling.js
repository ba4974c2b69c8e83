import range from 'lodash-es/range.js';
import { join, sqltag as sql } from 'sql-template-tag';
import { listTypeWords, MATCH_RANKS } from '../../domain/search/searchQuery.js';
import { hasMatches } from '../../domain/search/searchResults.js';
import { correctWord, listShorterQueries } from '../../domain/search/spelling.js';
import { isStopWord } from '../../domain/search/words.js';
import { splitWords } from '../../domain/text.js';
import { searchCatalog } from './searchCatalog.js';
import { buildPageSql, runQuery } from './searchSql.js';
import { buildSubstringSql, findBlockLists } from './substringIndex.js';

const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,30}$/;
const MAX_WORD_COUNT = 5;
const CANDIDATE_PAGE = { limit: 15 };

/** Keeps the rows of `source` whose `searchWords` share the most letter pairs with `word`. */
const selectMostSimilar = (source, word) => {
  const letterPairs = range(word.length).map((start) => ` ${word}`.slice(start, start + 2));
  const sharedPairCount = join(
    letterPairs.map((pair) => sql`(instr(searchWords, ${pair}) > 0)`),
    ' + ',
  );
  return sql`SELECT * FROM (SELECT DISTINCT searchWords FROM (${source})
    ORDER BY ${sharedPairCount} DESC, length(searchWords) ${buildPageSql(CANDIDATE_PAGE)})`;
};

/** Lists words from the names that contain a half of `word`: one typing error leaves one intact. */
const listCandidateWords = async (catalog, word) => {
  const halfLength = Math.floor(word.length / 2);
  const [head, tail] = [word.slice(0, halfLength), word.slice(-halfLength)];
  const terms = sql`SELECT searchWords FROM searchTerms
    WHERE instr(searchKey, ${head}) OR instr(searchKey, ${tail})`;
  const blockLists = await findBlockLists(catalog, [head, tail]);
  const selectProductsByName = (key) =>
    sql`SELECT sortOrder ${buildSubstringSql(blockLists, 'product', key)}`;
  const products = sql`SELECT searchWords FROM products
    WHERE sortOrder IN (${selectProductsByName(head)} UNION ALL ${selectProductsByName(tail)})`;
  const rows = await runQuery(
    catalog,
    sql`${selectMostSimilar(terms, word)} UNION ALL ${selectMostSimilar(products, word)}`,
  );
  return rows.flatMap((row) => splitWords(row.searchWords));
};

const findCorrection = async (catalog, word) =>
  CORRECTABLE_WORD_PATTERN.test(word) && !isStopWord(word)
    ? correctWord(word, [...listTypeWords(), ...(await listCandidateWords(catalog, word))])
    : word;

const isNamedByWord = ({ matchRank, tradeName = '' }, word) =>
  matchRank === MATCH_RANKS.exact || splitWords(tradeName)[0] === word;

/** Almost any word is part of some name, so a single word must be a whole name or a brand. */
const findShorterQuery = async (catalog, words) => {
  for (const text of listShorterQueries(words)) {
    const { groups } = await searchCatalog(catalog, text);
    const bestMatch = groups[0]?.items[0];
    if (bestMatch && (text.includes(' ') || isNamedByWord(bestMatch, text))) return text;
  }
  return null;
};

/**
 * For a query without matches, returns one that has some: its likely spelling, or else the query
 * with fewer words. Returns null when there is none.
 */
export const suggestSpelling = async (catalog, text) => {
  const words = splitWords(text);
  if (words.length > MAX_WORD_COUNT) return null;
  const corrections = await Promise.all(words.map((word) => findCorrection(catalog, word)));
  const correctedText = corrections.join(' ');
  const isCorrected = correctedText !== words.join(' ');
  if (isCorrected && hasMatches(await searchCatalog(catalog, correctedText))) return correctedText;
  return findShorterQuery(catalog, words);
};
