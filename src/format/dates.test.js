import { runInThisContext } from 'node:vm';

import {
  configureFormat,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDayHeading,
  formatRelativeTime,
  formatTime,
} from '.';

// Jest gives a test a copy of `process.env`. Only the original sets the time zone.
const hostEnvironment = runInThisContext('process.env');
const HOST_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
const NOW = Date.parse('2027-01-09T12:00:00+01:00');

const setTimeZone = timeZone => {
  hostEnvironment.TZ = timeZone;
};

beforeEach(() => {
  setTimeZone('Europe/Berlin');
  configureFormat({ uses24HourClock: true });
});

afterAll(() => setTimeZone(HOST_TIME_ZONE));

describe('formatDate', () => {
  it.each(['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'])(
    'reads 2026-03-29 as 29 March in %s',
    timeZone => {
      setTimeZone(timeZone);
      expect(formatDate('2026-03-29', 'long')).toBe('29 March 2026');
    },
  );

  it.each([
    ['America/Los_Angeles', '28 Mar'],
    ['Pacific/Auckland', '29 Mar'],
  ])('converts a timestamp to the date in %s', (timeZone, expected) => {
    setTimeZone(timeZone);
    expect(formatDate('2026-03-29T00:00:00Z')).toBe(expected);
  });

  it.each([
    ['medium', '5 Feb 2027'],
    ['weekday', 'Fri 5 Feb'],
    ['month', 'Feb'],
    ['monthYear', 'Feb ’27'],
  ])('formats the %s style', (style, expected) => {
    expect(formatDate('2027-02-05', style)).toBe(expected);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-01-04', '2027-01-10', '4–10 Jan 2027'],
    ['2026-11-30', '2026-12-06', '30 Nov – 6 Dec 2026'],
    ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
  ])('formats %s to %s', (startDate, endDate, expected) => {
    expect(formatDateRange(startDate, endDate)).toBe(expected);
  });
});

describe('formatTime', () => {
  it('follows a 12-hour clock setting', () => {
    configureFormat({ uses24HourClock: false });
    expect(formatTime('2027-01-09T19:05:00Z')).toBe('8:05 PM');
  });
});

describe('formatDateTime', () => {
  it.each([
    ['2027-01-09T07:12:00Z', '08:12'],
    ['2027-01-08T23:30:00Z', '00:30'],
    ['2027-01-08T22:30:00Z', '8 Jan, 23:30'],
    ['2026-12-30T07:12:00Z', '30 Dec 2026, 08:12'],
  ])('formats %s as "%s"', (timestamp, expected) => {
    expect(formatDateTime(timestamp, NOW)).toBe(expected);
  });
});

describe('formatRelativeTime', () => {
  it.each([
    ['2027-01-09T11:03:00Z', 'just now'],
    ['2027-01-09T10:59:30Z', 'just now'],
    ['2027-01-09T10:01:00Z', '59 min ago'],
    ['2027-01-09T08:30:00Z', '2 h ago'],
    ['2027-01-07T11:00:00Z', 'Thu'],
    ['2027-01-02T20:00:00Z', '2 Jan'],
    ['2026-12-30T11:00:00Z', '30 Dec 2026'],
  ])('formats %s as "%s"', (timestamp, expected) => {
    expect(formatRelativeTime(timestamp, NOW)).toBe(expected);
  });
});

describe('formatDayHeading', () => {
  it.each([
    ['2027-01-08T23:30:00Z', 'Today'],
    ['2027-01-08T22:30:00Z', 'Yesterday'],
    ['2027-01-05T11:00:00Z', 'Tue 5 Jan'],
    ['2026-12-30T11:00:00Z', '30 Dec 2026'],
  ])('formats %s as "%s"', (timestamp, expected) => {
    expect(formatDayHeading(timestamp, NOW)).toBe(expected);
  });
});
