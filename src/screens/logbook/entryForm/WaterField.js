import TextField from '../../../components/TextField.js';
import { formatLitres } from '../../../domain/dose/amounts.js';
import { getDoseBasis } from '../../../domain/dose/units.js';
import { getWaterState } from '../../../domain/logbook/formAmounts.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import AmountChoiceNotice from './AmountChoiceNotice.js';
import { applyChanges } from './applyChanges.js';

/** The water of the whole application. It asks again when the treated quantity changes. */
const WaterField = ({ form, values }) => {
  const { t } = useTranslation();
  const { inputs: waterInputs, waterL, scaledL, isStale } = getWaterState(values);
  return (
    <>
      <TextField
        control={form.control}
        name='waterL'
        label={t('logbook_water')}
        hint={getDoseBasis(values.doseUnit) === 'water' ? t('logbook_water_hint') : undefined}
        suffix='L'
        inputMode='decimal'
        onChangeText={() => applyChanges(form, { waterInputs })}
        testID='WaterInput'
      />
      {isStale && (
        <AmountChoiceNotice
          kind='warning'
          message={t('logbook_water_stale')}
          currentAmount={formatLitres(waterL)}
          calculatedAmount={scaledL && formatLitres(scaledL)}
          onKeep={() => applyChanges(form, { waterL, waterInputs })}
          onUse={() => applyChanges(form, { waterL: scaledL, waterInputs })}
          testID='WaterNotice'
        />
      )}
    </>
  );
};

export default WaterField;
