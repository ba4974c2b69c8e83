import { memo } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button.js';
import EntityRow from '../../components/EntityRow.js';
import Notice from '../../components/Notice.js';
import ProductRow from '../../components/ProductRow.js';
import ProhibitionNotice from '../../components/ProhibitionNotice.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import ResultList from '../../components/ResultList.js';
import SectionStrip from '../../components/SectionStrip.js';
import { hasMatches, toResultItems } from '../../domain/search/searchResults.js';
import { useCatalogNavigation } from '../../hooks/search/useCatalogNavigation.js';
import { useCatalogSearch } from '../../hooks/search/useCatalogSearch.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import NoMatches from './NoMatches.js';

const getItemType = (item) => item.type;

/** The grouped results of the global search for `text`. `onSearch(text)` starts another search. */
const SearchResults = ({ text, onSearch }) => (
  <QueryBoundary query={useCatalogSearch(text)}>
    {(results) => <MemoizedResults results={results} onSearch={onSearch} />}
  </QueryBoundary>
);

const Results = ({ results, onSearch }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { text } = results;

  return (
    <View
      role='region'
      aria-label={t('search_results_for', { text })}
      style={styles.results}
      testID='SearchResults'
    >
      {hasMatches(results) ? (
        <ResultList
          data={toResultItems(results)}
          getItemType={getItemType}
          renderItem={({ item }) => <ResultItem item={item} text={text} />}
        />
      ) : (
        <NoMatches text={text} onSearch={onSearch} />
      )}
    </View>
  );
};

const MemoizedResults = memo(Results);

const ResultItem = ({ item: { type, kind, value }, text }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { openEntity, openProduct, openScreen } = useCatalogNavigation();
  switch (type) {
    case 'prohibition':
      return <ProhibitionNotice ingredient={value} style={styles.notice} />;
    case 'heading':
      return (
        <SectionStrip
          title={t(`search_group_${kind}`)}
          trailingText={kind !== 'product' && t('search_count_column')}
          testID='ResultGroupHeading'
        />
      );
    case 'product':
      return <ProductRow product={value} onPress={openProduct} />;
    case 'entity':
      return <EntityRow entity={value} onPress={openEntity} />;
    case 'useTableNote':
      return <Notice message={t('filter_use_table_only')} style={styles.notice} />;
    default:
      return (
        <Button
          variant='text'
          isCompact
          label={t(`search_see_all_${kind}`)}
          onPress={() => openScreen('SearchMatches', { kind, text })}
          testID='SeeAllButton'
        />
      );
  }
};

const createStyles = (theme) => ({
  results: { flex: 1 },
  notice: { marginHorizontal: theme.gutter, marginVertical: 12 },
});

export default SearchResults;
