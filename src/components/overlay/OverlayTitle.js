import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ANIMATION_DURATION_MS } from '../../theme';
import AppText from '../AppText';

/** A heading that takes the screen reader's focus once its overlay has opened. */
const OverlayTitle = textProps => {
  const titleRef = useRef(null);

  useEffect(() => {
    const timer = setTimeout(
      () => AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus'),
      ANIMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <AppText
      ref={titleRef}
      accessible
      role="heading"
      variant="headerTitle"
      {...textProps}
    />
  );
};

export default OverlayTitle;
