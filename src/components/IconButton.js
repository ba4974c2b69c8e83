import { useStyles } from '../hooks/useTheme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** An icon-only button, named by `label`. `isBoxed` draws the square that stands beside a search. */
const IconButton = ({ icon, label, color, isFilled, isBoxed = false, ...pressableProps }) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isBoxed && styles.boxed]}
      {...pressableProps}
    >
      <Icon icon={icon} color={color} size={24} isFilled={isFilled} />
    </Touchable>
  );
};

const createStyles = (theme) => ({
  button: {
    width: theme.touchSize,
    height: theme.touchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  boxed: {
    width: 52,
    height: 52,
    borderRadius: theme.radius,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.background,
  },
});

export default IconButton;
