import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import { formatInterval } from '../../../domain/product/formatInterval.js';
import { listIntervals } from '../../../domain/product/intervals.js';
import { getIntervalNote } from '../../../domain/product/uses.js';
import { useStyles } from '../../../hooks/useTheme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';

/** The safety intervals of a use, followed by the label's own wording where it says more. */
const IntervalTiles = ({ product, use }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const note = getIntervalNote(use);
  return (
    <View style={styles.tiles} testID='IntervalTiles'>
      {listIntervals(product, use).map(({ labelKey, value, unit }) => (
        <View key={labelKey} accessible style={styles.tile}>
          <AppText variant='label' color='muted'>
            {t(labelKey)}
          </AppText>
          <AppText variant='row' font={value === null ? 'regular' : 'bold'}>
            {formatInterval(t, value, unit)}
          </AppText>
        </View>
      ))}
      {note && <AppText style={styles.note}>{t('product_interval_note', { note })}</AppText>}
    </View>
  );
};

const createStyles = (theme) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.background,
  },
  note: { width: '100%' },
});

export default IntervalTiles;
