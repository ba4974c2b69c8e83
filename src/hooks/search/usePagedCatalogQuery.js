import { useAppContext } from '../useAppContext.js';
import { usePagedQuery } from '../usePagedQuery.js';

/** `usePagedQuery` over `fetchPage(catalogDatabase, page)`. */
export const usePagedCatalogQuery = (key, fetchPage, options) => {
  const { catalog } = useAppContext();
  return usePagedQuery(
    ['catalog', ...key],
    (page) => catalog.read((database) => fetchPage(database, page)),
    options,
  );
};
