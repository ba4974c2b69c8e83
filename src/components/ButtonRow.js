import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays buttons side by side, and stacks them when their labels do not fit. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, minWidth: '35%', maxWidth: '100%' },
});

export default ButtonRow;
