import { View } from 'react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useStyles } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, error: OctagonAlert };

/** A tinted message with a left stripe, of kind `info`, `success`, `warning` or `error`. */
const Notice = ({ kind = 'info', title, message, trailing, children, style, ...viewProps }) => {
  const styles = useStyles(createStyles);
  const color = kind === 'info' ? 'text' : kind;
  useAnnouncement(viewProps.role === 'alert' ? title || message : null);
  return (
    <View style={[styles.notice, styles[kind], style]} {...viewProps}>
      <Icon icon={ICONS[kind]} color={color} size={20} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <AppText font='bold' color={color}>
            {title}
          </AppText>
        )}
        {Boolean(message) && <AppText color={color}>{message}</AppText>}
        {children}
      </View>
      {trailing}
    </View>
  );
};

const createStyles = ({ colors, radius }) => ({
  notice: { flexDirection: 'row', gap: 10, padding: 12, borderLeftWidth: 5, borderRadius: radius },
  info: { backgroundColor: colors.card, borderLeftColor: colors.outline },
  success: { backgroundColor: colors.successSurface, borderLeftColor: colors.success },
  warning: { backgroundColor: colors.warningSurface, borderLeftColor: colors.warning },
  error: { backgroundColor: colors.errorSurface, borderLeftColor: colors.error },
  texts: { flex: 1, gap: 2 },
});

export default Notice;
