import { useRef, useState } from 'react';

import { useReducedMotion } from '../../../hooks/useReducedMotion';

/** A part becomes active once its top is this close to the viewport's top. */
const ACTIVATION_DISTANCE = 96;
const END_TOLERANCE = 2;

/**
 * Tracks which of `partNames` a scroll view shows, and scrolls to one. The parts
 * must fill the scroll view's content in that order, without gaps. The view
 * opens at `initialName` once all parts are measured.
 */
export const useScrollSpy = (partNames, initialName) => {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const heightByNameRef = useRef({});
  const offsetRef = useRef(0);
  const targetOffsetRef = useRef(null);
  const pendingNameRef = useRef(initialName);
  const [activeName, setActiveName] = useState(partNames[0]);

  const getPartOffset = name =>
    partNames
      .slice(0, partNames.indexOf(name))
      .reduce((sum, other) => sum + (heightByNameRef.current[other] ?? 0), 0);

  const scrollToPart = (name, animated) => {
    setActiveName(name);
    targetOffsetRef.current = getPartOffset(name);
    scrollViewRef.current.scrollTo({
      y: targetOffsetRef.current,
      animated,
    });
  };

  const recordPartHeight = (name, height) => {
    heightByNameRef.current[name] = height;
    const isMeasured = partNames.every(
      other => other in heightByNameRef.current,
    );
    if (isMeasured && pendingNameRef.current) {
      scrollToPart(pendingNameRef.current, false);
      pendingNameRef.current = undefined;
    }
  };

  const handleScroll = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const offset = Math.max(contentOffset.y, 0);
    const target = targetOffsetRef.current;
    const isApproachingTarget =
      target !== null &&
      Math.abs(target - offset) <= Math.abs(target - offsetRef.current);
    offsetRef.current = offset;
    // A selected part stays active even if it is too short to reach the top.
    if (isApproachingTarget) {
      return;
    }

    targetOffsetRef.current = null;
    const maxOffset = contentSize.height - layoutMeasurement.height;
    const isAtEnd = offset > 0 && offset >= maxOffset - END_TOLERANCE;
    setActiveName(
      partNames.findLast(
        name => isAtEnd || getPartOffset(name) <= offset + ACTIVATION_DISTANCE,
      ),
    );
  };

  return {
    activeName,
    scrollToPart: name => scrollToPart(name, !isMotionReduced),
    recordPartHeight,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: handleScroll,
      onScrollBeginDrag: () => {
        targetOffsetRef.current = null;
      },
    },
  };
};
