import { sqltag as sql } from 'sql-template-tag';
import { parseSearchQuery } from '../../domain/search/searchQuery.js';
import { selectTermMatches } from '../search/searchEntities.js';
import { runQuery } from '../search/searchSql.js';
import { buildSubstringSql, findBlockLists } from '../search/substringIndex.js';

/**
 * Returns the ids of the crops whose name or synonym matches `text`, best first. Unlike the global
 * search it includes crops without products, which can still have residue limits.
 */
export const searchCropIds = async (catalog, text) => {
  const query = parseSearchQuery(text);
  if (query.key === '') return [];
  const blockLists = await findBlockLists(catalog, [query.key]);
  const matches = selectTermMatches(
    'crop',
    query,
    buildSubstringSql(blockLists, 'crop', query.key),
  );
  const rows = await runQuery(
    catalog,
    sql`SELECT entityId FROM (${matches}) ORDER BY matchRank, entityId`,
  );
  return rows.map(({ entityId }) => entityId);
};
