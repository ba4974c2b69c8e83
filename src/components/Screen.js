import { KeyboardAvoidingView, View } from 'react-native';
import { useStyles } from '../hooks/useTheme.js';

/** The root of every screen. It stays above the keyboard, with `footer` pinned at the bottom. */
const Screen = ({ children, footer, testID }) => {
  const styles = useStyles(createStyles);
  return (
    <KeyboardAvoidingView behavior='padding' style={styles.screen} testID={testID}>
      <View style={styles.screen}>{children}</View>
      {footer && (
        <View style={styles.footer}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const createStyles = (theme) => ({
  screen: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: theme.colors.divider },
  footerContent: { ...theme.column, gap: 8, paddingVertical: 10 },
});

export default Screen;
