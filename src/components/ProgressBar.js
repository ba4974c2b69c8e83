import { View } from 'react-native';
import { useStyles } from '../hooks/useTheme.js';

/** A horizontal bar filled to `percent`, named by `label`. */
const ProgressBar = ({ percent, label }) => {
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const createStyles = (theme) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: theme.colors.header },
  fill: { minWidth: 8, height: '100%', backgroundColor: theme.colors.action },
});

export default ProgressBar;
