import { useState } from 'react';
import { isSearchable } from '../domain/search/searchQuery.js';
import { useSuggestedProducts } from '../hooks/recents/useSuggestedProducts.js';
import { useProductSearch } from '../hooks/search/useProductSearch.js';
import { useTranslation } from '../hooks/useTranslation.js';
import PickerSheet from './PickerSheet.js';
import ProductRow from './ProductRow.js';
import SectionStrip from './SectionStrip.js';

/**
 * A sheet that searches the catalog's products. A choice calls `onSelect(productSummary)`, or
 * `onSelectText(typedName)` when that is given, and then `onClose()`.
 */
const ProductPickerSheet = ({ isOpen, ...pickerProps }) =>
  isOpen ? <OpenProductPicker {...pickerProps} /> : null;

const OpenProductPicker = ({ onSelect, ...sheetProps }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const suggestedProducts = useSuggestedProducts();
  const { query: matchesQuery, loadNextPage } = useProductSearch(query);
  const isSearching = isSearchable(query);
  const showsSuggestions = !isSearching && suggestedProducts.length > 0;

  const handlePress = (product) => {
    onSelect(product);
    sheetProps.onClose();
  };

  return (
    <PickerSheet
      autoFocus
      query={query}
      onQueryChange={setQuery}
      placeholder={t('search_product_placeholder')}
      itemsQuery={matchesQuery}
      data={isSearching ? matchesQuery.data : suggestedProducts}
      renderItem={({ item }) => <ProductRow product={item} onPress={handlePress} />}
      ListHeaderComponent={
        showsSuggestions ? <SectionStrip title={t('search_suggested_products')} /> : null
      }
      emptyMessage={t(isSearching ? 'no_matches' : 'search_product_hint')}
      onEndReached={loadNextPage}
      testID='ProductPickerSheet'
      {...sheetProps}
    />
  );
};

export default ProductPickerSheet;
