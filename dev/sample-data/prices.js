import { addDays, countDays, getIsoWeekday } from '../dates.js';
import { roundToDecimals } from '../numbers.js';
import { getNormal } from './random.js';

const FIRST_DATE = '2009-11-01';
const LEVEL_DATE = '2027-01-01';
const ANNUAL_INFLATION = 0.015;
const REVERSION_PER_YEAR = 1.2;
const DAYS_PER_YEAR = 365.25;
// The seasonal cycle supplies the remaining volatility.
const RANDOM_VOLATILITY_SHARE = 0.7;

const OBSERVATION_RULES = {
  daily: date => getIsoWeekday(date) <= 5,
  weekly: date => getIsoWeekday(date) === 4,
  monthly: date => date.endsWith('-01'),
};

/** Returns a smooth cycle from -1 in the low month to 1 in the high month. */
const getSeasonalCycle = (lowMonth, highMonth, date) => {
  const month =
    0.5 + (12 * countDays(`${date.slice(0, 4)}-01-01`, date)) / DAYS_PER_YEAR;
  const monthsSinceLow = (month - lowMonth + 12) % 12;
  const risingMonthCount = (highMonth - lowMonth + 12) % 12;
  const phase =
    monthsSinceLow <= risingMonthCount
      ? monthsSinceLow / risingMonthCount
      : (12 - monthsSinceLow) / (12 - risingMonthCount);
  return -Math.cos(Math.PI * phase);
};

/** Returns the price toward which the series reverts. */
export const getEquilibriumPrice = (
  { level, season: [lowMonth, highMonth, amplitude] },
  date,
) =>
  level *
  Math.exp(
    (ANNUAL_INFLATION * countDays(LEVEL_DATE, date)) / DAYS_PER_YEAR +
      (amplitude / 2) * getSeasonalCycle(lowMonth, highMonth, date),
  );

/** Returns the share of a deviation from equilibrium that remains after dayCount days. */
export const getPersistence = dayCount =>
  Math.exp((-REVERSION_PER_YEAR * dayCount) / DAYS_PER_YEAR);

/** Returns the standard deviation of the log price after dayCount days. */
export const getStandardDeviation = ({ volatility }, dayCount) =>
  RANDOM_VOLATILITY_SHARE *
  volatility *
  Math.sqrt((1 - getPersistence(dayCount) ** 2) / (2 * REVERSION_PER_YEAR));

/** Generates a mean-reverting series up to lastDate. */
export const generatePrices = (commodity, lastDate) => {
  const { code, frequency, tickSize, priceDecimals } = commodity;
  const prices = [];
  let deviation = 0;
  for (let date = FIRST_DATE; date <= lastDate; date = addDays(date, 1)) {
    deviation =
      deviation * getPersistence(1) +
      getStandardDeviation(commodity, 1) * getNormal(`${code}:${date}`);
    if (OBSERVATION_RULES[frequency](date)) {
      const price = getEquilibriumPrice(commodity, date) * Math.exp(deviation);
      prices.push({
        date,
        value: roundToDecimals(
          Math.round(price / tickSize) * tickSize,
          priceDecimals,
        ),
      });
    }
  }
  return prices;
};
