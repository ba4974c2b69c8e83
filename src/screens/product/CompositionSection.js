import { useNavigation, useRoute } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Scale from 'lucide-react-native/icons/scale';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import DetailField from '../../components/DetailField.js';
import {
  describeFormulation,
  formatConcentration,
  formatIngredientName,
  joinParts,
} from '../../domain/product/formatProduct.js';
import { formatGroups } from '../../domain/resistance.js';
import { useSameIngredientCount } from '../../hooks/product/useRelatedProducts.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import Section from './Section.js';

/** The ingredients and formulation, and the links to similar products and to Compare. */
const CompositionSection = ({ product }) => {
  const navigation = useNavigation();
  const translator = useTranslation();
  const { t } = translator;
  const { data: sameIngredientCount } = useSameIngredientCount(product.id);
  const isFertilizer = product.types.every((type) => type === 'fertilizer');

  return (
    <Section title={t('product_composition')} testID='CompositionSection'>
      {product.ingredients.length === 0 && <DetailField label={t('product_ingredients')} />}
      {product.ingredients.map((ingredient, index) => (
        <IngredientRow key={index} ingredient={ingredient} hasGroup={!isFertilizer} />
      ))}
      {product.hasPartialComposition && (
        <AppText color='muted'>{t('product_partial_composition')}</AppText>
      )}
      <DetailField label={t('product_formulation')} {...describeFormulation(translator, product)} />
      {sameIngredientCount > 0 && (
        <Button
          variant='outlined'
          isCompact
          icon={FlaskConical}
          label={t('product_same_ingredients_action', { count: sameIngredientCount })}
          onPress={() => navigation.navigate('SameIngredients', { productId: product.id })}
          testID='SameIngredientsButton'
        />
      )}
      <CompareButton />
    </Section>
  );
};

/** Opens Compare on the displayed product, crop and pest. */
const CompareButton = () => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { t } = useTranslation();
  return (
    <Button
      variant='outlined'
      isCompact
      icon={Scale}
      label={t('product_compare')}
      onPress={() => navigation.navigate('Compare', params)}
    />
  );
};

const IngredientRow = ({ ingredient, hasGroup }) => {
  const translator = useTranslation();
  const { t } = translator;
  const details = joinParts([
    hasGroup &&
      t('product_group_value', { group: formatGroups(ingredient.groups) ?? t('not_available') }),
    ingredient.casNo && `CAS\u00a0${ingredient.casNo}`,
  ]);
  return (
    <View accessible testID='IngredientRow'>
      <View style={styles.ingredient}>
        <AppText variant='row' font='bold' style={styles.text}>
          {formatIngredientName(ingredient)}
        </AppText>
        <AppText variant='paragraph' style={styles.text}>
          {formatConcentration(translator, ingredient) ?? t('product_no_concentration')}
        </AppText>
      </View>
      {Boolean(details) && (
        <AppText variant='label' color='muted'>
          {details}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ingredient: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: { flexShrink: 1 },
});

export default memo(CompositionSection);
