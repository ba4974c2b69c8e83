import { View } from 'react-native';
import { useTranslation } from '../hooks/useTranslation.js';
import AppText from './AppText.js';

/** A muted label above its value. A missing value reads "Not available". */
const DetailField = ({ label, value, note, ...viewProps }) => {
  const { t } = useTranslation();
  return (
    <View {...viewProps}>
      <AppText variant='label' color='muted'>
        {label}
      </AppText>
      <AppText variant='paragraph'>{value ?? t('not_available')}</AppText>
      {Boolean(note) && (
        <AppText variant='label' color='muted'>
          {note}
        </AppText>
      )}
    </View>
  );
};

export default DetailField;
