const MS_PER_DAY = 86400000;

/**
 * Converts a `YYYY-MM-DD` date to days since 1970-01-01. `Date.parse` reads
 * this form as UTC, so the result is independent of the phone's time zone.
 */
export const toEpochDay = date => Date.parse(date) / MS_PER_DAY;

/** Converts days since 1970-01-01 to a `YYYY-MM-DD` date. */
export const fromEpochDay = epochDay =>
  new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);

export const addDays = (date, dayCount) =>
  fromEpochDay(toEpochDay(date) + dayCount);
