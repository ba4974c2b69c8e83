import { useNavigation } from '@react-navigation/native';
import mapValues from 'lodash-es/mapValues.js';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import { formatBand } from '../domain/product/formatProduct.js';
import { getSignalWord } from '../domain/toxicity.js';
import { useStyles } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** The label's colour band: signal word, category as published, and the link to poisoning help. */
const ToxicBand = ({ product }) => {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const backgroundStyle = useStyles(createBackgroundStyles)[product.toxCategory];
  const textStyle = useStyles(createTextStyles)[product.toxCategory];
  const translator = useTranslation();
  const { t } = translator;
  const bandText = formatBand(translator, product);

  return (
    <View style={[styles.band, backgroundStyle]} testID='ToxicBand'>
      <View accessible style={styles.texts}>
        <AppText variant={bandText ? 'title' : 'body'} font='bold' style={textStyle}>
          {t(`signal_${getSignalWord(product.toxCategory)}`)}
        </AppText>
        {Boolean(bandText) && (
          <AppText variant='label' font='medium' style={textStyle}>
            {bandText}
          </AppText>
        )}
      </View>
      <Touchable
        aria-label={t('product_poisoning_label')}
        onPress={() => navigation.navigate('Poisoning')}
        style={styles.link}
        testID='PoisoningLink'
      >
        <Icon icon={Phone} size={16} />
        <AppText variant='label' font='bold'>
          {t('product_poisoning')}
        </AppText>
      </Touchable>
    </View>
  );
};

const createStyles = (theme) => ({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: theme.gutter,
    paddingVertical: 10,
  },
  texts: { flexShrink: 1 },
  link: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.background,
  },
});

const createBackgroundStyles = (theme) =>
  mapValues(theme.toxColors, ({ background }) => ({ backgroundColor: background }));
const createTextStyles = (theme) => mapValues(theme.toxColors, ({ text }) => ({ color: text }));

export default ToxicBand;
