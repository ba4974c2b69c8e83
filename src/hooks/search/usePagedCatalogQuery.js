import { useCallback } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { useAppContext } from '../useAppContext.js';
import { createPagedQuery, usePagedQuery } from '../usePagedQuery.js';

const toQueryKey = (key) => ['catalog', ...key];

const bindCatalog = (catalog, fetchPage) => (page) =>
  catalog.read((database) => fetchPage(database, page));

/** `usePagedQuery` over `fetchPage(catalogDatabase, page)`. */
export const usePagedCatalogQuery = (key, fetchPage, options) => {
  const { catalog } = useAppContext();
  return usePagedQuery(toQueryKey(key), bindCatalog(catalog, fetchPage), options);
};

/** Returns a stable `prefetch(key, fetchPage)`, which fills the cache of a `usePagedCatalogQuery`. */
export const usePagedCatalogPrefetch = () => {
  const { catalog } = useAppContext();
  const queryClient = useQueryClient();
  return useCallback(
    (key, fetchPage) =>
      queryClient.prefetchInfiniteQuery(
        createPagedQuery(toQueryKey(key), bindCatalog(catalog, fetchPage)),
      ),
    [catalog, queryClient],
  );
};
