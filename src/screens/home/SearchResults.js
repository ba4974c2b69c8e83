import { memo, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import partition from 'lodash-es/partition.js';
import ScrollBody from '../../components/ScrollBody.js';
import { toResultItems } from '../../domain/search/searchResults.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import NoMatches from './NoMatches.js';
import ResultItem from './ResultItem.js';

/** The height of the results that a phone shows above its keyboard. */
const FIRST_PASS_HEIGHT = 340;
const TYPICAL_ITEM_HEIGHTS = {
  prohibition: 100,
  heading: 40,
  product: 110,
  entity: 60,
  seeAll: 44,
  useTableNote: 80,
};
const NO_ITEMS = [];

/** Splits `items` into those that start within `FIRST_PASS_HEIGHT`, and the others. */
const splitItems = (items) => {
  let offset = 0;
  return partition(items, ({ type }) => {
    const isVisible = offset < FIRST_PASS_HEIGHT;
    offset += TYPICAL_ITEM_HEIGHTS[type];
    return isVisible;
  });
};

/**
 * The groups of a global search. They hold a few dozen items at most, and a FlashList would add a
 * layout pass for every two of them. The items below the keyboard stay those of the previous
 * results until an interruptible second render.
 */
const SearchResults = ({ results, onSearch }) => {
  const { t } = useTranslation();
  const scrollViewRef = useRef(null);
  const [firstItems, laterItems] = useMemo(() => splitItems(toResultItems(results)), [results]);
  const deferredItems = useDeferredValue(laterItems, NO_ITEMS);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [results.text]);

  return (
    <ScrollBody
      isFullWidth
      ref={scrollViewRef}
      role='region'
      aria-label={t('search_results_for', { text: results.text })}
      onScrollBeginDrag={Keyboard.dismiss}
      testID='SearchResults'
    >
      {firstItems.length === 0 && <NoMatches text={results.text} onSearch={onSearch} />}
      <MemoizedResultItems items={firstItems} />
      <View style={laterItems.length === 0 && styles.hidden}>
        <MemoizedResultItems items={deferredItems} />
      </View>
    </ScrollBody>
  );
};

/** Keys an item by its index among those of its type, so that the next results reuse its views. */
const ResultItems = ({ items }) => {
  const countsByType = {};
  return items.map((item) => {
    countsByType[item.type] = (countsByType[item.type] ?? 0) + 1;
    return <ResultItem key={`${item.type}-${countsByType[item.type]}`} {...item} />;
  });
};

const MemoizedResultItems = memo(ResultItems);

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});

export default memo(SearchResults);
