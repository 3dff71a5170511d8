import { extent, ticks, tickStep } from 'victory-vendor/d3-array';

const PADDING_RATIO = 0.06;
/** A flat series gets at least this span, relative to its level. */
const MIN_RELATIVE_SPAN = 0.01;
const MIN_TICK_COUNT = 3;
/** How far outside the data a reference value may lie, in data spans. */
const MAX_REFERENCE_DISTANCE = 0.75;

const widenToSpan = ([low, high], minSpan) => {
  const margin = Math.max(0, minSpan - (high - low)) / 2;
  return [low - margin, high + margin];
};

// A distant reference value stays outside the range, or it would flatten the data.
const includeReference = ([low, high], referenceValue) => {
  const reach = (high - low) * MAX_REFERENCE_DISTANCE;
  const isNear =
    referenceValue >= low - reach && referenceValue <= high + reach;
  return isNear ? extent([low, high, referenceValue]) : [low, high];
};

/**
 * Computes a value range that contains all `values` and is not forced to zero,
 * with round ticks that are never finer than `decimals`.
 *
 * @returns {{domain: number[], ticks: number[], tickDecimals: number}}
 */
export const computeValueAxis = ({
  values,
  decimals,
  tickCount,
  referenceValue,
}) => {
  const dataRange = values.length > 0 ? extent(values) : [0, 0];
  let count = Math.max(tickCount, MIN_TICK_COUNT);
  const minSpan = Math.max(
    Math.abs(dataRange[1]) * MIN_RELATIVE_SPAN,
    count / 10 ** decimals,
  );
  const [low, high] = includeReference(
    widenToSpan(dataRange, minSpan),
    referenceValue,
  );
  const padding = (high - low) * PADDING_RATIO;
  const domain = [low - padding, high + padding];

  while (ticks(...domain, count).length < MIN_TICK_COUNT) {
    count += 1;
  }
  const step = tickStep(...domain, count);
  return {
    domain,
    ticks: ticks(...domain, count),
    // Fractional ticks read as prices: 1.70, not 1.7.
    tickDecimals: Number.isInteger(step) ? 0 : decimals,
  };
};
