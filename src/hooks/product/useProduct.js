import { getProduct } from '../../services/product/getProduct.js';
import { useCatalogPrefetch, useCatalogQuery } from '../queries.js';

const getProductKey = (productId) => ['product', productId ?? null];

/** Queries `getProduct`. `data` is null for a withdrawn product and when `productId` is absent. */
export const useProduct = (productId, options) =>
  useCatalogQuery(getProductKey(productId), (catalog) => getProduct(catalog, productId), {
    enabled: Boolean(productId),
    initialData: productId ? undefined : null,
    ...options,
  });

/** Returns `prefetchProduct(productId)`, after which `useProduct` has its data at once. */
export const useProductPrefetch = () => {
  const prefetch = useCatalogPrefetch();
  return (productId) =>
    prefetch(getProductKey(productId), (catalog) => getProduct(catalog, productId));
};
