import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import IconCircle from './IconCircle.js';

/** A centred illustration and message. `children` are the actions that say what to do next. */
const EmptyState = ({ icon, title, message, children, testID = 'EmptyState' }) => (
  <View style={styles.container} testID={testID}>
    {icon && <IconCircle icon={icon} isLarge />}
    {Boolean(title) && (
      <AppText variant='title' role='heading' style={styles.text}>
        {title}
      </AppText>
    )}
    {Boolean(message) && (
      <AppText variant='paragraph' color='muted' style={styles.text}>
        {message}
      </AppText>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 14,
    padding: 20,
  },
  text: { textAlign: 'center' },
});

export default EmptyState;
