import { View } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useStyles } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconCircle from './IconCircle.js';
import Touchable from './Touchable.js';

/** A pressable row: round `icon`, title over subtitle, `trailingText`, and a chevron or `trailing`. */
const ListRow = ({
  title,
  subtitle,
  subtitleFont,
  icon,
  trailingText,
  trailing = <Icon icon={ChevronRight} color='outline' size={20} />,
  children,
  ...pressableProps
}) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable style={styles.row} {...pressableProps}>
      {icon && <IconCircle icon={icon} />}
      <View style={styles.texts}>
        <AppText variant='row'>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText color='muted' font={subtitleFont}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {Boolean(trailingText) && <AppText color='muted'>{trailingText}</AppText>}
      {trailing}
    </Touchable>
  );
};

const createStyles = (theme) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: theme.gutter,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.divider,
  },
  texts: { flex: 1, gap: 2 },
});

export default ListRow;
