import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ScrollBody from '../../components/ScrollBody.js';
import SecondPass from '../../components/SecondPass.js';
import { groupByCrop, selectCrop } from '../../domain/product/uses.js';
import CompositionSection from './CompositionSection.js';
import ProductHeading from './ProductHeading.js';
import ResidueSection from './residues/ResidueSection.js';
import SourceSection from './SourceSection.js';
import NoUseTableSection from './uses/NoUseTableSection.js';
import UsesSection from './uses/UsesSection.js';

/** The scroll offset at which the trade name leaves the viewport. */
const NAME_SCROLL_OFFSET = 48;

/** The scrolling sections of a product, in the order of a label. */
const ProductContent = ({ product, cropId, pestId, onNameHiddenChange }) => {
  const navigation = useNavigation();
  const scrollViewRef = useRef(null);
  const usesOffsetRef = useRef(0);
  const crops = useMemo(() => groupByCrop(product.uses), [product]);
  const crop = selectCrop(crops, { cropId, pestId });
  const residueCrop = useDeferredValue(product.hasUseTable || cropId ? crop : null);

  const handleCropChange = (newCropId) => {
    navigation.setParams({ cropId: newCropId });
    scrollViewRef.current.scrollTo({ y: usesOffsetRef.current, animated: false });
  };

  const handleUsesLayout = ({ nativeEvent }) => {
    usesOffsetRef.current = nativeEvent.layout.y;
  };

  const handleScroll = ({ nativeEvent }) =>
    onNameHiddenChange(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET);

  return (
    <ScrollBody isFullWidth ref={scrollViewRef} scrollEventThrottle={50} onScroll={handleScroll}>
      <View style={styles.column}>
        <ProductHeading product={product} />
        <View onLayout={handleUsesLayout}>
          {product.hasUseTable ? (
            <UsesSection
              product={product}
              crops={crops}
              crop={crop}
              pestId={pestId}
              onCropChange={handleCropChange}
            />
          ) : (
            <NoUseTableSection product={product} crops={crops} cropId={cropId} />
          )}
        </View>
        <SecondPass>
          <CompositionSection product={product} />
          <ResidueSection product={product} crop={residueCrop} />
          <SourceSection product={product} />
        </SecondPass>
      </View>
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 800, alignSelf: 'center' },
});

export default memo(ProductContent);
