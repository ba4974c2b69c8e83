import { View } from 'react-native';
import { useStyles } from '../hooks/useTheme.js';
import AppText from './AppText.js';

/** A tinted heading between groups of rows. */
const SectionStrip = ({ title, trailingText, ...viewProps }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.strip} {...viewProps}>
      <AppText font='bold' role='heading' style={styles.title}>
        {title}
      </AppText>
      {Boolean(trailingText) && <AppText color='muted'>{trailingText}</AppText>}
    </View>
  );
};

const createStyles = (theme) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: theme.gutter,
    paddingVertical: 9,
    backgroundColor: theme.colors.strip,
  },
  title: { flex: 1 },
});

export default SectionStrip;
