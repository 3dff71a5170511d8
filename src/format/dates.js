import moment from 'moment';

import { i18n } from '../i18n';
import { getLocale } from './locale';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const DAYS_PER_WEEK = 7;
const MINUTE_MS = 60_000;

const DATE_PATTERNS = {
  short: 'D MMM',
  medium: 'D MMM YYYY',
  long: 'D MMMM YYYY',
  weekday: 'ddd D MMM',
  month: 'MMM',
  monthYear: 'MMM [’]YY',
};

/**
 * Formats a calendar date ("2026-03-29"), which reads the same in every time
 * zone, or a timestamp (RFC 3339 or epoch milliseconds) in the phone's zone.
 *
 * @param {keyof DATE_PATTERNS} [style]
 */
export const formatDate = (value, style = 'short') => {
  // `Date.parse` reads a calendar date as UTC, and is much faster than moment's parser.
  const date = CALENDAR_DATE_PATTERN.test(value)
    ? moment.utc(Date.parse(value))
    : moment(value);
  return date.format(DATE_PATTERNS[style]);
};

/** "8 Jan" within the year of `now`, otherwise "8 Jan 2025". */
export const formatRecentDate = (value, now = Date.now()) =>
  formatDate(value, moment(value).isSame(now, 'year') ? 'short' : 'medium');

/** "4–10 Jan 2027" or "28 Dec 2026 – 3 Jan 2027" for two calendar dates. */
export const formatDateRange = (startDate, endDate) => {
  const start = moment.utc(startDate);
  const end = moment.utc(endDate);
  const endText = formatDate(endDate, 'medium');
  if (start.isSame(end, 'month')) {
    return `${start.date()}–${endText}`;
  }
  const startStyle = start.isSame(end, 'year') ? 'short' : 'medium';
  return `${formatDate(startDate, startStyle)} – ${endText}`;
};

/** "08:12" or "8:12 AM", by the phone's clock setting. */
export const formatTime = timestamp =>
  moment(timestamp).format(getLocale().uses24HourClock ? 'HH:mm' : 'h:mm A');

/** "08:12" on the day of `now`, otherwise "7 Jan, 08:12". */
export const formatDateTime = (timestamp, now = Date.now()) =>
  moment(timestamp).isSame(now, 'day')
    ? formatTime(timestamp)
    : `${formatRecentDate(timestamp, now)}, ${formatTime(timestamp)}`;

/** For the end of a rate limit: an attempt at the displayed minute is accepted. */
export const roundUpToMinute = epochMs =>
  Math.ceil(epochMs / MINUTE_MS) * MINUTE_MS;

const countCalendarDays = (timestamp, now) =>
  moment(now).startOf('day').diff(moment(timestamp).startOf('day'), 'days');

/** "just now", "5 min ago", "2 h ago", "Thu" or "8 Jan". */
export const formatRelativeTime = (timestamp, now = Date.now()) => {
  const minuteCount = moment(now).diff(timestamp, 'minutes');
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) {
    return i18n.t('common:time.justNow');
  }
  if (hourCount < 1) {
    return i18n.t('common:time.minutesAgo', { count: minuteCount });
  }
  if (hourCount < 24) {
    return i18n.t('common:time.hoursAgo', { count: hourCount });
  }
  return countCalendarDays(timestamp, now) < DAYS_PER_WEEK
    ? moment(timestamp).format('ddd')
    : formatRecentDate(timestamp, now);
};

/** "Today", "Yesterday", "Tue 5 Jan" or "30 Dec 2026". */
export const formatDayHeading = (timestamp, now = Date.now()) => {
  const dayCount = countCalendarDays(timestamp, now);
  if (dayCount === 0) {
    return i18n.t('common:time.today');
  }
  if (dayCount === 1) {
    return i18n.t('common:time.yesterday');
  }
  return formatDate(
    timestamp,
    moment(timestamp).isSame(now, 'year') ? 'weekday' : 'medium',
  );
};
