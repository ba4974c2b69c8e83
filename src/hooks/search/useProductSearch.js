import { searchProducts } from '../../services/search/searchProducts.js';
import { SEARCH_LIST_OPTIONS, usePagedCatalogQuery } from './usePagedCatalogQuery.js';

/** Pages through the products that match `text`. See `usePagedCatalogQuery`. */
export const useProductSearch = (text) =>
  usePagedCatalogQuery(
    ['productSearch', text],
    (catalog, page) => searchProducts(catalog, text, page),
    SEARCH_LIST_OPTIONS,
  );
