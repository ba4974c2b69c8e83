import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import IconButton from '../../components/IconButton.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import SecondPass from '../../components/SecondPass.js';
import { useProduct } from '../../hooks/product/useProduct.js';
import { useRecordRecentView } from '../../hooks/recents/useRecordRecentView.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import FavouriteButton from './FavouriteButton.js';
import ProductBoundary from './ProductBoundary.js';
import ProductContent from './ProductContent.js';

/** A product's sheet. The `cropId` and `pestId` params select the use that it opens on. */
const ProductDetailScreen = ({ navigation, route }) => {
  const { productId, cropId, pestId } = route.params;
  const { t } = useTranslation();
  const { data: product } = useProduct(productId);
  const [isNameHidden, setIsNameHidden] = useState(false);
  useRecordRecentView(product?.id);

  return (
    <Screen testID='ProductDetail'>
      <ScreenHeader
        title={product && isNameHidden ? product.tradeName : t('product_title')}
        // The title changes while scrolling, and a second line would shift the content.
        titleLineCount={1}
        actions={
          product && (
            <SecondPass>
              <IconButton
                icon={Scale}
                label={t('compare_title')}
                onPress={() => navigation.navigate('Compare', route.params)}
                testID='CompareButton'
              />
              <FavouriteButton product={product} />
            </SecondPass>
          )
        }
      />
      <ProductBoundary productId={productId}>
        {(loadedProduct) => (
          <ProductContent
            key={productId}
            product={loadedProduct}
            cropId={cropId}
            pestId={pestId}
            onNameHiddenChange={setIsNameHidden}
          />
        )}
      </ProductBoundary>
    </Screen>
  );
};

export default ProductDetailScreen;
