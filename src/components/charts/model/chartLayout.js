import { extent, max } from 'victory-vendor/d3-array';
import { scaleLinear } from 'victory-vendor/d3-scale';

import { formatDate, formatPrice } from '../../../format';
import { computeDateLabels } from './dateAxis';
import { addDays, toEpochDay } from './epochDay';
import { computeValueAxis } from './valueAxis';

/** Metrics of the axis font at a `fontScale` of 1. A digit is its widest common glyph. */
const CHARACTER_WIDTH = 7.2;
const LINE_HEIGHT = 14;
const LABEL_MARGIN = 6;
/** Room for a dot on the first date. */
const PLOT_INSET = 5;
const VALUE_TICK_DISTANCE = 32;
const SINGLE_DATE_MARGIN_DAYS = 7;

const getDateRange = dates => {
  const [first, last] = extent(dates);
  return first === last
    ? [
        addDays(first, -SINGLE_DATE_MARGIN_DAYS),
        addDays(last, SINGLE_DATE_MARGIN_DAYS),
      ]
    : [first, last];
};

// A month carries its year where the year changes.
const createTickFormatter = showsYear => (date, unit, previousDate) => {
  const year = date.slice(0, 4);
  if (unit === 'year') {
    return year;
  }
  if (unit === 'day') {
    return formatDate(date);
  }
  const startsYear = previousDate
    ? !previousDate.startsWith(year)
    : date.endsWith('-01-01');
  return formatDate(date, showsYear && startsYear ? 'monthYear' : 'month');
};

/**
 * Computes the plot rectangle, the scales and the axis labels of a chart, in
 * points. `points` holds those of all lines and bands and must not be empty.
 * The date range also covers `includedDates`.
 */
export const computeChartLayout = ({
  points,
  includedDates,
  referenceValue,
  decimals,
  showsYear,
  width,
  height,
  fontScale,
}) => {
  const measureText = text =>
    Math.ceil(text.length * CHARACTER_WIDTH * fontScale) + 2;
  const labelHeight = LINE_HEIGHT * fontScale;
  const top = labelHeight + LABEL_MARGIN;
  const bottom = height - labelHeight - LABEL_MARGIN;

  const valueAxis = computeValueAxis({
    values: points
      .flatMap(({ value, low, high }) => [value, low, high])
      .filter(Number.isFinite),
    tickCount: Math.floor((bottom - top) / (VALUE_TICK_DISTANCE * fontScale)),
    decimals,
    referenceValue,
  });
  const getY = scaleLinear(valueAxis.domain, [bottom, top]);
  const valueLabels = valueAxis.ticks.map(value => ({
    y: getY(value),
    text: formatPrice(value, valueAxis.tickDecimals),
  }));

  const right =
    width - LABEL_MARGIN - max(valueLabels, ({ text }) => measureText(text));
  const [startDate, endDate] = getDateRange([
    ...points.map(point => point.date),
    ...includedDates,
  ]);
  const dayScale = scaleLinear([startDate, endDate].map(toEpochDay), [
    PLOT_INSET,
    right,
  ]);
  const getX = date => dayScale(toEpochDay(date));

  return {
    width,
    height,
    top,
    right,
    bottom,
    labelHeight,
    measureText,
    getX,
    getY,
    valueLabels,
    dateLabels: computeDateLabels({
      startDate,
      endDate,
      width: right,
      getX,
      formatTick: createTickFormatter(showsYear),
      measureText,
    }),
  };
};
