import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import isEqual from 'lodash-es/isEqual.js';
import Notice from '../../../components/Notice.js';
import OptionField from '../../../components/OptionField.js';
import TextField from '../../../components/TextField.js';
import { AMOUNT_UNITS } from '../../../domain/catalog/constants.js';
import { formatAmount, formatInputNumber, getBaseUnit } from '../../../domain/dose/amounts.js';
import { parseDoseUnit } from '../../../domain/dose/units.js';
import { getTotalState, TOTAL_FIELDS } from '../../../domain/logbook/formAmounts.js';
import { useFormValues } from '../../../hooks/logbook/useFormValues.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import AmountChoiceNotice from './AmountChoiceNotice.js';
import { applyChanges } from './applyChanges.js';

const WATCHED_FIELDS = ['doseUnit', 'totalUnit', 'totalInputs'];

/** The total product. It follows the calculation until the user types over it. */
const TotalField = ({ form, isStored }) => {
  const { t } = useTranslation();
  const { doseUnit, totalUnit, totalInputs } = useFormValues(form.control, WATCHED_FIELDS);
  const baseUnit = getBaseUnit(parseDoseUnit(doseUnit).amountUnit);
  const units = AMOUNT_UNITS.filter((unit) => getBaseUnit(unit) === baseUnit);

  const overrideTotal = (changes) =>
    applyChanges(form, { totalInputs: getTotalState(form.getValues()).inputsKey, ...changes });

  return (
    <>
      <View style={styles.row}>
        <TextField
          control={form.control}
          name='totalProduct'
          label={t('dose_total')}
          isRequired
          inputMode='decimal'
          formatValue={totalInputs === null ? formatInputNumber : undefined}
          onChangeText={() => overrideTotal()}
          style={styles.number}
          testID='TotalInput'
        />
        <OptionField
          label={t('dose_unit')}
          options={units.map((unit) => ({ value: unit, label: unit }))}
          value={totalUnit}
          onChange={(unit) => overrideTotal({ totalUnit: unit })}
          style={styles.unit}
          testID='TotalUnitField'
        />
      </View>
      <CalculatedTotal form={form} isStored={isStored} onOverride={overrideTotal} />
    </>
  );
};

/**
 * Writes the calculated total to the form, and announces it when it replaces a stored one. When the
 * inputs of a typed total change, it asks which total is right.
 */
const CalculatedTotal = ({ form, isStored, onOverride }) => {
  const { t } = useTranslation();
  const values = useFormValues(form.control, TOTAL_FIELDS);
  const { calculated, current, amountUnit, hasValidUnit, isOverridden, isStale } =
    getTotalState(values);
  const [storedTotal] = useState(isStored ? current : null);
  const followsCalculation = values.totalInputs === null;
  const isRecalculated =
    followsCalculation && storedTotal && current && !isEqual(storedTotal, current);
  const totalProduct = calculated?.value ?? '';
  const totalUnit = calculated?.unit ?? amountUnit;

  // A layout effect, so that the total is painted in the same frame as the keystroke.
  useLayoutEffect(() => {
    if (followsCalculation) applyChanges(form, { totalProduct, totalUnit });
  }, [form, followsCalculation, totalProduct, totalUnit]);

  return (
    <>
      {isRecalculated && (
        <Notice
          role='alert'
          message={t('logbook_total_recalculated', { amount: formatAmount(storedTotal) })}
          testID='TotalNotice'
        />
      )}
      {(isStale || (isOverridden && calculated)) && (
        <AmountChoiceNotice
          kind={isStale ? 'warning' : 'info'}
          message={t(isStale ? 'logbook_total_stale' : 'logbook_total_differs')}
          currentAmount={isStale && hasValidUnit && formatAmount(current)}
          calculatedAmount={calculated && formatAmount(calculated)}
          onKeep={() => onOverride({ totalProduct: current.value })}
          onUse={() => applyChanges(form, { totalInputs: null })}
          testID='TotalNotice'
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 10 },
  number: { flexGrow: 1, flexBasis: 176 },
  unit: { flexGrow: 1, minWidth: 90 },
});

export default TotalField;
