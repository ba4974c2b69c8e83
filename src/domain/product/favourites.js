import orderBy from 'lodash-es/orderBy.js';
import { toSortKey } from '../text.js';

export const FAVOURITE_SORT_ORDERS = ['date', 'name'];

/** Returns a favourite's current name, or its last known name when the product is withdrawn. */
export const getFavouriteName = ({ product, tradeName }) => product?.tradeName ?? tradeName;

/** Sorts favourites by `name`, in Spanish alphabetical order, or by `date`, newest first. */
export const sortFavourites = (favourites, sortOrder) =>
  sortOrder === 'name'
    ? orderBy(favourites, (favourite) => toSortKey(getFavouriteName(favourite)))
    : orderBy(favourites, 'addedAt', 'desc');
