import {
  MutationCache,
  notifyManager,
  QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useAppContext } from './useAppContext.js';

// The default scheduler is a timer, which delays every local result by up to a frame.
notifyManager.setScheduler(queueMicrotask);

/**
 * Creates the query client. All data is local, so nothing pauses offline or expires by age.
 * @param {Function} onMutationError - Called for a failed mutation without `meta.isErrorHandled`.
 */
export const createQueryClient = (onMutationError) =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 60_000, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.isErrorHandled) onMutationError(error);
      },
    }),
  });

const createCatalogQuery = (catalog, key, fetchData) => ({
  queryKey: ['catalog', ...key],
  queryFn: () => catalog.read(fetchData),
});

/** Runs `fetchData(catalogDatabase)` on one catalog version, cached under `['catalog', ...key]`. */
export const useCatalogQuery = (key, fetchData, options) => {
  const { catalog } = useAppContext();
  return useQuery({ ...createCatalogQuery(catalog, key, fetchData), ...options });
};

/** Returns `prefetch(key, fetchData)`, which fills the cache of a `useCatalogQuery`. */
export const useCatalogPrefetch = () => {
  const { catalog } = useAppContext();
  const queryClient = useQueryClient();
  return (key, fetchData) => queryClient.prefetchQuery(createCatalogQuery(catalog, key, fetchData));
};

const createUserQuery = (context, key, fetchData) => ({
  queryKey: ['user', ...key],
  queryFn: () => fetchData(context),
});

/** Runs `fetchData(context)`, which reads user data, cached under `['user', ...key]`. */
export const useUserQuery = (key, fetchData, options) => {
  const context = useAppContext();
  return useQuery({ ...createUserQuery(context, key, fetchData), ...options });
};

/** Returns `prefetch(key, fetchData, options)`, which fills the cache of a `useUserQuery`. */
export const useUserPrefetch = () => {
  const context = useAppContext();
  const queryClient = useQueryClient();
  return (key, fetchData, options) =>
    queryClient.prefetchQuery({ ...createUserQuery(context, key, fetchData), ...options });
};

/** Marks the user queries whose key starts with `key` as stale, and refetches `refetchType` ones. */
export const invalidateUserQueries = async (queryClient, key, { refetchType = 'active' } = {}) => {
  const queryKey = ['user', ...key];
  // A read that started before the write would mark its result as fresh.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey, refetchType });
};

/**
 * Runs `writeData(context, variables)`, then refetches the user queries whose key starts with
 * `options.invalidates` (all of them by default).
 */
export const useUserMutation = (writeData, { invalidates = [], ...options } = {}) => {
  const context = useAppContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => writeData(context, variables),
    onSuccess: () => invalidateUserQueries(queryClient, invalidates),
    ...options,
  });
};
