import { clear, createStore, set, values } from 'idb-keyval';
import sortBy from 'lodash-es/sortBy.js';
import { toSearchKey } from '../../src/domain/text.js';

const MAX_RESULT_COUNT = 5;

/** Like the system's index, this one outlives the app. It holds one record per batch. */
const batchStore = createStore('system-search', 'batches');

let state = { shortcuts: [] };
const listeners = new Set();

const notifyListeners = (changes) => {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
};

/** Returns `{shortcuts}`. The object is replaced whenever they or the index change. */
export const getSystemSearchState = () => state;

/** Calls `listener` on each change, and returns the function that unsubscribes it. */
export const subscribeToSystemSearch = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** Returns the number of indexed items, and the first of those whose title contains `text`. */
export const searchIndex = async (text) => {
  const queryKey = toSearchKey(text);
  const items = (await values(batchStore)).flat();
  const matches = sortBy(
    items.filter(({ titleKey }) => titleKey.includes(queryKey)),
    ({ titleKey }) => titleKey.length,
  );
  return { itemCount: items.length, results: matches.slice(0, MAX_RESULT_COUNT) };
};

/** The `systemSearch` service, on IndexedDB. */
export const systemSearch = {
  isIndexAvailable: async () => true,
  indexItems: async (items) => {
    const batch = items.map((item) => ({ ...item, titleKey: toSearchKey(item.title) }));
    await set(items[0].url, batch, batchStore);
    notifyListeners();
  },
  clearIndex: async () => {
    await clear(batchStore);
    notifyListeners();
  },
  setShortcuts: async (shortcuts) => notifyListeners({ shortcuts }),
};
