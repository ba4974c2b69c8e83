import { useState } from 'react';
import TextField from '../../../components/TextField.js';
import { formatLitres } from '../../../domain/dose/amounts.js';
import { getDoseBasis } from '../../../domain/dose/units.js';
import { getWaterState, WATER_FIELDS } from '../../../domain/logbook/formAmounts.js';
import { useFormValues } from '../../../hooks/logbook/useFormValues.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import AmountChoiceNotice from './AmountChoiceNotice.js';
import { applyChanges } from './applyChanges.js';

/** The water of the whole application. It asks again when the treated quantity changes. */
const WaterField = ({ form }) => {
  const { t } = useTranslation();
  const { doseUnit, waterL } = useFormValues(form.control, ['doseUnit', 'waterL']);
  const [hasHadWater, setHasHadWater] = useState(false);
  if (waterL !== '' && !hasHadWater) setHasHadWater(true);
  const basis = getDoseBasis(doseUnit);
  const confirmWater = (changes) =>
    applyChanges(form, { waterInputs: getWaterState(form.getValues()).inputs, ...changes });

  // A dose by live weight is given undiluted. Water that was already entered stays editable.
  if (basis === 'liveWeight' && !hasHadWater) return null;
  return (
    <>
      <TextField
        control={form.control}
        name='waterL'
        label={t('logbook_water')}
        hint={basis === 'water' ? t('logbook_water_hint') : undefined}
        suffix='L'
        inputMode='decimal'
        onChangeText={() => confirmWater()}
        testID='WaterInput'
      />
      <StaleWaterNotice control={form.control} onConfirm={confirmWater} />
    </>
  );
};

const StaleWaterNotice = ({ control, onConfirm }) => {
  const { t } = useTranslation();
  const { waterL, scaledL, isStale } = getWaterState(useFormValues(control, WATER_FIELDS));
  if (!isStale) return null;
  return (
    <AmountChoiceNotice
      kind='warning'
      message={t('logbook_water_stale')}
      currentAmount={formatLitres(waterL)}
      calculatedAmount={scaledL && formatLitres(scaledL)}
      onKeep={() => onConfirm({ waterL })}
      onUse={() => onConfirm({ waterL: scaledL })}
      testID='WaterNotice'
    />
  );
};

export default WaterField;
