import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** True if the phone's text size requires side-by-side content to stack. */
export const useIsLargeText = () =>
  useWindowDimensions().fontScale > LARGE_FONT_SCALE;
