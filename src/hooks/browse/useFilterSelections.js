import { keepPreviousData } from '@tanstack/react-query';
import { listFilterSelections } from '../../domain/search/productFilter.js';
import { getFilterEntities } from '../../services/browse/getFilterEntities.js';
import { useCatalogQuery } from '../queries.js';
import { useTranslation } from '../useTranslation.js';

/** Returns the labelled `selections` of `filter`, and the catalog `entities` among them. */
export const useFilterSelections = (filter) => {
  const translator = useTranslation();
  const { data: entities = [] } = useCatalogQuery(
    ['filterEntities', filter],
    (catalog) => getFilterEntities(catalog, filter),
    { placeholderData: keepPreviousData },
  );
  return { entities, selections: listFilterSelections(translator, filter, entities) };
};
