import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createEmitter } from '../services/createEmitter';

const { subscribe, emit } = createEmitter();
let isMotionReduced = false;

const updateSetting = isEnabled => {
  isMotionReduced = isEnabled;
  emit();
};

// The native read is asynchronous. One read at start-up gives every component
// the value on its first render.
AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);

export const useReducedMotion = () =>
  useSyncExternalStore(subscribe, () => isMotionReduced);
