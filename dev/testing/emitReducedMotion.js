import { AccessibilityInfo } from 'react-native';

/** Changes the phone's reduced-motion setting, which is on when a test file starts. */
export const emitReducedMotion = isEnabled =>
  AccessibilityInfo.addEventListener.mock.calls
    .filter(([eventName]) => eventName === 'reduceMotionChanged')
    .forEach(([, listener]) => listener(isEnabled));
