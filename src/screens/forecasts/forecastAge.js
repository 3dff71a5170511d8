import moment from 'moment';

const MAX_CURRENT_AGE_DAYS = 14;

export const getAgeDays = (forecast, now) =>
  moment.utc(now).diff(forecast.asOf, 'days', true);

export const isForecastStale = (forecast, now) =>
  getAgeDays(forecast, now) > MAX_CURRENT_AGE_DAYS;
