import { ScrollView } from 'react-native';
import { useStyles } from '../hooks/useTheme.js';

/** A screen's scrolling content: padded and spaced unless `isFullWidth`, and narrow on tablets. */
const ScrollBody = ({ isFullWidth = false, ...scrollViewProps }) => {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={isFullWidth ? styles.fullWidth : styles.padded}
      {...scrollViewProps}
    />
  );
};

const createStyles = (theme) => ({
  fullWidth: { paddingBottom: 24 },
  padded: { ...theme.column, gap: 16, paddingTop: 16, paddingBottom: 28 },
});

export default ScrollBody;
