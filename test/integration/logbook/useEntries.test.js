import { act, createElement } from 'react';
import times from 'lodash-es/times.js';
import { useDeleteEntry, useEntries } from '../../../src/hooks/logbook/useEntries.js';
import { createQueryClient } from '../../../src/hooks/queries.js';
import { buildClient, buildEntry, insertLogbook } from '../../support/logbookFactory.js';
import { renderWithContext } from '../../support/renderWithContext.js';
import { createTestContext } from '../../support/testContext.js';

/** One more than a page. */
const ENTRY_COUNT = 41;

let context;
let queryClient;

const HookCaller = ({ onRender }) => {
  onRender({ ...useEntries({ clientId: 'client-1' }), deleteMutation: useDeleteEntry() });
  return null;
};

/** Renders the hooks and returns the function that reads their latest results. */
const renderHooks = async (overrides) => {
  // Reading `data` and `isStale` during a render subscribes to them.
  const onRender = jest.fn(({ query, ...rest }) => ({
    entries: query.data,
    isStale: query.isStale,
    ...rest,
  }));
  await renderWithContext(createElement(HookCaller, { onRender }), {
    context: { ...context, ...overrides },
    queryClient,
  });
  return () => onRender.mock.results.at(-1).value;
};

const waitUntil = (isDone) =>
  act(async () => {
    while (!isDone()) await new Promise(setImmediate);
  });

const waitUntilFetched = () => waitUntil(() => queryClient.isFetching() === 0);

beforeEach(async () => {
  context = await createTestContext();
  queryClient = createQueryClient();
  queryClient.setMutationDefaults([], { gcTime: Infinity });
  const entries = times(ENTRY_COUNT, (index) => buildEntry({ id: `entry-${index + 1}` }));
  await insertLogbook(context.userDb, { clients: [buildClient()], entries });
});

test('a fresh list appends its next page', async () => {
  const getResult = await renderHooks();
  await waitUntilFetched();
  await act(async () => getResult().loadNextPage());
  await waitUntilFetched();
  expect(getResult().entries).toHaveLength(ENTRY_COUNT);
});

test('an invalidated list stays stale when its next page is requested', async () => {
  const getResult = await renderHooks();
  await waitUntilFetched();
  await act(() => queryClient.invalidateQueries({ refetchType: 'none' }));
  await act(async () => getResult().loadNextPage());
  await waitUntilFetched();
  expect(getResult().isStale).toBe(true);
});

test('a first read that overlaps a deletion does not list the deleted entry', async () => {
  // `listEntries` reads the catalog after the entries, so this holds rows from before the deletion.
  let releaseLock;
  const catalogLock = new Promise((resolve) => {
    releaseLock = resolve;
  });
  const query = async (...args) => {
    await catalogLock;
    return context.catalog.query(...args);
  };
  const getResult = await renderHooks({ catalog: { query } });
  const deletedId = `entry-${ENTRY_COUNT}`;
  await act(async () => getResult().deleteMutation.mutate(deletedId));
  await waitUntil(() => queryClient.getQueryCache().getAll()[0].state.isInvalidated);
  releaseLock();
  await waitUntilFetched();
  expect(getResult().entries.map(({ id }) => id)).not.toContain(deletedId);
});
