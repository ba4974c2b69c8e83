import { useRef } from 'react';
import noop from 'lodash-es/noop.js';

/**
 * Wraps a `useMutation` result so that `mutate` ignores calls while one is running. A second press
 * can arrive before `isPending` has disabled the button.
 */
export const useExclusiveMutation = (mutation) => {
  const isRunningRef = useRef(false);

  const mutate = async (variables, options) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    // As with `mutation.mutate`, a failure is reported through `mutation.error`.
    await mutation.mutateAsync(variables, options).catch(noop);
    isRunningRef.current = false;
  };

  return { ...mutation, mutate };
};
