import { bisector, groups, sort } from 'victory-vendor/d3-array';

import { formatPrice } from '../../../format';
import { hasValue } from './segments';

/**
 * @typedef {object} SnapPoint A date that the crosshair can select.
 * @property {string} date
 * @property {number} x
 * @property {{series: object, point: object}[]} entries One per series with a value on `date`.
 * @property {Record<string, object>} points The same points, by series id.
 */

/** @returns {SnapPoint[]} In date order. Points with `isAnchor` are left out. */
export const createSnapPoints = (allSeries, getX) => {
  const allEntries = allSeries.flatMap(series =>
    series.points
      .filter(point => hasValue(point) && !point.isAnchor)
      .map(point => ({ series, point })),
  );
  const snapPoints = groups(allEntries, ({ point }) => point.date).map(
    ([date, entries]) => ({
      date,
      x: getX(date),
      entries,
      points: Object.fromEntries(
        entries.map(({ series, point }) => [series.id, point]),
      ),
    }),
  );
  return sort(snapPoints, ({ x }) => x);
};

const xBisector = bisector(snapPoint => snapPoint.x);

export const findNearestIndex = (snapPoints, x) =>
  xBisector.center(snapPoints, x);

/** "233.91" for an entry of a line, "221.10–247.50" for one of a band. */
export const formatEntryValue = ({ series, point }, decimals) =>
  (series.isBand ? [point.low, point.high] : [point.value])
    .map(value => formatPrice(value, decimals))
    .join('–');
