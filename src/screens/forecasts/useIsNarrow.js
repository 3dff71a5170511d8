import { useWindowDimensions } from 'react-native';

const REGULAR_WINDOW_WIDTH = 375;

/** True if the window holds less text per line than a regular phone at the default text size. */
export const useIsNarrow = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_WINDOW_WIDTH;
};
