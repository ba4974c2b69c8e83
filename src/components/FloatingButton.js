import { StyleSheet } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import Button from './Button.js';

/** The bottom padding that keeps a list's last row clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

/** The labelled add button at the bottom right of a screen. */
const FloatingButton = (buttonProps) => (
  <Button icon={Plus} style={styles.button} {...buttonProps} />
);

const styles = StyleSheet.create({
  button: { position: 'absolute', right: 16, bottom: 16, maxWidth: '90%', paddingHorizontal: 12 },
});

export default FloatingButton;
