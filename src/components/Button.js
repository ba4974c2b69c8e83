import { ActivityIndicator } from 'react-native';
import { useStyles, useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A `filled`, `outlined` or `text` button. While `isBusy` it shows a spinner and ignores presses. */
const Button = ({
  label,
  icon,
  variant = 'filled',
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...pressableProps
}) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = variant === 'filled' ? 'onAction' : 'action';
  return (
    <Touchable
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} size={isCompact ? 18 : 20} />}
      <AppText variant={isCompact ? 'body' : 'row'} font='bold' color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = (theme) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: theme.radius,
  },
  compact: { minHeight: 44, paddingHorizontal: 12, paddingVertical: 4, gap: 6 },
  filled: { backgroundColor: theme.colors.action },
  outlined: { borderWidth: 1, borderColor: theme.colors.action },
  text: { paddingHorizontal: 8, minWidth: 44 },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
