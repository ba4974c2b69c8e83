import { StyleSheet, View } from 'react-native';
import Chip from './Chip.js';

/** A single choice among a few `options` (`{value, label, icon?}`), as wrapping chips. */
const ChipGroup = ({ label, options, value, onChange }) => (
  <View role='radiogroup' aria-label={label} style={styles.group}>
    {options.map((option) => (
      <Chip
        key={option.value}
        role='radio'
        aria-checked={option.value === value}
        isSelected={option.value === value}
        label={option.label}
        icon={option.icon}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

export default ChipGroup;
