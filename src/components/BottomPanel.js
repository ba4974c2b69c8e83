import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useTheme.js';
import ModalOverlay from './ModalOverlay.js';
import PanelHeader from './PanelHeader.js';
import ScrollBody from './ScrollBody.js';

/** A modal panel as tall as its content: a short list, a small form or a confirmation. */
const BottomPanel = ({
  isOpen,
  title,
  hasHeader = true,
  isFullWidth,
  onClose,
  children,
  testID = 'BottomPanel',
}) => {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  if (!isOpen) return null;
  return (
    <ModalOverlay label={title} onClose={onClose}>
      <View style={[styles.panel, { paddingBottom: insets.bottom }]} testID={testID}>
        {hasHeader && <PanelHeader title={title} onClose={onClose} />}
        <ScrollBody isFullWidth={isFullWidth}>{children}</ScrollBody>
      </View>
    </ModalOverlay>
  );
};

const createStyles = (theme) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 14,
    borderTopRightRadius: 14,
    backgroundColor: theme.colors.background,
  },
});

export default BottomPanel;
