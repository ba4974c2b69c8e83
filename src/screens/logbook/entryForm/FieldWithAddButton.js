import { StyleSheet, View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import IconButton from '../../../components/IconButton.js';

/** A picker field beside the button that adds a new option. Other props go to the button. */
const FieldWithAddButton = ({ children, ...buttonProps }) => (
  <View style={styles.row}>
    <View style={styles.field}>{children}</View>
    <View style={styles.button}>
      <IconButton icon={Plus} isBoxed {...buttonProps} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  field: { flex: 1 },
  button: { marginTop: 10 },
});

export default FieldWithAddButton;
