import { useEffect, useState } from 'react';
import { Animated, Keyboard, Pressable, StyleSheet } from 'react-native';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useTimingValue } from '../../hooks/useTimingValue';
import { useTheme } from '../../theme';
import Portal from './Portal';

/**
 * The base of dialogs and sheets: a backdrop that closes on a tap or on Android
 * back. `children` receives the transition's progress, from 0 to 1.
 */
const Overlay = ({ isVisible, onClose, children }) => {
  const { colors } = useTheme();
  // Stays true until the closing transition ends.
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }
  const progress = useTimingValue(isVisible ? 1 : 0, {
    initialValue: 0,
    onFinish: isVisible ? undefined : () => setIsMounted(false),
  });

  useAndroidBack(isVisible, onClose);
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  if (!isMounted) {
    return null;
  }
  return (
    <Portal isModal={isVisible}>
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.backdrop, opacity: progress },
        ]}
      >
        <Pressable
          testID="overlay-backdrop"
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      {children(progress)}
    </Portal>
  );
};

export default Overlay;
