import { useQueryClient } from '@tanstack/react-query';
import { deleteEntry, getEntry, listEntries, saveEntry } from '../../services/logbook/entries.js';
import { loadEntryFormValues, loadProductAndCrop } from '../../services/logbook/entryFormData.js';
import {
  listSimilarUnknownEntries,
  recordIntervals,
} from '../../services/logbook/recordIntervals.js';
import { findRepeatedGroup } from '../../services/logbook/repeatedGroup.js';
import { useAppContext } from '../useAppContext.js';
import { usePagedQuery } from '../usePagedQuery.js';
import {
  LOGBOOK_KEY,
  useDeferredRefetchMutation,
  useFormMutation,
  useFormQuery,
  useLogbookMutation,
  useLogbookQuery,
} from './logbookQueries.js';

/** Pages through `listEntries` for `{clientId, siteId?}`. */
export const useEntries = (scope, options) => {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const queryKey = ['user', LOGBOOK_KEY, 'entries', scope];
  const pagedQuery = usePagedQuery(
    queryKey,
    (page) => listEntries(context, { ...scope, ...page }),
    { gcTime: 0, ...options },
  );
  const loadNextPage = () => {
    // Appending a page would mark the invalidated earlier pages as fresh.
    if (!queryClient.getQueryState(queryKey)?.isInvalidated) pagedQuery.loadNextPage();
  };
  return { query: pagedQuery.query, loadNextPage };
};

/** Queries one entry. The data is null when it does not exist. */
export const useEntry = (entryId) =>
  useLogbookQuery(['entry', entryId], (context) => getEntry(context, entryId));

/** Queries one entry once, for a form's initial values. */
export const useFormEntry = (entryId) =>
  useFormQuery(['entry', entryId], (context) => getEntry(context, entryId));

/** Queries the entry form's initial values for its route `params`. */
export const useEntryFormValues = (params) =>
  useFormQuery(['values', params], (context) => loadEntryFormValues(context, params));

/** Returns a function that loads the catalog's `{product, crop}` for `{productId, cropId}`. */
export const useProductAndCropLoader = () => {
  const { catalog } = useAppContext();
  return (ids) => loadProductAndCrop(catalog, ids);
};

/** Queries `findRepeatedGroup` for a stored entry. */
export const useRepeatedGroup = (entry) =>
  useLogbookQuery(['repeatedGroup', entry], ({ userDb }) => findRepeatedGroup(userDb, entry));

/** Queries `findRepeatedGroup` for the form's entry, which must not match itself once it is saved. */
export const useFormRepeatedGroup = (entry) =>
  useFormQuery(['repeatedGroup', entry], ({ userDb }) => findRepeatedGroup(userDb, entry));

/** Queries the number of other entries that recording the intervals of `entryId` can complete. */
export const useSimilarUnknownCount = (entryId) =>
  useLogbookQuery(
    ['similarUnknownCount', entryId],
    async ({ userDb }) => (await listSimilarUnknownEntries(userDb, entryId)).length,
  );

/** The form mutation that saves an entry. */
export const useSaveEntry = () => useDeferredRefetchMutation(saveEntry);

/** The form mutation that runs `recordIntervals`. */
export const useRecordIntervals = () => useFormMutation(recordIntervals);

/** The mutation that deletes an entry by id. */
export const useDeleteEntry = () => useLogbookMutation(deleteEntry);
