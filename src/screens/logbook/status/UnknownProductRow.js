import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import Touchable from '../../../components/Touchable.js';
import { useStyles } from '../../../hooks/useTheme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';

/** Names the product of an entry with an unknown interval, and opens the form that records it. */
const UnknownProductRow = ({ entry }) => {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityHint={t('logbook_intervals_record')}
      onPress={() => navigation.navigate('IntervalsForm', { entryId: entry.id })}
      style={styles.row}
      testID='RecordIntervalsButton'
    >
      <View style={styles.texts}>
        <AppText font='bold' color='warning'>
          {entry.tradeName}
        </AppText>
        <AppText color='warning'>{t('logbook_check_label')}</AppText>
      </View>
      <Icon icon={PencilLine} color='warning' size={20} />
    </Touchable>
  );
};

const createStyles = (theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: theme.radius,
    borderColor: theme.colors.warning,
    backgroundColor: theme.colors.warningSurface,
  },
  texts: { flex: 1 },
});

export default UnknownProductRow;
