import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useSecondPassValue } from '../hooks/useSecondPassValue.js';

const SCROLL_ANCHORING = { disabled: true };

/** By default FlashList fills its first viewport two rows at a time, with a layout pass for each. */
const INITIAL_DRAW = { initialDrawBatchSize: 12 };

/** New data re-renders every mounted row, so few are mounted off screen until the list scrolls. */
const DRAW_DISTANCE_AT_TOP = 75;
/** FlashList's default on a phone. */
const DRAW_DISTANCE_WHEN_SCROLLED = 250;

/**
 * Returns the first `firstPassRowCount` rows of `data` followed by those of the previous data, and
 * all of `data` in a second render. An item can be in both parts, so rows are keyed by index.
 */
const useTwoPassData = (data, firstPassRowCount) => {
  const deferredData = useSecondPassValue(data);
  return useMemo(() => {
    if (!data || !deferredData || data === deferredData) return data;
    const previousRows = deferredData.slice(firstPassRowCount, data.length);
    return [...data.slice(0, firstPassRowCount), ...previousRows];
  }, [data, deferredData, firstPassRowCount]);
};

/**
 * A FlashList below a search box: a new `resetKey` scrolls to the top, a drag closes the keyboard.
 * `firstPassRowCount` is the number of rows that a phone shows above its keyboard. Memoize `data`
 * and `renderItem`, or every keystroke re-renders all rows.
 */
const ResultList = ({
  ref,
  data,
  resetKey,
  firstPassRowCount = 4,
  onEndReached,
  ListEmptyComponent,
  ...listProps
}) => {
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;
  const [isAtTop, setIsAtTop] = useState(true);
  const twoPassData = useTwoPassData(data, firstPassRowCount);
  // Sticky header indices are valid only for the complete data.
  const rows = listProps.stickyHeaderIndices ? data : twoPassData;
  // A keystroke replaces this callback before its data arrives, which would cost a layout pass.
  const deferredOnEndReached = useDeferredValue(onEndReached);

  const handleScroll = useCallback(
    ({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0),
    [],
  );

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [resetKey, listRef]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      drawDistance={isAtTop ? DRAW_DISTANCE_AT_TOP : DRAW_DISTANCE_WHEN_SCROLLED}
      overrideProps={INITIAL_DRAW}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps='handled'
      onScroll={handleScroll}
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={rows === data ? deferredOnEndReached : undefined}
      ListEmptyComponent={rows?.length > 0 ? null : ListEmptyComponent}
      {...listProps}
    />
  );
};

export default ResultList;
