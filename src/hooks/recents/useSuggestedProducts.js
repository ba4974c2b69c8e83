import uniqBy from 'lodash-es/uniqBy.js';
import { useFavourites } from '../favourites/useFavourites.js';
import { useRecentProducts } from './useRecentProducts.js';

/** Returns what a picker offers before anything is typed: recent products, then favourites. */
export const useSuggestedProducts = () => {
  const { data: recentProducts = [] } = useRecentProducts();
  const { data: favourites = [] } = useFavourites();
  const favouriteProducts = favourites.map(({ product }) => product).filter(Boolean);
  return uniqBy([...recentProducts, ...favouriteProducts], 'id');
};
