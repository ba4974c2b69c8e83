import { View } from 'react-native';
import SectionStrip from '../../components/SectionStrip.js';
import { useStyles } from '../../hooks/useTheme.js';

/** A padded block of a product's sheet, under a strip when it has a `title`. */
const Section = ({ title, children, testID }) => {
  const styles = useStyles(createStyles);
  return (
    <View testID={testID}>
      {Boolean(title) && <SectionStrip title={title} />}
      <View style={styles.body}>{children}</View>
    </View>
  );
};

const createStyles = (theme) => ({
  body: { gap: 14, paddingHorizontal: theme.gutter, paddingTop: 14, paddingBottom: 20 },
});

export default Section;
