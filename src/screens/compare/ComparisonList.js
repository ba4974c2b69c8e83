import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import SectionStrip from '../../components/SectionStrip.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { buildComparisonItems } from './buildComparisonItems.js';
import ComparisonRow, { CELL_PADDING } from './ComparisonRow.js';

/** The aligned rows of two products. */
const ComparisonList = ({ firstProduct, secondProduct, cropId, pestId }) => {
  const styles = useStyles(createStyles);
  const translator = useTranslation();
  const [expandedSections, setExpandedSections] = useState([]);
  const products = [firstProduct, secondProduct];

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
      data={buildComparisonItems(translator, products, { cropId, pestId, expandedSections })}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => itemRenderers[item.type](item)}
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
