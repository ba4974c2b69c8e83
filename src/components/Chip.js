import X from 'lucide-react-native/icons/x';
import { useStyles } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A pressable chip: filled when `isSelected`, with a cross when `isRemovable`. */
const Chip = ({
  label,
  icon,
  isSelected = false,
  isRemovable = false,
  style,
  ...pressableProps
}) => {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onAction' : 'text';
  return (
    <Touchable style={[styles.chip, isSelected && styles.selected, style]} {...pressableProps}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText font='medium' color={color} style={styles.label}>
        {label}
      </AppText>
      {isRemovable && <Icon icon={X} color={color} size={16} />}
    </Touchable>
  );
};

const createStyles = (theme) => ({
  chip: {
    minHeight: 44,
    minWidth: 44,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.strip,
  },
  selected: { backgroundColor: theme.colors.action },
  label: { flexShrink: 1 },
});

export default Chip;
