import { sqltag as sql } from 'sql-template-tag';
import { parseSearchQuery } from '../../domain/search/searchQuery.js';
import { runQuery, selectTermMatches } from '../search/searchSql.js';

/**
 * Returns the ids of the crops whose name or synonym matches `text`, best first. Unlike the global
 * search it includes crops without products, which can still have residue limits.
 */
export const searchCropIds = async (catalog, text) => {
  const query = parseSearchQuery(text);
  if (query.key === '') return [];
  const rows = await runQuery(
    catalog,
    sql`SELECT entityId FROM (${selectTermMatches('crop', query)}) ORDER BY matchRank, entityId`,
  );
  return rows.map(({ entityId }) => entityId);
};
