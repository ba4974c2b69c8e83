import FavouritesScreen from './FavouritesScreen.js';

export default {
  Favourites: { component: FavouritesScreen },
};
