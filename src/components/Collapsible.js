import { View } from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useStyles } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A tinted header that shows or hides `children`. The caller owns `isOpen`. */
const Collapsible = ({ title, subtitle, isOpen, onToggle, children, testID }) => {
  const styles = useStyles(createStyles);
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={onToggle} style={styles.header} testID={testID}>
        <View style={styles.texts}>
          <AppText variant='row'>{title}</AppText>
          {Boolean(subtitle) && <AppText color='muted'>{subtitle}</AppText>}
        </View>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} />
      </Touchable>
      {isOpen && children}
    </>
  );
};

const createStyles = (theme) => ({
  header: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
    backgroundColor: theme.colors.card,
  },
  texts: { flex: 1 },
});

export default Collapsible;
