export default {
  favourites_add: 'Add to favourites',
  favourites_remove: 'Remove from favourites',
  favourites_remove_named: 'Remove %{name} from favourites',
  favourites_remove_short: 'Remove',
  favourites_removed: 'Favourite removed',
  favourites_empty: 'Tap the star on a product to save it.',
  favourites_find_product: 'Find a product',
  favourites_sort_date: 'Date added',
  favourites_sort_name: 'Name',
  favourites_compare_hint: 'Tick two products to compare.',
};
