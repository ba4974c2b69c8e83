import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useTheme.js';

const TOP_MARGIN = 32;

/** A modal scrim whose content sits at the bottom, above the keyboard. Back or a tap closes it. */
const ModalOverlay = ({ label, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior='padding'
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.content}
      >
        <View style={[styles.content, { marginTop: insets.top + TOP_MARGIN }]}>{children}</View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const createStyles = (theme) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: theme.colors.scrim },
  content: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
});

export default ModalOverlay;
