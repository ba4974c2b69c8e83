import { join, sqltag as sql } from 'sql-template-tag';
import { buildPrefixSql } from './searchSql.js';

/**
 * Builds the SELECTs of the kinds of entity that each keyword matches, and of the crop names of
 * several words in the query. `searchKey` is the stem, and `value` tells that it is a crop's name.
 */
export const selectKeywordKinds = ({ keywords, phraseKeys }) => [
  ...keywords.map(
    ({ stem, singularKeys }) => sql`SELECT 'keywordKinds' AS rowType, kind, ${stem} AS searchKey,
      EXISTS (SELECT 1 FROM searchTerms WHERE kind = 'crop' AND searchKey IN (${join(singularKeys)}))
        AS value
    FROM entityKinds WHERE EXISTS (SELECT 1 FROM termWords
      WHERE kind = entityKinds.kind AND ${buildPrefixSql('word', stem)})`,
  ),
  sql`SELECT 'keywordKinds', kind, searchKey, 1 FROM searchTerms
    WHERE kind = 'crop' AND searchKey IN (${join(phraseKeys)}) AND searchWords GLOB ' * *'`,
];

/**
 * Selects the entities of `kind` with a word that starts with the keyword. A crop's whole name
 * selects crops by that whole word (`papas` is not papaya), and only the pests whose whole name is
 * in `queryKey` (`trips en cebolla` is not trips de la cebolla on another crop).
 */
const selectEntityIds = ({ stem, singularKeys }, kind, isCropName, queryKey) => {
  if (kind === 'pest' && isCropName) {
    return sql`(SELECT entityId FROM searchTerms
      WHERE kind = 'pest' AND instr(${queryKey}, searchKey) AND instr(searchKey, ${stem}))`;
  }
  const condition =
    kind === 'crop' && isCropName
      ? sql`word IN (${join(singularKeys)})`
      : buildPrefixSql('word', stem);
  return sql`(SELECT entityId FROM termWords WHERE ${condition} AND kind = ${kind})`;
};

/**
 * Adds `isCropName` and `entityIds` to each keyword: a subquery for each kind of entity that it
 * matches. A crop name of several words is added as one more keyword, so that `chile bell` is not
 * read as chile and a pest that starts with `bell`.
 * @param {object} query - A `SearchQuery`.
 * @param {object[]} rows - The rows of `selectKeywordKinds`.
 */
export const resolveKeywords = ({ key, keywords }, rows) => {
  const cropPhrases = rows
    .filter(({ searchKey }) => !keywords.some(({ stem }) => stem === searchKey))
    .map(({ searchKey }) => ({ stem: searchKey, singularKeys: [searchKey], isPhrase: true }));

  return [...keywords, ...cropPhrases].map((keyword) => {
    const keywordRows = rows.filter(({ searchKey }) => searchKey === keyword.stem);
    const isCropName = Boolean(keywordRows.at(-1)?.value);
    const entityIds = Object.fromEntries(
      keywordRows.map(({ kind }) => [kind, selectEntityIds(keyword, kind, isCropName, key)]),
    );
    return { ...keyword, isCropName, entityIds };
  });
};
