import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import memoize from 'lodash-es/memoize.js';
import { createCatalogUpdater } from '../../services/update/catalogUpdater.js';
import { useAppContext } from '../useAppContext.js';

const STATE_QUERY_KEY = ['updateState'];

/** One updater per `context`, the memoization key. */
const getUpdater = memoize((context, queryClient) =>
  createCatalogUpdater(context, (state) => queryClient.setQueryData(STATE_QUERY_KEY, state)),
);

const useUpdater = () => getUpdater(useAppContext(), useQueryClient());

/** Refetches everything that was read from the previous catalog. User queries join it too. */
const refreshQueries = async (queryClient) => {
  const predicate = ({ queryKey }) => queryKey[0] === 'catalog' || queryKey[0] === 'user';
  // Invalidation alone keeps a first fetch that is in flight, and shows stale data on remount.
  await queryClient.cancelQueries({ predicate });
  await queryClient.resetQueries({ predicate, type: 'inactive' });
  await queryClient.invalidateQueries({ predicate });
};

/**
 * Checks for an update at launch and on each return to the foreground, if one is due, and refreshes
 * the screens when the catalog is replaced. Mount it once.
 */
export const useAutomaticUpdates = () => {
  const { catalog } = useAppContext();
  const queryClient = useQueryClient();
  const updater = useUpdater();

  useEffect(() => {
    const unsubscribeFromCatalog = catalog.subscribe(() => {
      queryClient.setQueryData(STATE_QUERY_KEY, updater.getState());
      refreshQueries(queryClient);
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') updater.checkIfDue();
    });
    updater.checkIfDue();
    return () => {
      unsubscribeFromCatalog();
      appStateSubscription.remove();
    };
  }, [catalog, queryClient, updater]);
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
