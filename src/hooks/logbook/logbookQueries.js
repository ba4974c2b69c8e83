import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import {
  invalidateUserQueries,
  useUserMutation,
  useUserPrefetch,
  useUserQuery,
} from '../queries.js';

export const LOGBOOK_KEY = 'logbook';

const MUTATION_KEY = [LOGBOOK_KEY];
const STALE_QUERY_FILTER = { queryKey: ['user', LOGBOOK_KEY], type: 'active', stale: true };
/** Long enough for the screen that follows a form to load and finish its transition. */
const DEFERRED_REFETCH_DELAY_MS = 1000;
/** Keeps prefetched data from the start of a press until its screen mounts. */
const PREFETCH_GC_TIME_MS = 1000;

/** A `useUserQuery` that every logbook mutation refetches. Its data is dropped with its last screen. */
export const useLogbookQuery = (key, fetchData, options) =>
  useUserQuery([LOGBOOK_KEY, ...key], fetchData, { gcTime: 0, ...options });

/** Returns `prefetch(key, fetchData)`, which fills the cache of a `useLogbookQuery`. */
export const useLogbookPrefetch = () => {
  const prefetch = useUserPrefetch();
  return (key, fetchData) =>
    prefetch([LOGBOOK_KEY, ...key], fetchData, { gcTime: PREFETCH_GC_TIME_MS });
};

/**
 * A `useUserQuery` that an open form reads once. Not even a catalog update refetches it, because a
 * failed refetch would unmount the form with its typed text.
 */
export const useFormQuery = (key, fetchData) =>
  useUserQuery(['logbookForm', ...key], fetchData, { gcTime: 0, staleTime: 'static' });

/** A `useUserMutation` that refetches the logbook queries. */
export const useLogbookMutation = (writeData, options) =>
  useUserMutation(writeData, { mutationKey: MUTATION_KEY, invalidates: [LOGBOOK_KEY], ...options });

/** Tells whether a `useLogbookMutation` is running. */
export const useIsLogbookMutating = () => useIsMutating({ mutationKey: MUTATION_KEY }) > 0;

/** A `useLogbookMutation` whose errors the submitting form presents. */
export const useFormMutation = (writeData, options) =>
  useLogbookMutation(writeData, { meta: { isErrorHandled: true }, ...options });

/**
 * A `useFormMutation` that resolves once the logbook queries are marked stale, and refetches them
 * after a delay. Until then, `FreshDataBoundary` hides their data and refetches it on focus.
 */
export const useDeferredRefetchMutation = (writeData) => {
  const queryClient = useQueryClient();
  const refetchStaleQueries = () =>
    queryClient.refetchQueries(STALE_QUERY_FILTER, { cancelRefetch: false });
  return useFormMutation(writeData, {
    onSuccess: async () => {
      await invalidateUserQueries(queryClient, [LOGBOOK_KEY], { refetchType: 'none' });
      setTimeout(refetchStaleQueries, DEFERRED_REFETCH_DELAY_MS);
    },
  });
};
