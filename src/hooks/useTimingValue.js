import { useEffect, useEffectEvent, useRef } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';

import { ANIMATION_DURATION_MS } from '../theme';
import { useReducedMotion } from './useReducedMotion';

/**
 * Returns an `Animated.Value` that follows `toValue` on the native driver, or
 * without animation under the phone's reduced-motion setting.
 */
export const useTimingValue = (
  toValue,
  { initialValue = toValue, onFinish } = {},
) => {
  const value = useAnimatedValue(initialValue);
  const settledValueRef = useRef(initialValue);
  const isMotionReduced = useReducedMotion();
  const finishAnimation = useEffectEvent(() => {
    settledValueRef.current = toValue;
    onFinish?.();
  });

  useEffect(() => {
    if (isMotionReduced || settledValueRef.current === toValue) {
      value.setValue(toValue);
      finishAnimation();
      return undefined;
    }
    settledValueRef.current = null;
    const animation = Animated.timing(value, {
      toValue,
      duration: ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => finished && finishAnimation());
    return () => animation.stop();
  }, [isMotionReduced, toValue, value]);

  return value;
};
