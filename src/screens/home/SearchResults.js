import { memo, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';
import ScrollBody from '../../components/ScrollBody.js';
import { toResultItems } from '../../domain/search/searchResults.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import NoMatches from './NoMatches.js';
import ResultItem from './ResultItem.js';

/** The items that fill the screen above a keyboard. The rest render in an interruptible pass. */
const FIRST_PASS_ITEM_COUNT = 6;

/**
 * The groups of a global search. They hold a few dozen items at most, and a FlashList would add a
 * layout pass for every two of them.
 */
const SearchResults = ({ results, onSearch }) => {
  const { t } = useTranslation();
  const scrollViewRef = useRef(null);
  const items = useMemo(() => toResultItems(results), [results]);
  const deferredItems = useDeferredValue(items, []);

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
      {items.length === 0 && <NoMatches text={results.text} onSearch={onSearch} />}
      {renderItems(items.slice(0, FIRST_PASS_ITEM_COUNT))}
      {items.length > FIRST_PASS_ITEM_COUNT &&
        renderItems(deferredItems.slice(FIRST_PASS_ITEM_COUNT))}
    </ScrollBody>
  );
};

/** Keys an item by its index among those of its type, so that the next results reuse its views. */
const renderItems = (items) => {
  const countsByType = {};
  return items.map((item) => {
    countsByType[item.type] = (countsByType[item.type] ?? 0) + 1;
    return <ResultItem key={`${item.type}-${countsByType[item.type]}`} {...item} />;
  });
};

export default memo(SearchResults);
