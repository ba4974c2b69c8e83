import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the button role and visible pressed and disabled states. */
const Touchable = ({ style, disabled = false, ...pressableProps }) => (
  <Pressable
    role='button'
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
