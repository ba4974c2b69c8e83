import { keepPreviousData } from '@tanstack/react-query';
import { searchEntities } from '../../services/search/searchEntities.js';
import { useCatalogQuery } from '../queries.js';
import { useTranslation } from '../useTranslation.js';

/** Queries the crops, pests, ingredients or companies that match `text`; all when it is blank. */
export const useEntitySearch = (kind, text) => {
  const { language } = useTranslation();
  return useCatalogQuery(
    ['entitySearch', kind, text, language],
    (catalog) => searchEntities(catalog, { kind, text, language }),
    { placeholderData: keepPreviousData },
  );
};
