import { StyleSheet, View } from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Icon from '../../components/Icon.js';
import { formatAmount, formatLitres } from '../../domain/dose/amounts.js';
import { checkDoseRange } from '../../domain/dose/labelDose.js';
import { calculateMix } from '../../domain/dose/mix.js';
import { formatNumber } from '../../domain/numbers.js';
import { useCalculatorInputs } from '../../hooks/calculator/useCalculatorInputs.js';
import { useTranslation } from '../../hooks/useTranslation.js';

const preventLineBreak = (text) => text.replace(' ', '\u00a0');

const describeLoads = ({ count, product, waterL }, t) =>
  t('calculator_load_summary', {
    count: Number(count),
    countText: formatNumber(count),
    product: preventLineBreak(formatAmount(product)),
    water: preventLineBreak(formatLitres(waterL)),
  });

/** The total, the loads, the range warning and the main action, pinned above the keyboard. */
const CalculatorFooter = ({ control, use, onSave }) => {
  const { t } = useTranslation();
  const { inputs, application } = useCalculatorInputs(control);
  const mix = inputs && calculateMix(inputs);
  const rangeCheck = inputs && checkDoseRange(use, application);

  return (
    <View style={styles.footer} testID='CalculatorFooter'>
      {rangeCheck && rangeCheck.status !== 'within' && (
        <View style={styles.warning}>
          <Icon icon={TriangleAlert} color='warning' size={16} />
          <AppText variant='label' font='bold' color='warning' style={styles.warningText}>
            {t(`dose_range_${rangeCheck.status}_title`)}
          </AppText>
        </View>
      )}
      {mix?.loads && (
        <AppText font='medium' style={styles.loads}>
          {describeLoads(mix.loads.equal, t)}
        </AppText>
      )}
      <View accessible aria-live='polite' style={styles.total}>
        <AppText variant='label' color='muted'>
          {t('calculator_total')}
        </AppText>
        <AppText variant='display' color={mix ? 'text' : 'muted'} testID='CalculatorTotal'>
          {mix ? formatAmount(mix.total) : '—'}
        </AppText>
      </View>
      <Button
        label={t('calculator_save_entry')}
        onPress={onSave}
        style={styles.button}
        testID='SaveToLogbookButton'
      />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 4,
    columnGap: 12,
  },
  warning: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  warningText: { flex: 1 },
  loads: { width: '100%' },
  total: { minWidth: '36%', maxWidth: '100%' },
  button: { flexGrow: 1, flexBasis: 130 },
});

export default CalculatorFooter;
