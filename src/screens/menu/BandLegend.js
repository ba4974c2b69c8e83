import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import { getSignalWord } from '../../domain/toxicity.js';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';

const BAND_CATEGORIES = ['red', 'yellow', 'blue', 'green'];

/** The four label bands, each with its signal word and the categories that it stands for. */
const BandLegend = () => {
  const { toxColors } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {BAND_CATEGORIES.map((category) => {
        const { background: backgroundColor, text: color } = toxColors[category];
        return (
          <View key={category} accessible style={[styles.band, { backgroundColor }]}>
            <AppText variant='row' font='bold' style={{ color }}>
              {t(`band_${category}`)}: {t(`signal_${getSignalWord(category)}`)}
            </AppText>
            <AppText style={{ color }}>{t(`manual_legend_${category}`)}</AppText>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { gap: 4 },
  band: { paddingHorizontal: 16, paddingVertical: 10 },
});

export default BandLegend;
