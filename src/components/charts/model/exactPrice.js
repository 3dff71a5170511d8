import { formatPrice, roundDecimal } from '../../../format';

const MAX_DECIMALS = 4;

/** Formats a typed price with `minDecimals`, or with more where rounding would change it. */
export const formatExactPrice = (price, minDecimals) =>
  minDecimals >= MAX_DECIMALS || roundDecimal(price, minDecimals) === price
    ? formatPrice(price, minDecimals)
    : formatExactPrice(price, minDecimals + 1);
