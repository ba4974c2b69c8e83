import { useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';
import { FlashList } from '@shopify/flash-list';

const SCROLL_ANCHORING = { disabled: true };

/** By default FlashList fills its first viewport two rows at a time, with a layout pass for each. */
const INITIAL_DRAW = { initialDrawBatchSize: 12 };

/** The rows that a phone shows above its keyboard. */
const FIRST_PASS_ROW_COUNT = 4;

/**
 * Returns the first rows of `data` followed by those of the previous data, and all of `data` in an
 * interruptible second render. An item can be in both parts, so rows are keyed by index.
 */
const useTwoPassData = (data) => {
  const deferredData = useDeferredValue(data);
  return useMemo(() => {
    if (!data || !deferredData || data === deferredData) return data;
    const previousRows = deferredData.slice(FIRST_PASS_ROW_COUNT, data.length);
    return [...data.slice(0, FIRST_PASS_ROW_COUNT), ...previousRows];
  }, [data, deferredData]);
};

/**
 * A FlashList below a search box: a new `resetKey` scrolls to the top, a drag closes the keyboard.
 * Memoize `data` and `renderItem`, or every keystroke re-renders all rows.
 */
const ResultList = ({ ref, data, resetKey, onEndReached, ListEmptyComponent, ...listProps }) => {
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;
  const twoPassData = useTwoPassData(data);
  // Sticky header indices are valid only for the complete data.
  const rows = listProps.stickyHeaderIndices ? data : twoPassData;

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [resetKey, listRef]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      overrideProps={INITIAL_DRAW}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps='handled'
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={rows === data ? onEndReached : undefined}
      ListEmptyComponent={rows?.length > 0 ? null : ListEmptyComponent}
      {...listProps}
    />
  );
};

export default ResultList;
