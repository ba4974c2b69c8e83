import { useCallback } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { useAppContext } from '../useAppContext.js';
import { usePagedQuery } from '../usePagedQuery.js';

const toQueryKey = (key) => ['catalog', ...key];

/** `usePagedQuery` over `fetchPage(catalogDatabase, page)`. */
export const usePagedCatalogQuery = (key, fetchPage, options) => {
  const { catalog } = useAppContext();
  return usePagedQuery(
    toQueryKey(key),
    (page) => catalog.read((database) => fetchPage(database, page)),
    options,
  );
};

/**
 * Returns a stable `prefetch(key, fetchAllRows)`, which fills the cache of a `usePagedCatalogQuery`
 * whose first page has all of its rows.
 */
export const useSinglePagePrefetch = () => {
  const { catalog } = useAppContext();
  const queryClient = useQueryClient();
  return useCallback(
    (key, fetchAllRows) =>
      queryClient.prefetchInfiniteQuery({
        queryKey: toQueryKey(key),
        queryFn: () => catalog.read(fetchAllRows),
        initialPageParam: { offset: 0 },
        getNextPageParam: () => undefined,
      }),
    [catalog, queryClient],
  );
};
