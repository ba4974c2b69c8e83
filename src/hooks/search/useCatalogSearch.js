import { keepPreviousData } from '@tanstack/react-query';
import { searchCatalog } from '../../services/search/searchCatalog.js';
import { useCatalogQuery } from '../queries.js';

/**
 * Queries the global search results of `text`. The previous results stay until these arrive, and
 * each text has its own cache entry, so a late answer never replaces a newer one.
 */
export const useCatalogSearch = (text) =>
  useCatalogQuery(['search', text], (catalog) => searchCatalog(catalog, text), {
    placeholderData: keepPreviousData,
  });
