import { useCallback } from 'react';
import { listEntries } from '../../services/browse/listEntries.js';
import { usePagedCatalogPrefetch } from '../search/usePagedCatalogQuery.js';
import { useSearchListQuery } from '../search/useSearchListQuery.js';
import { useTranslation } from '../useTranslation.js';

const getEntriesKey = (kind, text, { language }) => ['entries', kind, text, language];

/** Pages through the catalog entries of `kind` that match `text`; all of them when it is blank. */
export const useEntries = (kind, text) => {
  const translator = useTranslation();
  return useSearchListQuery(getEntriesKey(kind, text, translator), (catalog, page) =>
    listEntries(catalog, { kind, text, translator, page }),
  );
};

/** Returns a stable `prefetchEntries(kind)`, after which `useEntries(kind, '')` has its data. */
export const useEntriesPrefetch = () => {
  const translator = useTranslation();
  const prefetch = usePagedCatalogPrefetch();
  return useCallback(
    (kind) =>
      prefetch(getEntriesKey(kind, '', translator), (catalog, page) =>
        listEntries(catalog, { kind, translator, page }),
      ),
    [prefetch, translator],
  );
};
