import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';

/** A card line with the label on the left and the value on the right; large when `isTotal`. */
const ValueRow = ({ label, value, isTotal = false, testID }) => (
  <View accessible style={styles.row} testID={testID}>
    <AppText color='muted' style={styles.label}>
      {label}
    </AppText>
    <AppText variant={isTotal ? 'display' : 'row'} style={styles.value}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});

export default ValueRow;
