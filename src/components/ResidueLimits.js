import { StyleSheet, View } from 'react-native';
import {
  formatLimitSource,
  formatLimitValue,
  groupLimitsByIngredient,
} from '../domain/product/residues.js';
import { useTranslation } from '../hooks/useTranslation.js';
import AppText from './AppText.js';

/** One crop's residue `limits` for each ingredient of `product`, each with its source. */
const ResidueLimits = ({ product, limits }) => {
  const { t } = useTranslation();
  if (limits.length === 0) return <AppText>{t('not_available')}</AppText>;
  return (
    <View style={styles.list}>
      {groupLimitsByIngredient(product, limits).map((ingredient) => (
        <IngredientLimits key={ingredient.name} {...ingredient} />
      ))}
    </View>
  );
};

const IngredientLimits = ({ name, limits }) => {
  const translator = useTranslation();
  if (limits.length === 0) return <AppText>{`${name}: ${translator.t('not_available')}`}</AppText>;
  return limits.map((limit) => (
    <View key={limit.authority + limit.commodity} accessible>
      <AppText>
        {`${name}: `}
        <AppText variant='row' font='bold'>
          {formatLimitValue(translator, limit)}
        </AppText>
      </AppText>
      <AppText variant='label' color='muted'>
        {formatLimitSource(translator, limit)}
      </AppText>
    </View>
  ));
};

const styles = StyleSheet.create({
  list: { gap: 6 },
});

export default ResidueLimits;
