import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** True if the window is narrow relative to the phone's text size. */
export const useIsNarrowLayout = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
};
