import { StyleSheet, View } from 'react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import { useWatch } from 'react-hook-form';
import ChipGroup from '../../components/ChipGroup.js';
import TextField from '../../components/TextField.js';
import { formatLitres } from '../../domain/dose/amounts.js';
import { isWaterUsed } from '../../domain/dose/calculatorForm.js';
import { SPRAY_UNITS } from '../../domain/dose/mix.js';
import { formatDoseUnit, getDoseBasis } from '../../domain/dose/units.js';
import { useFormField } from '../../hooks/useFormField.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Two knapsacks, a drum and a tractor sprayer. */
const COMMON_TANK_SIZES_L = ['15', '20', '200', '2000'];

/** The choice of applying with water, and then the spray volume and the tank. */
const WaterFields = ({ control }) => {
  const { t } = useTranslation();
  const [doseUnit, treatedUnit] = useWatch({ control, name: ['doseUnit', 'treatedUnit'] });
  const { value: hasWater, onChange: setHasWater } = useFormField(control, 'hasWater');
  const basis = getDoseBasis(doseUnit);

  return (
    <>
      {basis === 'area' && (
        <ChipGroup
          label={t('calculator_water_choice')}
          options={[
            { value: true, label: t('calculator_with_water'), icon: Droplet },
            { value: false, label: t('calculator_no_water'), icon: DropletOff },
          ]}
          value={hasWater}
          onChange={setHasWater}
        />
      )}
      {isWaterUsed({ doseUnit, hasWater }) && (
        <View style={styles.section}>
          <View style={styles.row}>
            <TextField
              control={control}
              name='sprayVolume'
              label={t('calculator_spray_volume')}
              suffix={formatDoseUnit(SPRAY_UNITS[treatedUnit], t)}
              isRequired={basis === 'water'}
              inputMode='decimal'
              style={styles.field}
              testID='SprayInput'
            />
            <TextField
              control={control}
              name='tankL'
              label={t('calculator_tank')}
              suffix='L'
              inputMode='decimal'
              style={styles.field}
              testID='TankInput'
            />
          </View>
          <View style={styles.tankSizes}>
            <TankSizeChips control={control} />
          </View>
        </View>
      )}
    </>
  );
};

const TankSizeChips = ({ control }) => {
  const { t } = useTranslation();
  const { value, onChange } = useFormField(control, 'tankL');
  return (
    <ChipGroup
      label={t('calculator_tank_sizes')}
      options={COMMON_TANK_SIZES_L.map((size) => ({ value: size, label: formatLitres(size) }))}
      value={value}
      onChange={onChange}
    />
  );
};

const styles = StyleSheet.create({
  section: { gap: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 10 },
  tankSizes: { alignSelf: 'flex-end', maxWidth: '100%' },
  field: { flexGrow: 1, flexBasis: 150 },
});

export default WaterFields;
