import { keepPreviousData } from '@tanstack/react-query';
import { listEntries } from '../../services/browse/listEntries.js';
import { useCatalogQuery } from '../queries.js';
import { useTranslation } from '../useTranslation.js';

/** Queries the catalog entries of `kind` that match `text`; all of them when it is blank. */
export const useEntries = (kind, text) => {
  const translator = useTranslation();
  return useCatalogQuery(
    ['entries', kind, text, translator.language],
    (catalog) => listEntries(catalog, { kind, text, translator }),
    { placeholderData: keepPreviousData },
  );
};
