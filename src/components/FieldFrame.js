import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useStyles } from '../hooks/useTheme.js';
import AppText from './AppText.js';

/** The outline of a form field, with the label cut into its top border and the error below. */
const FieldFrame = ({ label, isRequired, isFocused, error, hint, style, children }) => {
  const styles = useStyles(createStyles);
  const note = error ?? hint;
  const color = error ? 'error' : 'muted';
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={style}>
      <AppText aria-hidden variant='label' font='medium' color={color} style={styles.label}>
        {isRequired ? `${label}\u00a0*` : label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {children}
      </View>
      {Boolean(note) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant='label'
          color={color}
          style={styles.note}
        >
          {note}
        </AppText>
      )}
    </View>
  );
};

const createStyles = (theme) => ({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: 9,
    marginBottom: -9,
    paddingHorizontal: 5,
    backgroundColor: theme.colors.background,
    pointerEvents: 'none',
  },
  box: {
    minHeight: 54,
    justifyContent: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: theme.radius,
    borderColor: theme.colors.outline,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: theme.colors.action },
  invalid: { borderColor: theme.colors.error },
  note: { marginTop: 4, marginHorizontal: 2 },
});

export default FieldFrame;
