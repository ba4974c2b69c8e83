import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import ResultList from '../../components/ResultList.js';
import { toResultItems } from '../../domain/search/searchResults.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import HomeContent from './HomeContent.js';
import NoMatches from './NoMatches.js';
import ResultItem from './ResultItem.js';

/** Every keystroke renders the mounted rows again, so few are mounted beyond the screen. */
const DRAW_DISTANCE = 20;

const getItemType = (item) => item.type;

/**
 * The body of Home: the search `results`, or the home content when they are null. One list holds
 * both, so that the first keystroke does not wait for a list to be mounted and measured.
 */
const HomeList = ({ results, onSearch }) => {
  const { t } = useTranslation();
  const regionProps = results && {
    role: 'region',
    'aria-label': t('search_results_for', { text: results.text }),
    testID: 'SearchResults',
  };
  return (
    <View style={styles.container} {...regionProps}>
      <ResultList
        data={results ? toResultItems(results) : []}
        resetKey={results?.text}
        getItemType={getItemType}
        drawDistance={DRAW_DISTANCE}
        renderItem={({ item }) => <ResultItem {...item} />}
        ListEmptyComponent={
          results ? (
            <NoMatches text={results.text} onSearch={onSearch} />
          ) : (
            <HomeContent onSearch={onSearch} />
          )
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});

export default memo(HomeList);
