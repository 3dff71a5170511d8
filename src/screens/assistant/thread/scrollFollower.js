const FOLLOW_TOLERANCE = 8;
const END_TOLERANCE = 24;

/**
 * Decides where a thread scrolls. It follows the end of the content, but not
 * past the top of the last message, so the start of a tall answer stays in view.
 * Scrolling up suspends it until the user returns or `startFollowing` is called.
 *
 * @param {object} callbacks
 * @param {(offset: number) => void} callbacks.scrollTo
 * @param {(isAtEnd: boolean) => void} callbacks.onEndChange
 */
export const createScrollFollower = ({ scrollTo, onEndChange }) => {
  const layout = { contentHeight: 0, viewportHeight: 0, lastMessageTop: 0 };
  let currentOffset = 0;
  let isFollowing = true;

  const getEndOffset = () =>
    Math.max(0, layout.contentHeight - layout.viewportHeight);

  const getFollowOffset = () => Math.min(getEndOffset(), layout.lastMessageTop);

  /** The offset after any scroll in progress. */
  const getTargetOffset = () =>
    isFollowing ? Math.max(currentOffset, getFollowOffset()) : currentOffset;

  const reportEnd = () =>
    onEndChange(getTargetOffset() >= getEndOffset() - END_TOLERANCE);

  /** `changes` has some of the fields of `layout`. */
  const updateLayout = changes => {
    Object.assign(layout, changes);
    // The height is 0 before the first layout and while the screen is hidden.
    if (layout.viewportHeight === 0) {
      return;
    }
    if (getTargetOffset() > currentOffset) {
      scrollTo(getTargetOffset());
    }
    reportEnd();
  };

  /** Shrinking content lowers `offset` too, so it comes with its own `sizes`. */
  const updateOffset = (offset, sizes) => {
    Object.assign(layout, sizes);
    if (offset >= getFollowOffset() - FOLLOW_TOLERANCE) {
      isFollowing = true;
    } else if (offset < currentOffset) {
      isFollowing = false;
    }
    currentOffset = offset;
    reportEnd();
  };

  const startFollowing = () => {
    isFollowing = true;
    updateLayout({});
  };

  const stopFollowing = () => {
    isFollowing = false;
  };

  const scrollToEnd = () => scrollTo(getEndOffset());

  return {
    updateLayout,
    updateOffset,
    startFollowing,
    stopFollowing,
    scrollToEnd,
  };
};
