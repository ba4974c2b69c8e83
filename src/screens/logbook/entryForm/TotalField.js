import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import isEqual from 'lodash-es/isEqual.js';
import Notice from '../../../components/Notice.js';
import OptionField from '../../../components/OptionField.js';
import TextField from '../../../components/TextField.js';
import { AMOUNT_UNITS } from '../../../domain/catalog/constants.js';
import { formatAmount, getBaseUnit } from '../../../domain/dose/amounts.js';
import { getTotalState } from '../../../domain/logbook/formAmounts.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import AmountChoiceNotice from './AmountChoiceNotice.js';
import { applyChanges } from './applyChanges.js';

/**
 * The total product. It follows the calculation until the user types over it; after that, a change
 * of its inputs asks which total is right. The recalculation of a stored total is announced.
 */
const TotalField = ({ form, values, isStored }) => {
  const { t } = useTranslation();
  const { calculated, current, inputsKey, amountUnit, hasValidUnit, isOverridden, isStale } =
    getTotalState(values);
  const [storedTotal] = useState(isStored ? current : null);
  const followsCalculation = values.totalInputs === null;
  const isRecalculated =
    followsCalculation && storedTotal && current && !isEqual(storedTotal, current);
  const totalProduct = calculated?.value ?? '';
  const totalUnit = calculated?.unit ?? amountUnit;
  const unitOptions = AMOUNT_UNITS.filter(
    (unit) => getBaseUnit(unit) === getBaseUnit(amountUnit),
  ).map((unit) => ({ value: unit, label: unit }));

  useEffect(() => {
    if (followsCalculation) applyChanges(form, { totalProduct, totalUnit });
  }, [form, followsCalculation, totalProduct, totalUnit]);

  const overrideTotal = (changes) => applyChanges(form, { totalInputs: inputsKey, ...changes });

  return (
    <>
      <View style={styles.row}>
        <TextField
          control={form.control}
          name='totalProduct'
          label={t('logbook_total')}
          isRequired
          inputMode='decimal'
          onChangeText={() => overrideTotal()}
          style={styles.number}
          testID='TotalInput'
        />
        <OptionField
          label={t('dose_unit')}
          options={unitOptions}
          value={values.totalUnit}
          onChange={(unit) => overrideTotal({ totalUnit: unit })}
          style={styles.unit}
          testID='TotalUnitField'
        />
      </View>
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
          onKeep={() => overrideTotal({ totalProduct: current.value })}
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
