import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsLocked } from './useIsLocked';

/** Sends `message` to the screen reader whenever it becomes visible or changes. */
export const useAnnouncement = message => {
  const isLocked = useIsLocked();
  useEffect(() => {
    if (message && !isLocked) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isLocked, message]);
};
