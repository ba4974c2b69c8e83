import range from 'lodash-es/range.js';
import { join, sqltag as sql } from 'sql-template-tag';
import { isStopWord, listTypeWords } from '../../domain/search/searchQuery.js';
import { hasMatches } from '../../domain/search/searchResults.js';
import { correctWord } from '../../domain/search/spelling.js';
import { splitWords } from '../../domain/text.js';
import { searchCatalog } from './searchCatalog.js';
import { buildPageSql, runQuery, selectProductsByName } from './searchSql.js';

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

/** Returns the likely spelling of a query that has no matches, or null if that has none either. */
export const suggestSpelling = async (catalog, text) => {
  const words = splitWords(text);
  if (words.length > MAX_WORD_COUNT) return null;
  const corrections = await Promise.all(words.map((word) => findCorrection(catalog, word)));
  const suggestion = corrections.join(' ');
  if (suggestion === words.join(' ')) return null;
  return hasMatches(await searchCatalog(catalog, suggestion)) ? suggestion : null;
};
