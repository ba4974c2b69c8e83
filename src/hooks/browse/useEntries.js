import { useCallback } from 'react';
import { keepPreviousData } from '@tanstack/react-query';
import { listEntries } from '../../services/browse/listEntries.js';
import { usePagedCatalogQuery, useSinglePagePrefetch } from '../search/usePagedCatalogQuery.js';
import { useTranslation } from '../useTranslation.js';

const getEntriesKey = (kind, text, { language }) => ['entries', kind, text, language];

/** Pages through the catalog entries of `kind` that match `text`; all of them when it is blank. */
export const useEntries = (kind, text) => {
  const translator = useTranslation();
  return usePagedCatalogQuery(
    getEntriesKey(kind, text, translator),
    (catalog, page) => listEntries(catalog, { kind, text, translator, page }),
    { placeholderData: keepPreviousData },
  );
};

/** Returns a stable `prefetchEntries(kind)`, after which `useEntries(kind, '')` has its data. */
export const useEntriesPrefetch = () => {
  const translator = useTranslation();
  const prefetch = useSinglePagePrefetch();
  return useCallback(
    (kind) =>
      prefetch(getEntriesKey(kind, '', translator), (catalog) =>
        listEntries(catalog, { kind, translator }),
      ),
    [prefetch, translator],
  );
};
