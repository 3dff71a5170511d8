import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

const listeners = new Set();
let isMotionReduced = false;

const updateSetting = isEnabled => {
  isMotionReduced = isEnabled;
  listeners.forEach(listener => listener());
};

// The native read is asynchronous. One read at start-up gives every component
// the value on its first render.
AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);

const subscribe = listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const useReducedMotion = () =>
  useSyncExternalStore(subscribe, () => isMotionReduced);
