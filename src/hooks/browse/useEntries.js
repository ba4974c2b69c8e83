import { keepPreviousData } from '@tanstack/react-query';
import { listEntries } from '../../services/browse/listEntries.js';
import { usePagedCatalogQuery } from '../search/usePagedCatalogQuery.js';
import { useTranslation } from '../useTranslation.js';

/** Pages through the catalog entries of `kind` that match `text`; all of them when it is blank. */
export const useEntries = (kind, text) => {
  const translator = useTranslation();
  return usePagedCatalogQuery(
    ['entries', kind, text, translator.language],
    (catalog, page) => listEntries(catalog, { kind, text, translator, page }),
    { placeholderData: keepPreviousData },
  );
};
