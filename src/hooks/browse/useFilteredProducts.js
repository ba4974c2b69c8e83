import { keepPreviousData } from '@tanstack/react-query';
import {
  countFilteredProducts,
  listFilteredProducts,
} from '../../services/browse/filterProducts.js';
import { useCatalogQuery } from '../queries.js';
import { usePagedCatalogQuery } from '../search/usePagedCatalogQuery.js';

/** Queries the number of products that match `filter`, keeping the last count while it changes. */
export const useFilteredProductCount = (filter) =>
  useCatalogQuery(['filterCount', filter], (catalog) => countFilteredProducts(catalog, filter), {
    placeholderData: keepPreviousData,
  });

/** Pages through the products that match `filter`. See `usePagedCatalogQuery`. */
export const useFilteredProducts = (filter) =>
  usePagedCatalogQuery(['filteredProducts', filter], (catalog, page) =>
    listFilteredProducts(catalog, filter, page),
  );
