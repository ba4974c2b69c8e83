import { FlashList } from '@shopify/flash-list';
import Scale from 'lucide-react-native/icons/scale';
import Star from 'lucide-react-native/icons/star';
import { useMemo, useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import CompareCheckbox from '../../components/CompareCheckbox.js';
import EmptyState from '../../components/EmptyState.js';
import ProductRow from '../../components/ProductRow.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import Screen from '../../components/Screen.js';
import SegmentBar from '../../components/SegmentBar.js';
import TabHeader from '../../components/TabHeader.js';
import { FAVOURITE_SORT_ORDERS, sortFavourites } from '../../domain/product/favourites.js';
import { useFavourites } from '../../hooks/favourites/useFavourites.js';
import { useFavouriteSortOrder } from '../../hooks/favourites/useFavouriteSortOrder.js';
import { useCompareSelection } from '../../hooks/product/useCompareSelection.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import FavouriteRow from './FavouriteRow.js';
import { useUndoableRemoval } from './useUndoableRemoval.js';

/** The saved products, sorted by date or name. In compare mode a press marks a row. */
const FavouritesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const favouritesQuery = useFavourites();
  const [sortOrder, setSortOrder] = useFavouriteSortOrder();
  const [isComparing, setIsComparing] = useState(false);
  const selection = useCompareSelection();
  const removeFavourite = useUndoableRemoval();
  const favourites = useMemo(
    () => sortFavourites(favouritesQuery.data ?? [], sortOrder),
    [favouritesQuery.data, sortOrder],
  );
  const comparableFavourites = favourites.filter(({ product }) => product);
  const canCompare = comparableFavourites.length >= 2;
  const isSelecting = isComparing && canCompare;

  const toggleCompareMode = () => {
    selection.clearSelection();
    setIsComparing(!isSelecting);
  };

  const handleCompare = () => {
    const [productId, otherProductId] = selection.selectedIds;
    toggleCompareMode();
    navigation.navigate('Compare', { productId, otherProductId });
  };

  const renderItem = ({ item }) =>
    isSelecting ? (
      <ProductRow
        product={item.product}
        onPress={selection.toggleProduct}
        trailing={<CompareCheckbox product={item.product} selection={selection} />}
      />
    ) : (
      // The key stops the list from recycling a row in mid-swipe for another favourite.
      <FavouriteRow key={item.productId} favourite={item} onRemove={removeFavourite} />
    );

  const compareFooter =
    selection.selectedIds.length === 2 ? (
      <Button
        icon={Scale}
        label={t('compare_selected', { count: 2 })}
        onPress={handleCompare}
        testID='CompareSelectedButton'
      />
    ) : (
      <AppText color='muted'>{t('favourites_compare_hint')}</AppText>
    );

  return (
    <Screen testID='Favourites' footer={isSelecting && compareFooter}>
      <TabHeader
        title={t('tab_favourites')}
        actions={
          canCompare && (
            <Button
              variant='text'
              isCompact
              icon={isSelecting ? null : Scale}
              label={t(isSelecting ? 'cancel' : 'compare_title')}
              onPress={toggleCompareMode}
              testID='CompareModeButton'
            />
          )
        }
      />
      <QueryBoundary query={favouritesQuery}>
        {() =>
          favourites.length === 0 ? (
            <EmptyState icon={Star} message={t('favourites_empty')}>
              <Button
                variant='outlined'
                label={t('favourites_find_product')}
                onPress={() => navigation.navigate('HomeTab', { screen: 'Home', pop: true })}
              />
            </EmptyState>
          ) : (
            <>
              <SegmentBar
                options={FAVOURITE_SORT_ORDERS.map((value) => ({
                  value,
                  label: t(`favourites_sort_${value}`),
                }))}
                value={sortOrder}
                onChange={setSortOrder}
              />
              <FlashList
                key={sortOrder}
                data={isSelecting ? comparableFavourites : favourites}
                keyExtractor={({ productId }) => productId}
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={renderItem}
              />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
};

export default FavouritesScreen;
