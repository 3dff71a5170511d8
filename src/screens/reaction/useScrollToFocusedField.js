import { useRef } from 'react';

import { spacing } from '../../theme';

/**
 * Scrolls the focused field's container to the top, clear of the keyboard. The
 * container must be a child of the scroll view or of its first child.
 */
export const useScrollToFocusedField = () => {
  const scrollViewRef = useRef(null);
  const yByNameRef = useRef({});
  const focusedNameRef = useRef(null);

  const scrollToField = () => {
    const y = yByNameRef.current[focusedNameRef.current];
    if (y !== undefined) {
      scrollViewRef.current.scrollTo({ y: y - spacing.sm });
    }
  };

  return {
    // The last field can reach the top only after the keyboard has shrunk the view.
    scrollViewProps: { ref: scrollViewRef, onLayout: scrollToField },
    getContainerProps: name => ({
      onLayout: ({ nativeEvent }) => {
        yByNameRef.current[name] = nativeEvent.layout.y;
      },
      onFocusChange: isFocused => {
        focusedNameRef.current = isFocused ? name : null;
        scrollToField();
      },
    }),
  };
};
