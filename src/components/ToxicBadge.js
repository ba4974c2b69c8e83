import mapValues from 'lodash-es/mapValues.js';
import { getSignalWord } from '../domain/toxicity.js';
import { useStyles } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';
import AppText from './AppText.js';

/** The signal word on the colour of the label's band, for rows and cards. */
const ToxicBadge = ({ toxCategory, style }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const signalWord = getSignalWord(toxCategory);
  return (
    <AppText
      variant='caption'
      font='bold'
      style={[styles.badge, styles[toxCategory ?? 'none'], style]}
      testID='ToxicBadge'
    >
      {t(signalWord === 'none' ? 'signal_none_short' : `signal_${signalWord}`)}
    </AppText>
  );
};

const createStyles = (theme) => ({
  badge: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 3,
  },
  ...mapValues(theme.toxColors, ({ background, text }) => ({
    backgroundColor: background,
    color: text,
  })),
});

export default ToxicBadge;
