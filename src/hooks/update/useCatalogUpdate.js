import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import memoize from 'lodash-es/memoize.js';
import { createCatalogUpdater } from '../../services/update/catalogUpdater.js';
import { useAppContext } from '../useAppContext.js';

const STATE_QUERY_KEY = ['updateState'];

/** Refetches everything that was read from the previous catalog. User queries join it too. */
const refreshQueries = async (queryClient) => {
  const predicate = ({ queryKey }) => queryKey[0] === 'catalog' || queryKey[0] === 'user';
  // Invalidation alone keeps a first fetch that is in flight, and shows stale data on remount.
  await queryClient.cancelQueries({ predicate });
  await queryClient.resetQueries({ predicate, type: 'inactive' });
  await queryClient.invalidateQueries({ predicate });
};

/**
 * One updater per `context`, the memoization key. Its catalog subscription is permanent, because an
 * update can complete while the app is unmounted.
 */
const getUpdater = memoize((context, queryClient) => {
  const publishState = (state) => queryClient.setQueryData(STATE_QUERY_KEY, state);
  const updater = createCatalogUpdater(context, publishState);
  context.catalog.subscribe(() => {
    publishState(updater.getState());
    refreshQueries(queryClient);
  });
  return updater;
});

const useUpdater = () => getUpdater(useAppContext(), useQueryClient());

/** Checks for a due update at launch and on each return to the foreground. Mount it once. */
export const useAutomaticUpdates = () => {
  const updater = useUpdater();

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') updater.checkIfDue();
    });
    updater.checkIfDue();
    return () => appStateSubscription.remove();
  }, [updater]);
};

/** Returns the updater's current state: see `getState` in `createCatalogUpdater`. */
export const useUpdateState = () => {
  const { getState } = useUpdater();
  return useQuery({ queryKey: STATE_QUERY_KEY, queryFn: getState, initialData: getState }).data;
};

/** Returns the "check now" mutation. Its `data` is the outcome: see `createCatalogUpdater`. */
export const useCheckForUpdate = () => useMutation({ mutationFn: useUpdater().checkNow });

/** Returns the mutation that marks the changes to favourites as read. */
export const useDismissFavouriteChanges = () =>
  useMutation({ mutationFn: useUpdater().dismissFavouriteChanges });
