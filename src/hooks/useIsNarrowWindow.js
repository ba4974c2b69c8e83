import { useWindowDimensions } from 'react-native';

/** Tells whether the window fits less text than one of `minWidth` points at the default text size. */
export const useIsNarrowWindow = (minWidth) => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
};
