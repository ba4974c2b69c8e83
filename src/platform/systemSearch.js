import { NativeModules } from 'react-native';

const { SystemSearch } = NativeModules;

/**
 * The `systemSearch` service, on the app's own native module. An item is `{url, title, description,
 * keywords}`; `url` identifies it, and selecting it opens that URL.
 */
export const systemSearch = {
  isIndexAvailable: () => SystemSearch.isIndexAvailable(),
  indexItems: (items) => SystemSearch.indexItems(items),
  clearIndex: () => SystemSearch.clearIndex(),
  setShortcuts: (items) => SystemSearch.setShortcuts(items),
};
