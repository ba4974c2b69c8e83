import { useRef } from 'react';
import { View } from 'react-native';
import BottomSheet from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';
import EmptyState from './EmptyState.js';
import ModalOverlay from './ModalOverlay.js';
import PanelHeader from './PanelHeader.js';
import ResultList from './ResultList.js';
import SearchField from './SearchField.js';

const SNAP_POINTS = ['100%'];

/**
 * A tall bottom sheet with a list, a search box when `onQueryChange` is given, and a pinned
 * `footer`. Other props go to the FlashList.
 */
const ListSheet = ({
  isOpen,
  title,
  query,
  onQueryChange,
  placeholder,
  autoFocus = false,
  footer,
  onClose,
  testID = 'ListSheet',
  ...listProps
}) => {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const inputRef = useRef(null);

  // Focusing the input while the sheet is still off screen would scroll the overlay.
  const handleSnapIndexChange = (index) => {
    if (autoFocus && index === 0) inputRef.current?.focus();
  };

  if (!isOpen) return null;
  return (
    <ModalOverlay label={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.root}>
        <BottomSheet
          accessible={false}
          accessibilityRole='none'
          accessibilityLabel={null}
          snapPoints={SNAP_POINTS}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          enablePanDownToClose
          overDragResistanceFactor={0}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          onChange={handleSnapIndexChange}
          onClose={onClose}
        >
          <View style={[styles.content, { paddingBottom: insets.bottom }]} testID={testID}>
            <PanelHeader title={title} onClose={onClose} />
            {onQueryChange && (
              <View style={styles.searchRow}>
                <SearchField
                  value={query}
                  onChangeText={onQueryChange}
                  placeholder={placeholder ?? t('search')}
                  ref={inputRef}
                  testID='SheetSearchInput'
                />
              </View>
            )}
            <ResultList
              resetKey={query}
              ListEmptyComponent={listProps.data && <EmptyState message={t('no_matches')} />}
              {...listProps}
            />
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
    </ModalOverlay>
  );
};

const SheetHandle = () => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
};

const createStyles = (theme) => ({
  root: { flex: 1 },
  handle: {
    alignItems: 'center',
    paddingTop: 10,
    paddingBottom: 6,
    borderTopLeftRadius: 14,
    borderTopRightRadius: 14,
    backgroundColor: theme.colors.background,
  },
  handleBar: { width: 40, height: 4, borderRadius: 2, backgroundColor: theme.colors.outline },
  content: { flex: 1, backgroundColor: theme.colors.background },
  searchRow: { flexDirection: 'row', paddingHorizontal: theme.gutter, paddingBottom: 8 },
  footer: { paddingHorizontal: theme.gutter, paddingVertical: 10 },
});

export default ListSheet;
