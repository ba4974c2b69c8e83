import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import ProductRow from '../../components/ProductRow.js';
import { getFavouriteName } from '../../domain/product/favourites.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** The drag distance, in points, past which releasing a row removes it. */
const REMOVE_THRESHOLD = 110;

/** A favourite that is removed by a swipe to the left, or by its star. */
const FavouriteRow = ({ favourite, onRemove }) => {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const swipeableRef = useRef(null);
  // A pointer release that ends a swipe can also fire a press on the row.
  const isSwipingRef = useRef(false);

  const handleOpen = ({ id }) => {
    if (!isSwipingRef.current) navigation.navigate('ProductDetail', { productId: id });
  };

  const handleStarPress = () => {
    if (!isSwipingRef.current) onRemove(favourite);
  };

  const handleSwipeStart = () => {
    isSwipingRef.current = true;
  };

  const handleSwipeEnd = () => {
    isSwipingRef.current = false;
  };

  const handleSwipeOpen = async () => {
    await onRemove(favourite);
    // The row stays mounted when the removal fails.
    swipeableRef.current?.reset();
    handleSwipeEnd();
  };

  const renderRemoveBackground = () => (
    <View aria-hidden style={styles.removeBackground}>
      <Icon icon={StarOff} color='onAction' />
      <AppText font='bold' color='onAction'>
        {t('favourites_remove_short')}
      </AppText>
    </View>
  );

  const starButton = (
    <IconButton
      icon={Star}
      isFilled
      label={t('favourites_remove_named', { name: getFavouriteName(favourite) })}
      onPress={handleStarPress}
      testID='RemoveFavouriteButton'
    />
  );

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={REMOVE_THRESHOLD}
      renderRightActions={renderRemoveBackground}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={handleSwipeEnd}
      onSwipeableOpen={handleSwipeOpen}
    >
      {favourite.product ? (
        <ProductRow product={favourite.product} onPress={handleOpen} trailing={starButton} />
      ) : (
        <WithdrawnRow favourite={favourite} trailing={starButton} />
      )}
    </Swipeable>
  );
};

const WithdrawnRow = ({ favourite, trailing }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View style={styles.withdrawnRow} testID='WithdrawnFavourite'>
      <View accessible style={styles.withdrawnTexts}>
        <AppText variant='row' font='bold' color='muted'>
          {favourite.tradeName}
        </AppText>
        <AppText font='medium' color='warning'>
          {t('withdrawn_from_catalog')}
        </AppText>
        {Boolean(favourite.registrationNo) && (
          <AppText variant='label' color='muted'>
            {favourite.registrationNo}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
};

const createStyles = (theme) => ({
  removeBackground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: theme.gutter,
    backgroundColor: theme.colors.action,
  },
  withdrawnRow: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.divider,
    backgroundColor: theme.colors.background,
  },
  withdrawnTexts: { flex: 1, gap: 2, paddingHorizontal: theme.gutter, paddingVertical: 12 },
});

export default FavouriteRow;
