import Plus from 'lucide-react-native/icons/plus';
import { useStyles } from '../hooks/useTheme.js';
import Button from './Button.js';

/** The bottom padding that keeps a list's last row clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

/** The labelled add button at the bottom right of a screen. */
const FloatingButton = (buttonProps) => {
  const styles = useStyles(createStyles);
  return <Button icon={Plus} style={styles.button} {...buttonProps} />;
};

const createStyles = (theme) => ({
  button: { position: 'absolute', right: theme.gutter, bottom: 16, maxWidth: '85%' },
});

export default FloatingButton;
