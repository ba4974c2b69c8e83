import { ActivityIndicator } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** The labelled indicator of content that is loading. */
const Spinner = ({ style }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} color={colors.action} style={style} />;
};

export default Spinner;
