import { useCallback } from 'react';
import { useInfiniteQuery } from '@tanstack/react-query';

const PAGE_SIZE = 40;

const flattenPages = ({ pages }) => pages.flat();

/**
 * Reads a long list through `fetchPage({limit, offset})`.
 * @returns {{query: object, loadNextPage: Function}} `query.data` holds the rows read so far.
 */
export const usePagedQuery = (queryKey, fetchPage, options) => {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: offset }) => fetchPage({ limit: PAGE_SIZE, offset }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined,
    select: flattenPages,
    ...options,
  });
  const { hasNextPage, fetchNextPage } = query;
  const loadNextPage = useCallback(() => {
    if (hasNextPage) fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);
  return { query, loadNextPage };
};
