import { join, sqltag as sql } from 'sql-template-tag';
import { FILTER_FIELDS_BY_KIND } from '../../domain/search/productFilter.js';
import { ENTITY_KINDS, selectEntities } from '../search/searchEntities.js';
import { runUnion } from '../search/searchSql.js';

/** Returns the crops, pests, ingredients and companies that `filter` selects. */
export const getFilterEntities = (catalog, filter) => {
  const selects = ENTITY_KINDS.flatMap((kind) => {
    const entityIds = filter[FILTER_FIELDS_BY_KIND[kind]];
    return entityIds?.length > 0 ? selectEntities(kind, sql`id IN (${join(entityIds)})`) : [];
  });
  return runUnion(catalog, selects);
};
