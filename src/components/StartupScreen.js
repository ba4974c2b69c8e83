import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../hooks/useTranslation.js';
import BrandMark from './BrandMark.js';

/** Continues the native splash screen while the stores open. */
const StartupScreen = () => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role='progressbar'
      aria-label={t('loading')}
      style={styles.screen}
      testID='StartupScreen'
    >
      <BrandMark size={96} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default StartupScreen;
