import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { FlashList } from '@shopify/flash-list';

const SCROLL_ANCHORING = { disabled: true };

/** A FlashList below a search box: a new `resetKey` scrolls to the top, a drag closes the keyboard. */
const ResultList = ({ ref, resetKey, ...listProps }) => {
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [resetKey, listRef]);

  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps='handled'
      onScrollBeginDrag={Keyboard.dismiss}
      {...listProps}
    />
  );
};

export default ResultList;
