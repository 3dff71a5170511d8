// Arithmetic on YYYY-MM-DD calendar dates.
const DAY_MS = 24 * 60 * 60 * 1000;

export const formatIsoDate = timestamp =>
  new Date(timestamp).toISOString().slice(0, 10);

export const addDays = (date, dayCount) =>
  formatIsoDate(Date.parse(date) + dayCount * DAY_MS);

export const addWeeks = (date, weekCount) => addDays(date, 7 * weekCount);

export const countDays = (fromDate, toDate) =>
  (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;

/** Returns 1 for Monday through 7 for Sunday. */
export const getIsoWeekday = date => new Date(date).getUTCDay() || 7;

export const getWeekStart = date => addDays(date, 1 - getIsoWeekday(date));
