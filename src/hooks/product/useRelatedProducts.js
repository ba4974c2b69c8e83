import { findAlternatives } from '../../services/product/findAlternatives.js';
import {
  countSameIngredientProducts,
  listSameIngredientProducts,
  listSameRegistrationSheets,
} from '../../services/product/relatedProducts.js';
import { useCatalogQuery } from '../queries.js';
import { usePagedCatalogQuery } from '../search/usePagedCatalogQuery.js';

/** Queries `listSameRegistrationSheets`. */
export const useSameRegistrationSheets = (productId) =>
  useCatalogQuery(['sameRegistration', productId], (catalog) =>
    listSameRegistrationSheets(catalog, productId),
  );

/** Queries `countSameIngredientProducts`. */
export const useSameIngredientCount = (productId) =>
  useCatalogQuery(['sameIngredientCount', productId], (catalog) =>
    countSameIngredientProducts(catalog, productId),
  );

/** Pages through `listSameIngredientProducts`. */
export const useSameIngredientProducts = (productId) =>
  usePagedCatalogQuery(['sameIngredients', productId], (catalog, page) =>
    listSameIngredientProducts(catalog, productId, page),
  );

/** Queries `findAlternatives`. */
export const useAlternatives = (product, use) =>
  useCatalogQuery(
    // A catalog update can change the groups of the same product id.
    ['alternatives', product.id, use.id, product.groups, product.hasAllGroups],
    (catalog) => findAlternatives(catalog, product, use),
  );
