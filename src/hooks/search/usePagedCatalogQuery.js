import { useInfiniteQuery } from '@tanstack/react-query';
import { useAppContext } from '../useAppContext.js';

const PAGE_SIZE = 40;

const flattenPages = ({ pages }) => pages.flat();

/**
 * Reads a long list through `fetchPage(catalogDatabase, {limit, offset})`.
 * @returns {{query: object, loadNextPage: Function}} `query.data` holds the rows read so far.
 */
export const usePagedCatalogQuery = (key, fetchPage, options) => {
  const { catalog } = useAppContext();
  const query = useInfiniteQuery({
    queryKey: ['catalog', ...key],
    queryFn: ({ pageParam: offset }) =>
      catalog.read((database) => fetchPage(database, { limit: PAGE_SIZE, offset })),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined,
    select: flattenPages,
    ...options,
  });
  const loadNextPage = () => {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  };
  return { query, loadNextPage };
};
