export default {
  favourites_add: 'Agregar a favoritos',
  favourites_remove: 'Quitar de favoritos',
  favourites_remove_named: 'Quitar %{name} de favoritos',
  favourites_remove_short: 'Quitar',
  favourites_removed: 'Favorito quitado',
  favourites_empty: 'Toca la estrella de un producto para guardarlo.',
  favourites_find_product: 'Buscar un producto',
  favourites_sort_date: 'Más recientes',
  favourites_sort_name: 'Por nombre',
  favourites_compare_hint: 'Marca dos productos para comparar.',
};
