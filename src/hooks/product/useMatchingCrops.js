import { useMemo } from 'react';
import { keepPreviousData } from '@tanstack/react-query';
import keyBy from 'lodash-es/keyBy.js';
import { searchCropIds } from '../../services/product/searchCropIds.js';
import { useCatalogQuery } from '../queries.js';

/** Returns those of `crops` that match `text`, best first, or all of them when `text` is blank. */
export const useMatchingCrops = (crops, text) => {
  const isSearching = text.trim() !== '';
  const { data: cropIds } = useCatalogQuery(
    ['cropIds', text],
    (catalog) => searchCropIds(catalog, text),
    { enabled: isSearching, placeholderData: keepPreviousData },
  );
  return useMemo(() => {
    if (!isSearching || !cropIds) return crops;
    const cropsById = keyBy(crops, 'id');
    return cropIds.map((cropId) => cropsById[cropId]).filter(Boolean);
  }, [crops, cropIds, isSearching]);
};
