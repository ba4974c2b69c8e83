import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import { useStyles } from '../../hooks/useTheme.js';

/** The name and subtitle of a client or site, above `children`. */
const RecordSummary = ({ name, subtitle, children }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.summary}>
      <View>
        <AppText variant='title' font='bold' role='heading'>
          {name}
        </AppText>
        <AppText color='muted'>{subtitle}</AppText>
      </View>
      {children}
    </View>
  );
};

const createStyles = (theme) => ({
  summary: { gap: 14, paddingHorizontal: theme.gutter, paddingVertical: 16 },
});

export default RecordSummary;
