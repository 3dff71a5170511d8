import { useMemo, useRef, useState } from 'react';
import { Animated, useAnimatedValue, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { maxFontScales, sizes, spacing } from '../../../theme';

/** Applies until the header's first layout event. */
const ESTIMATED_COLLAPSE_DISTANCE = 70;

/** Links a scroll view to the header that overlays it, on the native driver. */
export const useCollapsingHeader = () => {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const scrollY = useAnimatedValue(0);

  const paddingTop = insets.top + spacing.sm;
  const barHeight =
    sizes.touchTarget * Math.min(Math.max(fontScale, 1), maxFontScales.header);
  const collapsedHeight = paddingTop + barHeight + spacing.lg;
  const [expandedHeight, setExpandedHeight] = useState(
    collapsedHeight + ESTIMATED_COLLAPSE_DISTANCE,
  );
  const collapseDistance = expandedHeight - collapsedHeight;

  const animation = useMemo(
    () => ({
      progress: scrollY.interpolate({
        inputRange: [0, collapseDistance],
        outputRange: [0, 1],
        extrapolate: 'clamp',
      }),
      onScroll: Animated.event(
        [{ nativeEvent: { contentOffset: { y: scrollY } } }],
        {
          useNativeDriver: true,
        },
      ),
    }),
    [scrollY, collapseDistance],
  );

  return {
    ...animation,
    scrollRef,
    paddingTop,
    collapsedHeight,
    expandedHeight,
    // A screen that is hidden in its stack can report a height of 0.
    onHeaderLayout: ({ nativeEvent: { layout } }) => {
      if (layout.height > collapsedHeight) {
        setExpandedHeight(layout.height);
      }
    },
    /** Brings the content at offset `y` to just below the collapsed header. */
    scrollToContent: y =>
      scrollRef.current.scrollTo({
        y: y - collapsedHeight - spacing.md,
        animated: !isMotionReduced,
      }),
  };
};
