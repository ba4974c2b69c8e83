import { memo } from 'react';
import { View } from 'react-native';
import { formatUseName } from '../domain/product/formatProduct.js';
import { useProductPrefetch } from '../hooks/product/useProduct.js';
import { useStyles } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';
import ToxicBadge from './ToxicBadge.js';

/**
 * The list row of a product summary. `onPress` receives the product, and `trailing` stands at the
 * row's end, outside the pressable area. The product loads while the finger is still down.
 */
const ProductRow = ({ product, onPress, trailing, testID = 'ProductRow', ...pressableProps }) => {
  const styles = useStyles(createStyles);
  const prefetchProduct = useProductPrefetch();
  return (
    <View style={styles.row}>
      <Touchable
        onPressIn={() => prefetchProduct(product.id)}
        onPress={() => onPress(product)}
        style={styles.content}
        testID={testID}
        {...pressableProps}
      >
        <View style={styles.titleLine}>
          <AppText variant='row' font='bold' style={styles.title} testID='ProductRowName'>
            {product.tradeName}
          </AppText>
          <ToxicBadge toxCategory={product.toxCategory} style={styles.badge} />
        </View>
        {Boolean(product.ingredientSummary) && (
          <AppText numberOfLines={2}>{product.ingredientSummary}</AppText>
        )}
        <AppText variant='label' color='muted'>
          {[product.companyName, product.registrationNo].filter(Boolean).join('\n')}
        </AppText>
        {Boolean(product.hasUseTable) && <UseTableMark product={product} />}
      </Touchable>
      {trailing}
    </View>
  );
};

/** Marks a product that has doses, and names the crop and pest through which it was found. */
const UseTableMark = ({ product }) => {
  const styles = useStyles(createStyles);
  const { t, language } = useTranslation();
  const use = formatUseName(product, language);
  return (
    <AppText variant='caption' font='bold' style={styles.mark} testID='UseTableMark'>
      {use ? t('search_has_dose_for', { use }) : t('search_has_use_table')}
    </AppText>
  );
};

const createStyles = (theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.divider,
    backgroundColor: theme.colors.background,
  },
  content: { flex: 1, gap: 2, paddingHorizontal: theme.gutter, paddingVertical: 12 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  badge: { flexShrink: 0 },
  mark: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    marginTop: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 3,
    backgroundColor: theme.colors.header,
  },
});

export default memo(ProductRow);
