import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Scale from 'lucide-react-native/icons/scale';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import CompareCheckbox from '../../../components/CompareCheckbox.js';
import ProductRow from '../../../components/ProductRow.js';
import Screen from '../../../components/Screen.js';
import SectionStrip from '../../../components/SectionStrip.js';
import { useCompareSelection } from '../../../hooks/product/useCompareSelection.js';
import { useTranslation } from '../../../hooks/useTranslation.js';

/**
 * Lists product summaries related to `product`; one with a `sectionTitle` starts a section. One
 * marked row is compared with `product`, and two with each other. `use` selects the crop and pest.
 */
const RelatedProductList = ({ product, use, ...listProps }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const selection = useCompareSelection();
  const { selectedIds } = selection;
  const targetParams = { cropId: use?.cropId, pestId: use?.pestId };

  const handleOpen = ({ id }) =>
    navigation.push('ProductDetail', { productId: id, ...targetParams });

  const handleCompare = () => {
    const [productId, otherProductId] = [product.id, ...selectedIds].slice(-2);
    navigation.navigate('Compare', { productId, otherProductId, ...targetParams });
  };

  const renderItem = ({ item }) => (
    <>
      {Boolean(item.sectionTitle) && <SectionStrip title={item.sectionTitle} />}
      <ProductRow
        product={item}
        onPress={handleOpen}
        trailing={<CompareCheckbox product={item} selection={selection} />}
      />
    </>
  );

  const footer =
    selectedIds.length === 0 ? (
      <AppText color='muted'>{t('compare_select_hint')}</AppText>
    ) : (
      <Button
        icon={Scale}
        label={t('compare_selected', { count: selectedIds.length, name: product.tradeName })}
        onPress={handleCompare}
        testID='CompareSelectedButton'
      />
    );

  return (
    <Screen footer={footer}>
      <FlashList keyExtractor={({ id }) => id} renderItem={renderItem} {...listProps} />
    </Screen>
  );
};

export default RelatedProductList;
