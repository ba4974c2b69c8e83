import { View } from 'react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import FilterButton from '../../components/FilterButton.js';
import PagedProductList from '../../components/PagedProductList.js';
import ProhibitionNotice from '../../components/ProhibitionNotice.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import SectionStrip from '../../components/SectionStrip.js';
import { hasUseCondition } from '../../domain/search/productFilter.js';
import {
  useFilteredProductCount,
  useFilteredProducts,
} from '../../hooks/browse/useFilteredProducts.js';
import { useFilterSelections } from '../../hooks/browse/useFilterSelections.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** The products that match the `filter` param. A filter of one value is titled with its label. */
const ProductListScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { filter, title = t('search_group_product') } = route.params;
  const { data: count } = useFilteredProductCount(filter);
  const { selections, entities } = useFilterSelections(filter);
  const pagedProducts = useFilteredProducts(filter);

  const editFilter = () => {
    const isOpenedFromFilter = navigation.getState().routes.at(-2)?.name === 'Filter';
    if (isOpenedFromFilter) navigation.goBack();
    else navigation.navigate('Filter', { filter });
  };

  return (
    <Screen testID='ProductListScreen'>
      <ScreenHeader
        title={selections.length === 1 ? selections[0].label : title}
        actions={<FilterButton onPress={editFilter} />}
      />
      {count > 0 && <SectionStrip title={t('product_count', { count })} testID='ProductCount' />}
      <PagedProductList
        pagedProducts={pagedProducts}
        ListHeaderComponent={
          <FilterNotes filter={filter} selections={selections} entities={entities} />
        }
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('no_matches')} message={t('filter_no_products')}>
            <Button variant='outlined' label={t('filter_title')} onPress={editFilter} />
          </EmptyState>
        }
      />
    </Screen>
  );
};

/** What the title leaves unsaid: the selected values, prohibitions, and the use-table limit. */
const FilterNotes = ({ filter, selections, entities }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const prohibitedIngredients = entities.filter((entity) => entity.prohibitedSince);
  const hasSummary = selections.length > 1;
  if (!hasSummary && !hasUseCondition(filter) && prohibitedIngredients.length === 0) return null;
  return (
    <View style={styles.notes} testID='FilterNotes'>
      {hasSummary && (
        <AppText font='medium'>{selections.map(({ label }) => label).join(', ')}</AppText>
      )}
      {hasUseCondition(filter) && (
        <AppText variant='label' color='muted'>
          {t('filter_use_table_only')}
        </AppText>
      )}
      {prohibitedIngredients.map((ingredient) => (
        <ProhibitionNotice key={ingredient.id} ingredient={ingredient} />
      ))}
    </View>
  );
};

const createStyles = (theme) => ({
  notes: {
    gap: 4,
    paddingHorizontal: theme.gutter,
    paddingVertical: 10,
    backgroundColor: theme.colors.card,
  },
});

export default ProductListScreen;
