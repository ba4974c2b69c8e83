import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Touchable from '../../components/Touchable.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { CELL_PADDING } from './ComparisonRow.js';

/** The pinned heading of one column. A press chooses or replaces its product. */
const ProductSlot = ({ product, onPress }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.slot, !product && styles.empty]}
      testID='ProductSlot'
    >
      <AppText variant='row' font={product ? 'bold' : 'regular'} numberOfLines={3}>
        {product?.tradeName ?? t('compare_no_product')}
      </AppText>
      <View style={styles.action}>
        <Icon icon={product ? ArrowLeftRight : Plus} size={16} />
        <AppText variant='label' font='medium'>
          {t(product ? 'compare_replace' : 'compare_add')}
        </AppText>
      </View>
    </Touchable>
  );
};

const createStyles = (theme) => ({
  slot: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: 10,
    backgroundColor: theme.colors.header,
  },
  empty: { backgroundColor: theme.colors.card },
  action: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

export default ProductSlot;
