import { useCallback } from 'react';
import { useInfiniteQuery } from '@tanstack/react-query';

const PAGE_SIZE = 40;

const flattenPages = ({ pages }) => pages.flat();

/**
 * Reads a long list through `fetchPage({limit, offset, previousRow})`.
 * @returns {{query: object, loadNextPage: Function}} `query.data` holds the rows read so far.
 */
export const usePagedQuery = (queryKey, fetchPage, options) => {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ limit: PAGE_SIZE, ...pageParam }),
    initialPageParam: { offset: 0 },
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE
        ? { offset: pages.length * PAGE_SIZE, previousRow: lastPage.at(-1) }
        : undefined,
    select: flattenPages,
    ...options,
  });
  const { hasNextPage, fetchNextPage } = query;
  const loadNextPage = useCallback(() => {
    if (hasNextPage) fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);
  return { query, loadNextPage };
};
