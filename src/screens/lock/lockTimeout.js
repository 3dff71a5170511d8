/* global performance */
export const LOCK_TIMEOUT_MS = 60_000;

/**
 * Reads both clocks. The user can set the wall clock, and the monotonic clock
 * can pause while the phone sleeps.
 */
export const readClocks = () => ({
  wallMs: Date.now(),
  monotonicMs: performance.now(),
});

/** A wall clock that was set back counts as an exceeded timeout. */
export const hasLockTimeoutElapsed = (start, end) => {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return (
    wallElapsedMs < 0 ||
    Math.max(wallElapsedMs, monotonicElapsedMs) > LOCK_TIMEOUT_MS
  );
};
