import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { createScrollFollower } from './scrollFollower';

/** Connects a list to a scroll follower, which restarts at each new `lastMessage`. */
export const useThreadScroll = lastMessage => {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const isAnimatedRef = useRef(false);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [follower] = useState(() =>
    createScrollFollower({
      scrollTo: offset =>
        listRef.current?.scrollToOffset({
          offset,
          animated: isAnimatedRef.current,
        }),
      onEndChange: setIsAtEnd,
    }),
  );

  // A stored message has no `requestId`; the thread opens at it without an animation.
  const { id: lastMessageId, requestId } = lastMessage ?? {};
  useLayoutEffect(() => {
    isAnimatedRef.current = Boolean(requestId) && !isMotionReduced;
    follower.startFollowing();
  }, [follower, isMotionReduced, lastMessageId, requestId]);

  const onCellLayout = useCallback(
    (messageId, top) => {
      if (messageId === lastMessageId) {
        follower.updateLayout({ lastMessageTop: top });
      }
    },
    [follower, lastMessageId],
  );

  const scrollToEnd = () => {
    isAnimatedRef.current = !isMotionReduced;
    follower.scrollToEnd();
  };

  return {
    isAtEnd,
    onCellLayout,
    scrollToEnd,
    stopFollowing: follower.stopFollowing,
    listProps: {
      ref: listRef,
      onLayout: ({ nativeEvent }) =>
        follower.updateLayout({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) =>
        follower.updateLayout({ contentHeight }),
      onScroll: ({ nativeEvent }) =>
        follower.updateOffset(nativeEvent.contentOffset.y, {
          contentHeight: nativeEvent.contentSize.height,
          viewportHeight: nativeEvent.layoutMeasurement.height,
        }),
    },
  };
};
