import { View } from 'react-native';
import { useStyles } from '../hooks/useTheme.js';
import Icon from './Icon.js';

/** An icon on a tinted disc: a row's avatar or, when `isLarge`, an illustration. */
const IconCircle = ({ icon, isLarge = false }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.circle, isLarge && styles.large]}>
      <Icon icon={icon} size={isLarge ? 34 : 22} />
    </View>
  );
};

const createStyles = (theme) => ({
  circle: {
    width: 44,
    height: 44,
    borderRadius: 48,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.strip,
  },
  large: {
    width: 96,
    height: 96,
    alignSelf: 'center',
    borderWidth: 12,
    borderColor: theme.colors.card,
  },
});

export default IconCircle;
