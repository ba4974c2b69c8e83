import { useCallback } from 'react';
import { localizeProduct } from '../../domain/product/localizeProduct.js';
import { useTranslation } from '../useTranslation.js';
import { useProduct } from './useProduct.js';

/** `useProduct` with the catalog's names in the interface language. */
export const useLocalizedProduct = (productId) => {
  const { language } = useTranslation();
  const select = useCallback((product) => localizeProduct(product, language), [language]);
  return useProduct(productId, { select });
};
