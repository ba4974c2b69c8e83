import ProductDetailScreen from './ProductDetailScreen.js';
import AlternativesScreen from './related/AlternativesScreen.js';
import SameIngredientsScreen from './related/SameIngredientsScreen.js';

export default {
  ProductDetail: { component: ProductDetailScreen, path: 'product/:productId' },
  Alternatives: { component: AlternativesScreen },
  SameIngredients: { component: SameIngredientsScreen },
};
