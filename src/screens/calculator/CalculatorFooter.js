import { StyleSheet, View } from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Icon from '../../components/Icon.js';
import { formatAmount } from '../../domain/dose/amounts.js';
import { checkDoseRange } from '../../domain/dose/labelDose.js';
import { calculateExactTotal } from '../../domain/dose/total.js';
import { useCalculatorInputs } from '../../hooks/calculator/useCalculatorInputs.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** The total and the main action, pinned above the keyboard. */
const CalculatorFooter = ({ control, use, onSave }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.footer} testID='CalculatorFooter'>
      <LiveTotal control={control} use={use} />
      <Button
        label={t('calculator_save_entry')}
        onPress={onSave}
        style={styles.button}
        testID='SaveToLogbookButton'
      />
    </View>
  );
};

/** The warning replaces the label: a footer that grew would cover the focused field. */
const LiveTotal = ({ control, use }) => {
  const { t } = useTranslation();
  const { inputs, application } = useCalculatorInputs(control);
  const rangeCheck = inputs && checkDoseRange(use, application);
  const hasWarning = Boolean(rangeCheck) && rangeCheck.status !== 'within';
  const color = hasWarning ? 'warning' : 'text';
  return (
    <View accessible aria-live='polite' style={styles.total}>
      <AppText variant='label' font='medium' color={color}>
        {t(hasWarning ? 'calculator_check_dose' : 'dose_total')}
      </AppText>
      <View style={styles.amount}>
        {hasWarning && <Icon icon={TriangleAlert} color={color} size={20} />}
        <AppText variant='display' color={color} style={styles.amountText} testID='CalculatorTotal'>
          {inputs ? formatAmount(calculateExactTotal(application)) : '—'}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  total: { minWidth: '36%', maxWidth: '100%' },
  amount: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  amountText: { flexShrink: 1 },
  button: { flexGrow: 1, flexBasis: 132, paddingHorizontal: 6 },
});

export default CalculatorFooter;
