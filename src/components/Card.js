import { View } from 'react-native';
import { useStyles } from '../hooks/useTheme.js';

/** A pale, square-cornered panel. */
const Card = ({ style, ...viewProps }) => {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
};

const createStyles = (theme) => ({
  card: { gap: 10, padding: 16, backgroundColor: theme.colors.card },
});

export default Card;
