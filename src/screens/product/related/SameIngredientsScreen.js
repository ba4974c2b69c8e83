import AppText from '../../../components/AppText.js';
import Notice from '../../../components/Notice.js';
import QueryBoundary from '../../../components/QueryBoundary.js';
import Screen from '../../../components/Screen.js';
import ScreenHeader from '../../../components/ScreenHeader.js';
import { useSameIngredientProducts } from '../../../hooks/product/useRelatedProducts.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import ProductBoundary from '../ProductBoundary.js';
import Section from '../Section.js';
import RelatedProductList from './RelatedProductList.js';

/** The other products with the same active ingredients as the `productId` param. */
const SameIngredientsScreen = ({ route }) => {
  const { productId } = route.params;
  const { t } = useTranslation();
  const { query, loadNextPage } = useSameIngredientProducts(productId);

  const renderList = (product, products) => (
    <RelatedProductList
      product={product}
      data={products}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Section>
          <AppText variant='title' font='bold'>
            {product.ingredients.map(({ name }) => name).join(' + ')}
          </AppText>
          <Notice message={t('product_same_ingredients_note')} />
        </Section>
      }
    />
  );

  return (
    <Screen testID='SameIngredients'>
      <ScreenHeader title={t('product_same_ingredients')} />
      <ProductBoundary productId={productId}>
        {(product) => (
          <QueryBoundary query={query}>{(products) => renderList(product, products)}</QueryBoundary>
        )}
      </ProductBoundary>
    </Screen>
  );
};

export default SameIngredientsScreen;
