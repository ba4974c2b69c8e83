import { useMemo } from 'react';
import unionBy from 'lodash-es/unionBy.js';
import { useFavourites } from '../favourites/useFavourites.js';
import { useRecentProducts } from './useRecentProducts.js';

/** Returns what a picker offers before anything is typed: recent products, then favourites. */
export const useSuggestedProducts = () => {
  const { data: recentProducts } = useRecentProducts();
  const { data: favourites } = useFavourites();
  return useMemo(() => {
    const favouriteProducts = favourites?.map(({ product }) => product).filter(Boolean);
    return unionBy(recentProducts, favouriteProducts, 'id');
  }, [recentProducts, favourites]);
};
