import { useWindowDimensions } from 'react-native';
import { keepPreviousData } from '@tanstack/react-query';
import { usePagedCatalogQuery } from './usePagedCatalogQuery.js';

/** Two thirds of the shortest row, so that a first page is at least 1.5 windows long. */
const WINDOW_HEIGHT_PER_ROW = 38;

/**
 * `usePagedCatalogQuery` for a list under a search box. Each keystroke reads a first page, so that
 * page is short. It must still end beyond the list's `onEndReachedThreshold`: FlashList does not
 * call `onEndReached` again when the next query returns the same rows.
 */
export const useSearchListQuery = (key, fetchPage) => {
  const { height } = useWindowDimensions();
  return usePagedCatalogQuery(key, fetchPage, {
    firstPageSize: Math.ceil(height / WINDOW_HEIGHT_PER_ROW),
    placeholderData: keepPreviousData,
  });
};
