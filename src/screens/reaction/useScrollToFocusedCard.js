import { useRef } from 'react';

import { spacing } from '../../theme';

/** Keeps a card, a direct child of the scroll view, at the top while its field has focus. */
export const useScrollToFocusedCard = () => {
  const scrollViewRef = useRef(null);
  const cardYRef = useRef(0);
  const isFocusedRef = useRef(false);

  const scrollToCard = () => {
    if (isFocusedRef.current) {
      scrollViewRef.current.scrollTo({ y: cardYRef.current - spacing.sm });
    }
  };

  return {
    // The last card can reach the top only after the keyboard has shrunk the view.
    scrollViewProps: { ref: scrollViewRef, onLayout: scrollToCard },
    cardProps: {
      onLayout: ({ nativeEvent }) => {
        cardYRef.current = nativeEvent.layout.y;
      },
      onFocusChange: isFocused => {
        isFocusedRef.current = isFocused;
        scrollToCard();
      },
    },
  };
};
