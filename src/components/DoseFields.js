import { StyleSheet, View } from 'react-native';
import { useWatch } from 'react-hook-form';
import { getDoseBasis, getTreatedUnits } from '../domain/dose/units.js';
import { useTranslation } from '../hooks/useTranslation.js';
import DoseUnitField from './DoseUnitField.js';
import OptionField from './OptionField.js';
import TextField from './TextField.js';

/**
 * The fields of `EMPTY_DOSE_FIELDS`, bound to `form` (the result of `useForm`). `children` are
 * rendered under the dose. `onTreatedUnitChange` also fires when a dose unit forces the change.
 */
const DoseFields = ({ form, onTreatedUnitChange, children }) => {
  const { control, clearErrors, getFieldState, getValues, setValue, trigger } = form;
  const { t } = useTranslation();
  const [doseUnit, treatedUnit] = useWatch({ control, name: ['doseUnit', 'treatedUnit'] });
  const treatedUnitOptions = getTreatedUnits(doseUnit).map((unit) => ({
    value: unit,
    label: t(`dose_treated_unit_${unit}`),
    subtitle: t(`dose_treated_unit_${unit}_hint`),
  }));

  const handleTreatedUnitChange = (unit) => {
    if (unit === treatedUnit) return;
    // An area is never reinterpreted as a number of animals, nor the reverse.
    if (unit === 'head' || treatedUnit === 'head') {
      setValue('treatedQuantity', '', { shouldDirty: true });
      clearErrors('treatedQuantity');
    }
    setValue('treatedUnit', unit, { shouldDirty: true });
    if (getValues('treatedQuantity') !== '') trigger('treatedQuantity');
    onTreatedUnitChange?.(unit);
  };

  const handleDoseUnitChange = (unit) => {
    setValue('doseUnit', unit, { shouldDirty: true });
    const treatedUnits = getTreatedUnits(unit);
    if (!treatedUnits.includes(treatedUnit)) handleTreatedUnitChange(treatedUnits[0]);
    // The unit decides which fields are required, so an error on screen may no longer apply.
    trigger(Object.keys(getValues()).filter((name) => getFieldState(name).invalid));
  };

  return (
    <>
      <View style={styles.row}>
        <TextField
          control={control}
          name='dose'
          label={t('dose_label')}
          isRequired
          inputMode='decimal'
          style={styles.number}
          testID='DoseInput'
        />
        <DoseUnitField value={doseUnit} onChange={handleDoseUnitChange} style={styles.unit} />
      </View>
      {children}
      <View style={styles.row}>
        <TextField
          control={control}
          name='treatedQuantity'
          label={t(treatedUnit === 'head' ? 'dose_head_count' : 'dose_area')}
          isRequired
          inputMode={treatedUnit === 'head' ? 'numeric' : 'decimal'}
          style={styles.number}
          testID='AreaInput'
        />
        {treatedUnitOptions.length > 1 && (
          <OptionField
            label={t('dose_treated_unit')}
            options={treatedUnitOptions}
            value={treatedUnit}
            onChange={handleTreatedUnitChange}
            style={styles.unit}
            testID='TreatedUnitField'
          />
        )}
      </View>
      {getDoseBasis(doseUnit) === 'liveWeight' && (
        <TextField
          control={control}
          name='liveWeightKg'
          label={t('dose_live_weight')}
          suffix='kg'
          isRequired
          inputMode='decimal'
          testID='LiveWeightInput'
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 10 },
  // The number takes the spare width, unless large text wraps the unit to its own line.
  number: { flexGrow: 100, flexBasis: '40%' },
  unit: { flexGrow: 1, minWidth: '48.5%' },
});

export default DoseFields;
