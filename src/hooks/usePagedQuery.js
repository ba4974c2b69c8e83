import { useCallback } from 'react';
import { useInfiniteQuery } from '@tanstack/react-query';

const PAGE_SIZE = 40;

const flattenPages = ({ pages }) => pages.flat();

/** Builds the options of an infinite query over `fetchPage({limit, offset, previousRow})`. */
export const createPagedQuery = (queryKey, fetchPage, firstPageSize = PAGE_SIZE) => ({
  queryKey,
  queryFn: ({ pageParam }) => fetchPage(pageParam),
  initialPageParam: { limit: firstPageSize, offset: 0 },
  getNextPageParam: (lastPage, _pages, { limit, offset }) =>
    lastPage.length === limit
      ? { limit: PAGE_SIZE, offset: offset + limit, previousRow: lastPage.at(-1) }
      : undefined,
});

/**
 * Reads a long list through `createPagedQuery`. Other options go to `useInfiniteQuery`.
 * @returns {{query: object, loadNextPage: Function}} `query.data` holds the rows read so far.
 */
export const usePagedQuery = (queryKey, fetchPage, { firstPageSize, ...options } = {}) => {
  const query = useInfiniteQuery({
    ...createPagedQuery(queryKey, fetchPage, firstPageSize),
    select: flattenPages,
    ...options,
  });
  const { hasNextPage, fetchNextPage } = query;
  const loadNextPage = useCallback(() => {
    if (hasNextPage) fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);
  return { query, loadNextPage };
};
