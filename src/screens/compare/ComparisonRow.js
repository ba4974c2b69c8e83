import EqualNot from 'lucide-react-native/icons/equal-not';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Narrower than the gutter, so that two columns fit a 320-point screen. */
export const CELL_PADDING = 12;

/**
 * A labelled row with one `Cell` per product, which receives `product` and its side's `rows`.
 * A difference is marked by a tint, an icon and a word.
 */
const ComparisonRow = ({ label, products, sides, isDifferent, note, Cell }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View style={[styles.row, isDifferent && styles.different]} testID='ComparisonRow'>
      <View accessible style={styles.heading}>
        <AppText font='bold' style={styles.label}>
          {label}
        </AppText>
        {isDifferent && (
          <View style={styles.marker} testID='DifferenceMarker'>
            <Icon icon={EqualNot} color='muted' size={14} />
            <AppText variant='caption' color='muted'>
              {t('compare_different')}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.cells}>
        {products.map((product, sideIndex) => (
          <View key={sideIndex} accessible style={[styles.cell, sideIndex > 0 && styles.divided]}>
            <Cell product={product} rows={sides?.[sideIndex]} />
          </View>
        ))}
      </View>
      {Boolean(note) && (
        <AppText variant='label' color='muted' style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
};

const createStyles = ({ colors }) => ({
  row: { gap: 6, paddingVertical: 10, borderBottomWidth: 1, borderBottomColor: colors.strip },
  different: { backgroundColor: colors.card },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: CELL_PADDING,
  },
  label: { flexShrink: 1 },
  marker: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, gap: 6, paddingHorizontal: CELL_PADDING },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.header },
  note: { paddingHorizontal: CELL_PADDING },
});

export default ComparisonRow;
