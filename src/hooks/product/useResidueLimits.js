import { useCallback } from 'react';
import { localizeCropRows } from '../../domain/product/localizeProduct.js';
import { listResidueLimits } from '../../services/product/listResidueLimits.js';
import { useCatalogQuery } from '../queries.js';
import { useTranslation } from '../useTranslation.js';

/** Queries `listResidueLimits`, with the crops named and ordered in the interface language. */
export const useResidueLimits = (productId, options) => {
  const { language } = useTranslation();
  const select = useCallback((limits) => localizeCropRows(limits, language), [language]);
  return useCatalogQuery(
    ['residueLimits', productId],
    (catalog) => listResidueLimits(catalog, productId),
    { select, ...options },
  );
};
