import BrowseScreen from './BrowseScreen.js';
import FilterScreen from './FilterScreen.js';
import ProductListScreen from './ProductListScreen.js';

export default {
  Browse: { component: BrowseScreen },
  Filter: { component: FilterScreen, path: 'filter', hidesTabBar: true },
  ProductList: { component: ProductListScreen },
};
