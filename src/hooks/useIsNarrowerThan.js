import { useWindowDimensions } from 'react-native';

export const BREAKPOINTS = { smallPhone: 340, regularPhone: 375 };

/** True if the window holds less text per line than one of `breakpoint` points at the default text size. */
export const useIsNarrowerThan = breakpoint => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < breakpoint;
};
