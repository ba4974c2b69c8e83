import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import SectionStrip from '../../components/SectionStrip.js';
import { useResidueLimits } from '../../hooks/product/useResidueLimits.js';
import { useIsFirstPass } from '../../hooks/useIsFirstPass.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { buildProductItems, buildResidueItems } from './buildComparisonItems.js';
import ComparisonRow, { CELL_PADDING } from './ComparisonRow.js';

/** The aligned rows of two products. Residue limits come last, and load after the first pass. */
const ComparisonList = ({ firstProduct, secondProduct, cropId, pestId }) => {
  const styles = useStyles(createStyles);
  const translator = useTranslation();
  const [expandedSections, setExpandedSections] = useState([]);
  const isFirstPass = useIsFirstPass();
  const products = [firstProduct, secondProduct];
  const limitQueries = [
    useResidueLimits(firstProduct.id, { enabled: !isFirstPass }),
    useResidueLimits(secondProduct.id, { enabled: !isFirstPass }),
  ];
  const incompleteQuery = limitQueries.find(({ isSuccess }) => !isSuccess);
  const limitLists = limitQueries.map(({ data }) => data);
  const itemOptions = { cropId, pestId, expandedSections };
  const items = [
    ...buildProductItems(translator, products, itemOptions),
    ...(incompleteQuery ? [] : buildResidueItems(translator, limitLists, itemOptions)),
  ];

  const itemRenderers = {
    row: ({ rowProps }) => <ComparisonRow products={products} {...rowProps} />,
    title: ({ title, cropCount }) => (
      <View style={styles.strip}>
        <SectionStrip title={title} trailingText={cropCount} />
      </View>
    ),
    note: ({ note }) => (
      <AppText color='muted' style={styles.note}>
        {note}
      </AppText>
    ),
    expand: ({ name, cropCount }) => (
      <Button
        variant='text'
        icon={ChevronDown}
        label={translator.t('compare_show_all', { count: cropCount })}
        onPress={() => setExpandedSections([...expandedSections, name])}
        testID='ExpandSectionButton'
      />
    ),
  };

  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => itemRenderers[item.type](item)}
      ListFooterComponent={incompleteQuery && <QueryBoundary query={incompleteQuery} />}
      testID='ComparisonList'
    />
  );
};

const createStyles = (theme) => ({
  // Aligns the strip's text with the cells.
  strip: { marginHorizontal: CELL_PADDING - theme.gutter },
  note: { padding: CELL_PADDING },
});

export default memo(ComparisonList);
