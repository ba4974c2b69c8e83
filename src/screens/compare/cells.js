import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import ResidueLimits from '../../components/ResidueLimits.js';
import ToxicBadge from '../../components/ToxicBadge.js';
import { formatInterval } from '../../domain/product/formatInterval.js';
import {
  describeFormulation,
  formatBand,
  formatConcentration,
  formatIngredientName,
  formatPestNames,
  formatSheetDate,
  formatTypes,
} from '../../domain/product/formatProduct.js';
import { listIntervals } from '../../domain/product/intervals.js';
import { listNotices } from '../../domain/product/notices.js';
import { getIntervalNote, groupByDose } from '../../domain/product/uses.js';
import { formatGroups } from '../../domain/resistance.js';
import { useTranslation } from '../../hooks/useTranslation.js';

const Value = ({ value, note }) => {
  const { t } = useTranslation();
  return (
    <View>
      <AppText>{value ?? t('not_available')}</AppText>
      {Boolean(note) && <Note text={note} />}
    </View>
  );
};

const Note = ({ text, color = 'muted' }) => (
  <AppText variant='label' color={color}>
    {text}
  </AppText>
);

/** A product's types. */
export const TypeCell = ({ product }) => <Value value={formatTypes(useTranslation(), product)} />;

/** A product's company and registration number. */
export const CompanyCell = ({ product }) => (
  <Value value={product.companyName} note={product.registrationNo} />
);

/** A product's band, its category as published, and the notices that qualify them. */
export const ToxicityCell = ({ product }) => {
  const translator = useTranslation();
  return (
    <>
      <ToxicBadge toxCategory={product.toxCategory} />
      <Value value={formatBand(translator, product) || null} />
      {listNotices(translator, product).map((notice) => (
        <Note key={notice} text={notice} color='warning' />
      ))}
    </>
  );
};

/** A product's ingredients with their concentrations. */
export const IngredientsCell = ({ product }) => {
  const translator = useTranslation();
  const { t } = translator;
  if (product.ingredients.length === 0) return <Value />;
  return (
    <>
      {product.ingredients.map((ingredient, index) => (
        <Value
          key={index}
          value={formatIngredientName(ingredient)}
          note={formatConcentration(translator, ingredient) ?? t('product_no_concentration')}
        />
      ))}
      {product.hasPartialComposition && <Note text={t('product_partial_composition')} />}
    </>
  );
};

/** A product's formulation, marked when it is inferred. */
export const FormulationCell = ({ product }) => (
  <Value {...describeFormulation(useTranslation(), product)} />
);

/** A product's resistance groups, marked when the list may be incomplete. */
export const GroupsCell = ({ product: { groups, hasAllGroups } }) => {
  const { t } = useTranslation();
  const isIncomplete = groups.length > 0 && !hasAllGroups;
  return <Value value={formatGroups(groups)} note={isIncomplete && t('compare_groups_partial')} />;
};

/** The doses of one crop's use `rows`, each with its conditions and intervals. */
export const DosesCell = ({ product, rows }) => {
  const translator = useTranslation();
  if (!product.hasUseTable) return <Value value={translator.t('see_label')} />;
  return (
    <>
      {groupByDose(rows).map((uses) => (
        <Dose key={uses[0].id} product={product} uses={uses} />
      ))}
      <Note text={formatSheetDate(translator, product)} />
    </>
  );
};

const Dose = ({ product, uses }) => {
  const translator = useTranslation();
  const { t } = translator;
  const [use] = uses;
  const pestNames = formatPestNames(translator, uses);
  const intervals = listIntervals(product, use).map(
    ({ labelKey, value, unit }) => `${t(labelKey)}: ${formatInterval(t, value, unit)}`,
  );
  const lines = [use.timing, use.method, ...intervals, getIntervalNote(use)].filter(Boolean);
  return (
    <View>
      {Boolean(pestNames) && <AppText font='medium'>{pestNames}</AppText>}
      <AppText variant='row' font='bold'>
        {use.doseText ?? t('see_label')}
      </AppText>
      <Note text={lines.join('\n')} color='text' />
    </View>
  );
};

/** One crop's residue limit `rows`. */
export const ResiduesCell = ({ product, rows }) => (
  <ResidueLimits product={product} limits={rows} />
);
