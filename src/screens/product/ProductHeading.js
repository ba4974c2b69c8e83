import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import ToxicBand from '../../components/ToxicBand.js';
import {
  formatComposition,
  formatScopes,
  formatTypes,
  joinParts,
} from '../../domain/product/formatProduct.js';
import { listNotices } from '../../domain/product/notices.js';
import { formatGroups } from '../../domain/resistance.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** A longer trade name is set smaller, so that the band stays in the first viewport. */
const MAX_DISPLAY_NAME_LENGTH = 36;

/** A longer composition, such as a fertilizer's, is cut here and listed in its own section. */
const MAX_WHOLE_INGREDIENT_COUNT = 3;

/** What identifies a container: type, name, ingredient, company and number, then its hazards. */
const ProductHeading = ({ product }) => {
  const styles = useStyles(createStyles);
  const translator = useTranslation();
  const isCompositionLong = product.ingredients.length > MAX_WHOLE_INGREDIENT_COUNT;
  const isVeterinary = product.types.includes('other') && product.scopes.includes('livestock');
  const notices = listNotices(translator, product);

  return (
    <>
      <View style={styles.identity}>
        <AppText variant='label' font='bold' color='muted'>
          {joinParts([
            isVeterinary ? formatScopes(translator, product) : formatTypes(translator, product),
            product.hasAllGroups && formatGroups(product.groups),
          ])}
        </AppText>
        <AppText
          variant={product.tradeName.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
          font='bold'
          role='heading'
          selectable
          testID='ProductName'
        >
          {product.tradeName}
        </AppText>
        {product.ingredients.length > 0 && (
          <AppText variant='row' numberOfLines={isCompositionLong ? 2 : undefined}>
            {formatComposition(translator, product)}
          </AppText>
        )}
        <AppText variant='label' color='muted' style={styles.company}>
          {product.companyName}
        </AppText>
        <AppText variant='label' color='muted' selectable>
          {product.registrationNo ?? translator.t('product_no_registration')}
        </AppText>
      </View>
      <ToxicBand product={product} />
      {notices.length > 0 && (
        <View style={styles.notices} testID='ProductNotices'>
          {notices.map((notice) => (
            <View key={notice} style={styles.notice}>
              <Icon icon={TriangleAlert} color='warning' size={18} />
              <AppText font='medium' color='warning' style={styles.noticeText}>
                {notice}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
};

const createStyles = (theme) => ({
  identity: { paddingHorizontal: theme.gutter, paddingVertical: 12 },
  company: { marginTop: 6 },
  notices: {
    gap: 8,
    paddingHorizontal: theme.gutter,
    paddingVertical: 12,
    backgroundColor: theme.colors.warningSurface,
  },
  notice: { flexDirection: 'row', gap: 10 },
  noticeText: { flex: 1 },
});

export default memo(ProductHeading);
