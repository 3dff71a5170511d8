import { addDays } from './epochDay';

const MIN_HISTORY_WEEKS = 12;
const HISTORY_WEEKS_PER_HORIZON_WEEK = 1.5;

export const getHistoryWeeks = horizonWeeks =>
  Math.max(
    MIN_HISTORY_WEEKS,
    Math.round(horizonWeeks * HISTORY_WEEKS_PER_HORIZON_WEEK),
  );

/** Returns the horizon point of `horizonWeeks`, or that of the longest horizon. */
export const getHorizonPoint = ({ horizonPoints }, horizonWeeks) =>
  horizonPoints.find(point => point.horizonWeeks === horizonWeeks) ??
  horizonPoints.reduce((longest, point) =>
    point.horizonWeeks > longest.horizonWeeks ? point : longest,
  );

/** Converts API path points to line points. */
export const toMedianPoints = path =>
  path.map(({ date, p50 }) => ({ date, value: p50 }));

/** Converts API band points to those of the band between two quantiles. */
export const toBandPoints = (bands, lowQuantile, highQuantile) =>
  bands.map(band => ({
    date: band.date,
    low: band[lowQuantile],
    high: band[highQuantile],
  }));

/**
 * Selects the points of a fan chart: a history window that suits the horizon,
 * and the forecast up to it. The fan opens from the last price.
 *
 * @param {import('../../../api/generated/types').Forecast} forecast
 */
export const selectFanPoints = (forecast, horizonWeeks) => {
  const { lastPrice, lastPriceDate } = forecast;
  const horizon = getHorizonPoint(forecast, horizonWeeks);
  const startDate = addDays(
    lastPriceDate,
    -7 * getHistoryWeeks(horizon.horizonWeeks),
  );
  const lastPoint = { date: lastPriceDate, value: lastPrice };
  const lineAnchor = { ...lastPoint, isAnchor: true };
  const bandAnchor = {
    date: lastPriceDate,
    low: lastPrice,
    high: lastPrice,
    isAnchor: true,
  };
  const isInHorizon = ({ date }) =>
    date > lastPriceDate && date <= horizon.date;
  const bands = forecast.bands.filter(isInHorizon);
  const actuals = (forecast.actuals ?? []).filter(isInHorizon);

  return {
    horizon,
    startDate,
    history: [
      ...forecast.history.filter(
        ({ date }) => date >= startDate && date < lastPriceDate,
      ),
      lastPoint,
    ],
    median: [lineAnchor, ...toMedianPoints(forecast.path.filter(isInHorizon))],
    outerBand: [bandAnchor, ...toBandPoints(bands, 'p10', 'p90')],
    innerBand: [bandAnchor, ...toBandPoints(bands, 'p25', 'p75')],
    previousMedian: toMedianPoints(
      (forecast.revision?.previousPath ?? []).filter(isInHorizon),
    ),
    actuals: actuals.length > 0 ? [lineAnchor, ...actuals] : [],
  };
};
