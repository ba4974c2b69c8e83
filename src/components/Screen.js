import { KeyboardAvoidingView, View } from 'react-native';
import { useStyles } from '../hooks/useTheme.js';

/** The root of every screen. It stays above the keyboard, with `footer` pinned at the bottom. */
const Screen = ({ children, footer, testID }) => {
  const styles = useStyles(createStyles);
  return (
    <KeyboardAvoidingView behavior='padding' style={styles.screen} testID={testID}>
      <View style={styles.screen}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </KeyboardAvoidingView>
  );
};

const createStyles = (theme) => ({
  screen: { flex: 1 },
  footer: {
    gap: 8,
    paddingHorizontal: theme.gutter,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
  },
});

export default Screen;
