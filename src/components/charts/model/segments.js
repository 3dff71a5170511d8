import { median, pairs } from 'victory-vendor/d3-array';
import { toEpochDay } from './epochDay';

/** Observations in consecutive calendar weeks are at most this far apart. */
const MAX_WEEKLY_INTERVAL_DAYS = 13;
const MAX_MONTHLY_INTERVAL_DAYS = 45;
const GAP_FACTOR = 1.75;
const NEIGHBOUR_COUNT = 2;

/** Whether a line point has its `value`, or a band point both of its bounds. */
export const hasValue = point =>
  Number.isFinite(point.value) ||
  (Number.isFinite(point.low) && Number.isFinite(point.high));

// The comparison is local, so a series may change from monthly to weekly.
const isGap = (intervals, index) => {
  const interval = intervals[index];
  if (interval <= MAX_WEEKLY_INTERVAL_DAYS) {
    return false;
  }
  const localMedian = median(
    intervals.slice(
      Math.max(0, index - NEIGHBOUR_COUNT),
      index + NEIGHBOUR_COUNT + 1,
    ),
  );
  return (
    interval > Math.min(GAP_FACTOR * localMedian, MAX_MONTHLY_INTERVAL_DAYS)
  );
};

/**
 * Splits date-ordered `points` into the runs that are drawn connected. A null
 * value always ends a run. Unless `spansGaps` is set, so does an interval that
 * is long for the series' frequency.
 */
export const splitIntoSegments = (points, { spansGaps = false } = {}) => {
  const intervals = pairs(
    points.map(point => toEpochDay(point.date)),
    (previousDay, day) => day - previousDay,
  );
  const segments = [];
  points.forEach((point, index) => {
    if (!hasValue(point)) {
      return;
    }
    const isConnected =
      index > 0 &&
      hasValue(points[index - 1]) &&
      (spansGaps || !isGap(intervals, index - 1));
    if (isConnected) {
      segments.at(-1).push(point);
    } else {
      segments.push([point]);
    }
  });
  return segments;
};
