import { useCallback, useRef, useState } from 'react';
import { isSearchable } from '../domain/search/searchQuery.js';
import { useSuggestedProducts } from '../hooks/recents/useSuggestedProducts.js';
import { useProductSearch } from '../hooks/search/useProductSearch.js';
import { useTranslation } from '../hooks/useTranslation.js';
import PickerList from './PickerList.js';
import ProductRow from './ProductRow.js';
import SectionStrip from './SectionStrip.js';
import Sheet from './Sheet.js';

/**
 * A sheet that searches the catalog's products. A choice calls `onSelect(productSummary)`, or
 * `onSelectText(typedName)` when that is given, and then `onClose()`.
 */
const ProductPickerSheet = ({ isOpen, title, onClose, ...listProps }) => {
  const inputRef = useRef(null);
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      // Focusing the input while the sheet is still off screen would scroll the overlay.
      onOpened={() => inputRef.current?.focus()}
      onClose={onClose}
      testID='ProductPickerSheet'
    >
      <ProductList inputRef={inputRef} onClose={onClose} {...listProps} />
    </Sheet>
  );
};

const ProductList = ({ onSelect, onClose, ...listProps }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const suggestedProducts = useSuggestedProducts();
  const pagedMatches = useProductSearch(query);
  const matchesQuery = pagedMatches.query;
  // The list changes mode only with its data, or "No matches" would flash before the first ones.
  const [isSearching, setIsSearching] = useState(false);
  if (!matchesQuery.isPlaceholderData && isSearching !== isSearchable(query)) {
    setIsSearching(!isSearching);
  }
  const showsSuggestions = !isSearching && suggestedProducts.length > 0;

  const renderProduct = useCallback(
    ({ item: product }) => {
      const handlePress = () => {
        onSelect(product);
        onClose();
      };
      return <ProductRow product={product} onPress={handlePress} />;
    },
    [onSelect, onClose],
  );

  return (
    <PickerList
      query={query}
      onQueryChange={setQuery}
      placeholder={t('search_product_placeholder')}
      pagedItems={pagedMatches}
      data={isSearching ? matchesQuery.data : suggestedProducts}
      renderItem={renderProduct}
      firstPassRowCount={3}
      ListHeaderComponent={
        showsSuggestions ? <SectionStrip title={t('search_suggested_products')} /> : null
      }
      emptyMessage={t(isSearching ? 'no_matches' : 'search_product_hint')}
      onClose={onClose}
      {...listProps}
    />
  );
};

export default ProductPickerSheet;
