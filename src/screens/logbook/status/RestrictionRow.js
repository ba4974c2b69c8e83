import { StyleSheet, View } from 'react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import { useTranslation } from '../../../hooks/useTranslation.js';

const APPEARANCES = {
  permanent: { icon: Ban, color: 'error' },
  running: { icon: Hourglass, color: 'error' },
  unknown: { icon: TriangleAlert, color: 'warning' },
  clear: { icon: CircleCheck, color: 'success' },
};

/** One `Restriction` of a site: what must wait, and until when. */
const RestrictionRow = ({ restriction }) => {
  const { t, formatDateTime } = useTranslation();
  const { field, state, endsAt, tradeName, hasUnknown } = restriction;
  const { icon, color } = APPEARANCES[state];
  const isRunning = state === 'running';
  return (
    <View accessible style={styles.row} testID='RestrictionRow'>
      <Icon icon={icon} color={color} size={20} />
      <View style={styles.texts}>
        <AppText>{t(isRunning ? `logbook_until_${field}` : `logbook_status_${field}`)}</AppText>
        <AppText variant='row' font='bold' color={color}>
          {isRunning ? formatDateTime(endsAt) : t(`logbook_state_${state}`)}
          {Boolean(tradeName) && <AppText color='muted'>{` · ${tradeName}`}</AppText>}
        </AppText>
        {isRunning && hasUnknown && (
          <AppText font='medium' color='warning'>
            {t('logbook_state_maybe_later')}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});

export default RestrictionRow;
