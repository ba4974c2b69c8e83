import { View } from 'react-native';
import Search from 'lucide-react-native/icons/search';
import AppText from '../../components/AppText.js';
import Chip from '../../components/Chip.js';
import SectionStrip from '../../components/SectionStrip.js';
import { EXAMPLE_QUERIES } from '../../domain/search/searchQuery.js';
import { useRecentProducts } from '../../hooks/recents/useRecentProducts.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import ResultItem from './ResultItem.js';

/** The recently viewed products or, when there are none to show, example queries. */
const RecentProducts = ({ onSearch }) => {
  const { t } = useTranslation();
  const { data: products = [], isPending } = useRecentProducts();
  if (isPending) return null;
  if (products.length === 0) return <ExampleQueries onSearch={onSearch} />;
  return (
    <View testID='RecentProducts'>
      <SectionStrip title={t('search_recents')} />
      {products.map((product) => (
        <ResultItem key={product.id} type='product' value={product} />
      ))}
    </View>
  );
};

const ExampleQueries = ({ onSearch }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View style={styles.examples}>
      <AppText variant='row' font='bold' role='heading'>
        {t('search_examples_title')}
      </AppText>
      <AppText color='muted'>{t('search_examples_hint')}</AppText>
      <View style={styles.chips}>
        {EXAMPLE_QUERIES.map((text) => (
          <Chip
            key={text}
            icon={Search}
            label={text}
            onPress={() => onSearch(text)}
            testID='ExampleQuery'
          />
        ))}
      </View>
    </View>
  );
};

const createStyles = (theme) => ({
  examples: {
    gap: 4,
    paddingHorizontal: theme.gutter,
    paddingVertical: 16,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
});

export default RecentProducts;
