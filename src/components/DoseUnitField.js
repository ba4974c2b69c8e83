import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import union from 'lodash-es/union.js';
import { formatDoseUnit, getDoseBasis } from '../domain/dose/units.js';
import { useTranslation } from '../hooks/useTranslation.js';
import AppText from './AppText.js';
import BottomPanel from './BottomPanel.js';
import ChipGroup from './ChipGroup.js';
import SelectField from './SelectField.js';

const UNITS_BY_BASIS = {
  area: ['L/ha', 'mL/ha', 'kg/ha', 'g/ha', 'mL/m2', 'g/m2'],
  water: ['mL/100L', 'g/100L', 'L/100L', 'kg/100L', 'mL/L', 'g/L', 'mL/200L', 'g/200L', 'L/200L'],
  head: ['mL/head', 'g/head'],
  liveWeight: ['mL/kg', 'mL/10kg', 'mL/20kg', 'mL/50kg', 'mL/100kg', 'g/100kg'],
};

/** A field that shows a stored dose unit and opens a panel of units grouped by basis. */
const DoseUnitField = ({ value, onChange, style }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const handleChange = (doseUnit) => {
    setIsOpen(false);
    onChange(doseUnit);
  };

  return (
    <>
      <SelectField
        label={t('dose_unit')}
        valueText={formatDoseUnit(value, t)}
        onPress={() => setIsOpen(true)}
        style={style}
        testID='DoseUnitField'
      />
      <BottomPanel
        isOpen={isOpen}
        title={t('dose_unit_title')}
        onClose={() => setIsOpen(false)}
        testID='DoseUnitPanel'
      >
        {Object.keys(UNITS_BY_BASIS).map((basis) => (
          <UnitGroup key={basis} basis={basis} value={value} onChange={handleChange} />
        ))}
      </BottomPanel>
    </>
  );
};

const UnitGroup = ({ basis, value, onChange }) => {
  const { t } = useTranslation();
  const title = t(`dose_basis_${basis}`);
  // A label can pre-fill a unit that is not listed, such as mL/33kg.
  const doseUnits = union(UNITS_BY_BASIS[basis], getDoseBasis(value) === basis ? [value] : []);
  const options = doseUnits.map((unit) => ({ value: unit, label: formatDoseUnit(unit, t) }));
  return (
    <View style={styles.group}>
      <AppText font='medium' color='muted'>
        {title}
      </AppText>
      <ChipGroup label={title} options={options} value={value} onChange={onChange} />
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: 6 },
});

export default DoseUnitField;
