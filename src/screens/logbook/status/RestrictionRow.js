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

/** One `Restriction` of a site: what must wait, until when and, unless `isCompact`, for which product. */
const RestrictionRow = ({ restriction, isCompact }) => {
  const { t, formatDateTime } = useTranslation();
  const { field, state, endsAt, tradeName, hasUnknown } = restriction;
  const { icon, color } = APPEARANCES[state];
  const isRunning = state === 'running';
  return (
    <View accessible style={styles.row} testID='RestrictionRow'>
      <Icon icon={icon} color={color} size={isCompact ? 16 : 20} />
      <View style={[styles.texts, isCompact && styles.inlineTexts]}>
        <AppText>{t(isRunning ? `logbook_until_${field}` : `logbook_status_${field}`)}</AppText>
        <View style={styles.inlineTexts}>
          <AppText
            variant={isCompact ? 'body' : 'row'}
            font='bold'
            color={color}
            style={styles.text}
          >
            {isRunning ? formatDateTime(endsAt) : t(`logbook_state_${state}`)}
            {isRunning && hasUnknown && (
              <AppText font='bold' color='warning'>{` ${t('logbook_or_later')}`}</AppText>
            )}
          </AppText>
          {!isCompact && Boolean(tradeName) && (
            <AppText color='muted' style={styles.text}>
              ({tradeName})
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
  inlineTexts: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  text: { flexShrink: 1 },
});

export default RestrictionRow;
