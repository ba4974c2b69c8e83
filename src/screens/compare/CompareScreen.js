import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import Notice from '../../components/Notice.js';
import ProductPickerSheet from '../../components/ProductPickerSheet.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollBody from '../../components/ScrollBody.js';
import { useLocalizedProduct } from '../../hooks/product/useLocalizedProduct.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import ComparisonList from './ComparisonList.js';
import ProductSlot from './ProductSlot.js';

/** Two distinct products side by side. The `cropId` and `pestId` params put that use first. */
const CompareScreen = ({ route }) => {
  const { productId, otherProductId, cropId, pestId } = route.params ?? {};
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  // State instead of `setParams`, which re-renders every navigator.
  const [productIds, setProductIds] = useState([productId, otherProductId]);
  const productQueries = [useLocalizedProduct(productIds[0]), useLocalizedProduct(productIds[1])];
  const products = productQueries.map(({ data }) => data);
  const [pickerSideIndex, setPickerSideIndex] = useState(null);
  const [isDuplicateBlocked, setIsDuplicateBlocked] = useState(false);
  const emptySideIndex = products.indexOf(null);

  const handleSelect = ({ id }) => {
    const newIds = pickerSideIndex === 0 ? [id, productIds[1]] : [productIds[0], id];
    const isDuplicate = newIds[0] === newIds[1];
    setIsDuplicateBlocked(isDuplicate);
    if (!isDuplicate) setProductIds(newIds);
  };

  const openPicker = (sideIndex) => {
    setIsDuplicateBlocked(false);
    setPickerSideIndex(sideIndex);
  };

  const renderContent = () =>
    emptySideIndex === -1 ? (
      <ComparisonList
        key={productIds.join()}
        firstProduct={products[0]}
        secondProduct={products[1]}
        cropId={cropId}
        pestId={pestId}
      />
    ) : (
      <ScrollBody isFullWidth>
        <EmptyState icon={Scale} message={t('compare_empty')}>
          <Button
            label={t('compare_choose')}
            onPress={() => openPicker(emptySideIndex)}
            testID='ChooseProductButton'
          />
        </EmptyState>
      </ScrollBody>
    );

  return (
    <Screen testID='Compare'>
      <ScreenHeader title={t('compare_title')} />
      <View style={styles.slots}>
        {products.map((product, sideIndex) => (
          <ProductSlot key={sideIndex} product={product} onPress={() => openPicker(sideIndex)} />
        ))}
      </View>
      {isDuplicateBlocked && (
        <Notice
          kind='warning'
          role='alert'
          message={t('compare_same_product')}
          style={styles.notice}
          testID='DuplicateNotice'
        />
      )}
      <QueryBoundary query={productQueries[0]}>
        {() => <QueryBoundary query={productQueries[1]}>{renderContent}</QueryBoundary>}
      </QueryBoundary>
      <ProductPickerSheet
        isOpen={pickerSideIndex !== null}
        title={t('compare_choose')}
        onSelect={handleSelect}
        onClose={() => setPickerSideIndex(null)}
      />
    </Screen>
  );
};

const createStyles = (theme) => ({
  slots: { flexDirection: 'row', gap: 1 },
  notice: { marginHorizontal: theme.gutter, marginVertical: 10 },
});

export default CompareScreen;
