import { searchProducts } from '../../services/search/searchProducts.js';
import { useSearchListQuery } from './useSearchListQuery.js';

/** Pages through the products that match `text`. See `useSearchListQuery`. */
export const useProductSearch = (text) =>
  useSearchListQuery(['productSearch', text], (catalog, page) =>
    searchProducts(catalog, text, page),
  );
