import { pairs } from 'victory-vendor/d3-array';
import { utcDay, utcMonday, utcMonth, utcYear } from 'victory-vendor/d3-time';
import { toEpochDay } from './epochDay';

const MIN_LABEL_GAP = 12;
const MIN_TICK_DISTANCE = 44;

/** From finest to coarsest; `days` is the approximate distance of two ticks. */
const TICK_INTERVALS = [
  { unit: 'day', days: 1, interval: utcDay },
  ...[1, 2].map(step => ({
    unit: 'day',
    days: 7 * step,
    interval: utcMonday.every(step),
  })),
  ...[1, 2, 3, 6].map(step => ({
    unit: 'month',
    days: 30 * step,
    interval: utcMonth.every(step),
  })),
  ...[1, 2, 5, 10, 20, 50].map(step => ({
    unit: 'year',
    days: 365 * step,
    interval: utcYear.every(step),
  })),
];

const listTickDates = (interval, startDate, endDate) =>
  interval
    .range(new Date(startDate), utcDay.offset(new Date(endDate)))
    .map(date => date.toISOString().slice(0, 10));

const hasCollision = labels =>
  pairs(labels).some(
    ([previous, next]) =>
      next.left - (previous.left + previous.width) < MIN_LABEL_GAP,
  );

/**
 * Chooses the finest calendar interval whose labels fit in `width` without
 * colliding. If no interval gives two labels, it labels the ends of the range.
 *
 * @param {object} options
 * @param {(date: string) => number} options.getX
 * @param {(date: string, unit: 'day'|'month'|'year', previousDate?: string) => string} options.formatTick
 * @param {(text: string) => number} options.measureText
 * @returns {{date: string, text: string, left: number, width: number}[]}
 */
export const computeDateLabels = ({
  startDate,
  endDate,
  width,
  getX,
  formatTick,
  measureText,
}) => {
  const layOutLabels = (dates, unit) =>
    dates.map((date, index) => {
      const text = formatTick(date, unit, dates[index - 1]);
      const labelWidth = measureText(text);
      const centredLeft = getX(date) - labelWidth / 2;
      const left = Math.max(0, Math.min(centredLeft, width - labelWidth));
      return { date, text, left, width: labelWidth };
    });

  const dayWidth = width / (toEpochDay(endDate) - toEpochDay(startDate));
  const candidates = TICK_INTERVALS.filter(
    ({ days }) => days * dayWidth >= MIN_TICK_DISTANCE,
  );
  for (const { interval, unit } of candidates) {
    const dates = listTickDates(interval, startDate, endDate);
    const labels = layOutLabels(dates, unit);
    if (labels.length >= 2 && !hasCollision(labels)) {
      return labels;
    }
  }
  const endLabels = layOutLabels([startDate, endDate], 'day');
  return hasCollision(endLabels) ? endLabels.slice(1) : endLabels;
};
