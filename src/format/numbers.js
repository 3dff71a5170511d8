import { i18n } from '../i18n';
import { getLocale } from './locale';

export const MINUS_SIGN = '−';
const MAX_EXACT_DECIMALS = 4;
const MISSING_VALUE = '–';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/**
 * Rounds half away from zero on the decimal representation of `value`.
 * `toFixed` rounds the binary value, which turns 1.005 into 1.00.
 */
export const roundDecimal = (value, decimals) => {
  const [mantissa, exponent] = Math.abs(value).toExponential().split('e');
  const scaled = Number(`${mantissa}e${Number(exponent) + decimals}`);
  return (Math.sign(value) * Math.round(scaled)) / 10 ** decimals;
};

const getSign = (value, isSigned) => {
  if (value < 0) {
    return MINUS_SIGN;
  }
  return isSigned && value > 0 ? '+' : '';
};

/**
 * Formats `value` with the phone's separators and a true minus sign. `signed`
 * adds "+" to a positive value. A value that is not finite gives a dash.
 */
export const formatNumber = (value, { decimals = 0, signed = false } = {}) => {
  if (!Number.isFinite(value)) {
    return MISSING_VALUE;
  }
  const { decimalSeparator, groupingSeparator } = getLocale();
  const rounded = roundDecimal(value, decimals);
  const [integer, fraction] = Math.abs(rounded).toFixed(decimals).split('.');
  return (
    getSign(rounded, signed) +
    integer.replace(THOUSANDS_BOUNDARY, groupingSeparator) +
    (fraction ? decimalSeparator + fraction : '')
  );
};

/** "4,312" or "228.50". `decimals` is the commodity's `priceDecimals`. */
export const formatPrice = (value, decimals = 2) =>
  formatNumber(value, { decimals });

/** Formats a typed price with `minDecimals`, or with more where rounding would change it. */
export const formatExactPrice = (price, minDecimals) =>
  minDecimals >= MAX_EXACT_DECIMALS ||
  roundDecimal(price, minDecimals) === price
    ? formatPrice(price, minDecimals)
    : formatExactPrice(price, minDecimals + 1);

/** "+2.2%" for a `value` of 2.2. */
export const formatPercent = (value, { decimals = 1, signed = true } = {}) =>
  Number.isFinite(value)
    ? `${formatNumber(value, { decimals, signed })}%`
    : MISSING_VALUE;

/** "100 kg" for the API's unit code `100kg`. */
export const formatUnit = unit => i18n.t(`common:units.${unit}`);

/** "EUR/100 kg" for a commodity. */
export const formatPriceUnit = ({ currency, unit }) =>
  `${currency}/${formatUnit(unit)}`;

/** Returns the direction of `value` as displayed: 0.04 at 1 decimal is neutral. */
export const getDirection = (value, decimals = 1) => {
  const rounded = roundDecimal(value, decimals);
  if (rounded > 0) {
    return 'up';
  }
  return rounded < 0 ? 'down' : 'neutral';
};
