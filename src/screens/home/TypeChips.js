import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Touchable from '../../components/Touchable.js';
import { MAIN_PRODUCT_TYPES } from '../../domain/catalog/constants.js';
import { useCatalogNavigation } from '../../hooks/search/useCatalogNavigation.js';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { TYPE_ICONS } from './typeIcons.js';

/** Below this window width, at the default text size, the longest names do not fit three to a row. */
const MIN_THREE_COLUMN_WIDTH = 315;

/** The six product types, three to a row, or two when the text is large. */
const TypeChips = () => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { openEntity } = useCatalogNavigation();
  const isNarrow = useIsNarrowWindow(MIN_THREE_COLUMN_WIDTH);
  return (
    <View style={styles.grid}>
      {MAIN_PRODUCT_TYPES.map((type) => (
        <Touchable
          key={type}
          onPress={() => openEntity({ kind: 'type', id: type })}
          style={[styles.chip, isNarrow && styles.wideChip]}
          testID='TypeChip'
        >
          <Icon icon={TYPE_ICONS[type]} color='action' size={26} />
          <AppText font='medium'>{t(`type_${type}`)}</AppText>
        </Touchable>
      ))}
    </View>
  );
};

const createStyles = (theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
  chip: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingTop: 12,
    paddingBottom: 10,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.card,
  },
  wideChip: { flexGrow: 0, minWidth: '48.5%' },
});

export default TypeChips;
