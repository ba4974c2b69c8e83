import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Fragment, memo, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import SectionStrip from '../../components/SectionStrip.js';
import { useResidueLimits } from '../../hooks/product/useResidueLimits.js';
import { useSecondPassValue } from '../../hooks/useSecondPassValue.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { buildProductItems, buildResidueItems } from './buildComparisonItems.js';
import ComparisonRow, { CELL_PADDING } from './ComparisonRow.js';

/**
 * The items of the first viewport. As the list's header they need one layout pass; as its data,
 * FlashList would mount and measure them in four.
 */
const HEADER_ITEM_COUNT = 6;

/** The aligned rows of two products. Residue limits come last, and load after the first pass. */
const ComparisonList = ({ firstProduct, secondProduct, cropId, pestId }) => {
  const translator = useTranslation();
  const [expandedSections, setExpandedSections] = useState([]);
  const isSecondPass = useSecondPassValue(true, false);
  const products = useMemo(() => [firstProduct, secondProduct], [firstProduct, secondProduct]);
  const productItems = useMemo(
    () => buildProductItems(translator, products, { cropId, pestId, expandedSections }),
    [translator, products, cropId, pestId, expandedSections],
  );

  const limitQueries = [
    useResidueLimits(firstProduct.id, { enabled: isSecondPass }),
    useResidueLimits(secondProduct.id, { enabled: isSecondPass }),
  ];
  const incompleteQuery = limitQueries.find(({ isSuccess }) => !isSuccess);
  const limitLists = limitQueries.map(({ data }) => data);
  const residueItems = incompleteQuery
    ? []
    : buildResidueItems(translator, limitLists, { cropId, expandedSections });

  const renderItem = useCallback(
    ({ item }) => (
      <ComparisonItem
        item={item}
        products={products}
        onExpand={() => setExpandedSections((names) => [...names, item.name])}
      />
    ),
    [products],
  );

  const header = useMemo(
    () => (
      <>
        {productItems.slice(0, HEADER_ITEM_COUNT).map((item) => (
          <Fragment key={item.key}>{renderItem({ item })}</Fragment>
        ))}
      </>
    ),
    [productItems, renderItem],
  );

  return (
    <FlashList
      tabIndex={0}
      data={isSecondPass ? [...productItems.slice(HEADER_ITEM_COUNT), ...residueItems] : []}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={
        isSecondPass && incompleteQuery && <QueryBoundary query={incompleteQuery} />
      }
      testID='ComparisonList'
    />
  );
};

const ComparisonItem = ({ item, products, onExpand }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  switch (item.type) {
    case 'row':
      return <ComparisonRow products={products} {...item.rowProps} />;
    case 'title':
      return (
        <View style={styles.strip}>
          <SectionStrip title={item.title} trailingText={item.cropCount} />
        </View>
      );
    case 'note':
      return (
        <AppText color='muted' style={styles.note}>
          {item.note}
        </AppText>
      );
    default:
      return (
        <Button
          variant='text'
          icon={ChevronDown}
          label={t('compare_show_all', { count: item.cropCount })}
          onPress={onExpand}
          testID='ExpandSectionButton'
        />
      );
  }
};

const createStyles = (theme) => ({
  // Aligns the strip's text with the cells.
  strip: { marginHorizontal: CELL_PADDING - theme.gutter },
  note: { padding: CELL_PADDING },
});

export default memo(ComparisonList);
