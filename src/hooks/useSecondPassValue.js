import { useDeferredValue, useEffect, useState } from 'react';

/**
 * `useDeferredValue` for the `data` of a FlashList: the new `value` is returned in a render that
 * React cannot interrupt. FlashList updates its row indices while it renders, so after a discarded
 * render it would call `renderItem` with indices that the committed `data` does not have.
 */
export const useSecondPassValue = (value, initialValue) => {
  const deferredValue = useDeferredValue(value, initialValue);
  const [committedValue, setCommittedValue] = useState(deferredValue);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- This update starts the second pass.
  useEffect(() => setCommittedValue(deferredValue), [deferredValue]);
  return committedValue;
};
