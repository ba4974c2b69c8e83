import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';

/** A heading over a paragraph, followed by any `children`. */
const TextSection = ({ title, text, children }) => (
  <View style={styles.section}>
    <AppText variant='row' font='bold' role='heading'>
      {title}
    </AppText>
    <AppText variant='paragraph'>{text}</AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 6, paddingBottom: 4 },
});

export default TextSection;
