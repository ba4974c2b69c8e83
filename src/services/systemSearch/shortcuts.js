import compact from 'lodash-es/compact.js';
import uniqBy from 'lodash-es/uniqBy.js';
import zip from 'lodash-es/zip.js';
import { toSearchItem } from './searchItem.js';

/** Launchers list about four shortcuts, and some also search the rest. */
const MAX_SHORTCUT_COUNT = 10;

/**
 * Builds the launcher shortcuts, alternating favourites and recent products so that both are visible.
 * @param {{product: ?object}[]} favourites - The result of `listFavourites`.
 * @param {object[]} recentProducts - The result of `listRecentProducts`.
 */
export const buildShortcutItems = (favourites, recentProducts) => {
  const favouriteProducts = compact(favourites.map(({ product }) => product));
  const products = compact(zip(favouriteProducts, recentProducts).flat());
  return uniqBy(products, 'id').slice(0, MAX_SHORTCUT_COUNT).map(toSearchItem);
};
