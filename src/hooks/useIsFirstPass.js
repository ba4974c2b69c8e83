import { useDeferredValue } from 'react';

const NOT_RENDERED = Symbol('not rendered');

/**
 * Splits a render in two passes. Returns true on mount and whenever `value` changes, and false in
 * an interruptible render after that one is painted. Render only the first viewport while true.
 */
export const useIsFirstPass = (value) => useDeferredValue(value, NOT_RENDERED) !== value;
