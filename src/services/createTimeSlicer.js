const SLICE_DURATION_MS = 16;

/**
 * Returns `yieldIfDue()`. A long job awaits it often, and it yields to the event loop once per
 * `SLICE_DURATION_MS` so that touches are handled. It uses `setTimeout` because React Native's
 * `setImmediate` is a microtask, which does not yield.
 */
export const createTimeSlicer = () => {
  let sliceStartTime = performance.now();
  return async () => {
    if (performance.now() - sliceStartTime < SLICE_DURATION_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartTime = performance.now();
  };
};
