import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { FlashList } from '@shopify/flash-list';

const SCROLL_ANCHORING = { disabled: true };

/** A FlashList below a search box: new `data` starts at the top, and a drag closes the keyboard. */
const ResultList = ({ ref, data, ...listProps }) => {
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;

  useEffect(() => {
    const list = listRef.current;
    if (list.getAbsoluteLastScrollOffset() > 0) list.scrollToTop({ animated: false });
  }, [data, listRef]);

  return (
    <FlashList
      ref={listRef}
      data={data}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps='handled'
      onScrollBeginDrag={Keyboard.dismiss}
      {...listProps}
    />
  );
};

export default ResultList;
