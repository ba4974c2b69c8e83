import { View } from 'react-native';
import BottomSheet from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useTheme.js';
import ModalOverlay from './ModalOverlay.js';
import PanelHeader from './PanelHeader.js';

const SNAP_POINTS = ['100%'];

/**
 * A tall bottom sheet. `children` are mounted only while it is open, and hold the search state, so
 * that a keystroke does not re-render the sheet. `onOpened` is called when it has slid in.
 */
const Sheet = ({ isOpen, title, onOpened, onClose, children, testID }) => {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);

  const handleSnapIndexChange = (index) => {
    if (index === 0) onOpened?.();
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
            {children}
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
});

export default Sheet;
