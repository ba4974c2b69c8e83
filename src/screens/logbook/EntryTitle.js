import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import ToxicBadge from '../../components/ToxicBadge.js';

/** An entry's trade name, with the toxicity badge that it was saved with. Other props go to the name. */
const EntryTitle = ({ entry, ...textProps }) => (
  <View style={styles.row}>
    <AppText style={styles.name} {...textProps}>
      {entry.tradeName}
    </AppText>
    {entry.toxCategory && <ToxicBadge toxCategory={entry.toxCategory} style={styles.badge} />}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 10 },
  name: { flexShrink: 1 },
  badge: { alignSelf: 'center' },
});

export default EntryTitle;
