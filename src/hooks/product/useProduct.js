import { getProduct } from '../../services/product/getProduct.js';
import { useCatalogPrefetch, useCatalogQuery } from '../queries.js';

/** Queries `getProduct`. `data` is null for a withdrawn product and when `productId` is absent. */
export const useProduct = (productId, options) =>
  useCatalogQuery(['product', productId ?? null], (catalog) => getProduct(catalog, productId), {
    enabled: Boolean(productId),
    initialData: productId ? undefined : null,
    ...options,
  });

/** Returns `prefetchProduct(productId)`, after which `useProduct` has its data at once. */
export const useProductPrefetch = () => {
  const prefetch = useCatalogPrefetch();
  return (productId) =>
    prefetch(['product', productId], (catalog) => getProduct(catalog, productId));
};
