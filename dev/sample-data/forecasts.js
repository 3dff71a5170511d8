import {
  addDays,
  addWeeks,
  countDays,
  formatIsoDate,
  getWeekStart,
} from '../dates.js';
import { createRange, roundToDecimals } from '../numbers.js';
import {
  findStrongestDriver,
  formatDriverPhrase,
  listDriverParameters,
} from './drivers.js';
import {
  getEquilibriumPrice,
  getPersistence,
  getStandardDeviation,
} from './prices.js';
import { getUniform } from './random.js';

const FORECAST_COUNT = 80;
const HORIZONS = [4, 12, 26];
const NORMAL_SCORES = {
  p10: -1.2816,
  p25: -0.6745,
  p50: 0,
  p75: 0.6745,
  p90: 1.2816,
};
const DRIVER_CYCLE_DAYS = 130;

const createAsOf = date => `${date}T07:00:00Z`;

/** Returns the Fridays of the latest forecasts that are due at `now`, oldest first. */
export const listForecastDates = now => {
  const friday = addDays(getWeekStart(formatIsoDate(now)), 4);
  const latestDate =
    Date.parse(createAsOf(friday)) <= now ? friday : addWeeks(friday, -1);
  return createRange(1 - FORECAST_COUNT, 0).map(offset =>
    addWeeks(latestDate, offset),
  );
};

const projectQuantiles = (commodity, lastObservation, date) => {
  const dayCount = countDays(lastObservation.date, date);
  const deviation = Math.log(
    lastObservation.value /
      getEquilibriumPrice(commodity, lastObservation.date),
  );
  const median =
    getEquilibriumPrice(commodity, date) *
    Math.exp(deviation * getPersistence(dayCount));
  const quantiles = Object.entries(NORMAL_SCORES).map(([name, score]) => [
    name,
    roundToDecimals(
      median * Math.exp(score * getStandardDeviation(commodity, dayCount)),
      commodity.priceDecimals,
    ),
  ]);
  return { date, ...Object.fromEntries(quantiles) };
};

/** The contributions cycle out of phase around the forecast's own direction. */
const generateDrivers = (code, asOfDate, logChange) =>
  listDriverParameters(code).map(
    ({ name, elasticity, halfLifeWeeks }, index, drivers) => {
      const phase =
        countDays('2000-01-01', asOfDate) / DRIVER_CYCLE_DAYS +
        getUniform(code) +
        index / drivers.length;
      const strength =
        0.4 * Math.tanh(20 * logChange) + 0.45 * Math.sin(2 * Math.PI * phase);
      const contribution = roundToDecimals(strength, 2) || 0.01;
      return {
        name,
        contribution,
        direction: contribution > 0 ? 'up' : 'down',
        ...(halfLifeWeeks && { elasticity, halfLifeWeeks }),
      };
    },
  );

const composeAnalystNote = (drivers, logChange) => {
  const { name, direction } = findStrongestDriver(drivers);
  const trend = logChange > 0 ? 'firmer' : 'softer';
  const outlook = Math.abs(logChange) < 0.01 ? 'steady' : trend;
  const role = direction === 'up' ? 'support' : 'pressure';
  return `We expect ${outlook} prices over the next three months. The main ${role} comes from ${formatDriverPhrase(name)}.`;
};

/** Generates a ForecastInput from the prices before asOfDate. */
export const generateForecast = (commodity, prices, asOfDate) => {
  const lastObservation = prices.findLast(({ date }) => date < asOfDate);
  const points = createRange(1, HORIZONS.at(-1)).map(week =>
    projectQuantiles(commodity, lastObservation, addWeeks(asOfDate, week)),
  );
  const twelveWeekLogChange = Math.log(points[11].p50 / lastObservation.value);
  const drivers = generateDrivers(
    commodity.code,
    asOfDate,
    twelveWeekLogChange,
  );
  return {
    commodityCode: commodity.code,
    unit: commodity.unit,
    currency: commodity.currency,
    asOf: createAsOf(asOfDate),
    lastPrice: lastObservation.value,
    lastPriceDate: lastObservation.date,
    horizons: HORIZONS,
    path: points.map(({ date, p50 }) => ({ date, p50 })),
    bands: points.map(({ date, p10, p25, p75, p90 }) => ({
      date,
      p10,
      p25,
      p75,
      p90,
    })),
    drivers,
    analystNote: composeAnalystNote(drivers, twelveWeekLogChange),
  };
};
