import {
  addFavourite,
  getFavourite,
  listFavourites,
  removeFavourite,
} from '../../services/favourites/favourites.js';
import { useUserMutation, useUserQuery } from '../queries.js';

const FAVOURITES_KEY = 'favourites';
const MUTATION_OPTIONS = { invalidates: [FAVOURITES_KEY] };

/** Queries `listFavourites`. */
export const useFavourites = () => useUserQuery([FAVOURITES_KEY, 'list'], listFavourites);

/** Queries the stored favourite of `productId`; `data` is null when there is none. */
export const useFavourite = (productId) =>
  useUserQuery([FAVOURITES_KEY, 'product', productId], (context) =>
    getFavourite(context, productId),
  );

/** Returns the mutation that saves a favourite. */
export const useAddFavourite = () => useUserMutation(addFavourite, MUTATION_OPTIONS);

/** Returns the mutation that deletes the favourite of a product id. */
export const useRemoveFavourite = () => useUserMutation(removeFavourite, MUTATION_OPTIONS);
