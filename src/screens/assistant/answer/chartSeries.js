import { extent, intersection, max, sort } from 'victory-vendor/d3-array';

/** The chart kit needs one point per date, in date order. */
const normalizePoints = points =>
  sort(new Map(points.map(point => [point.x, point])).values(), ({ x }) => x);

const isConstantReference = ({ role, points }) =>
  role === 'reference' && points.length === 2 && points[0].y === points[1].y;

/** Returns the last date on which each of `lines` has a point, if there is one. */
export const findLastCommonDate = lines =>
  max(
    intersection(...lines.map(({ points }) => points.map(({ date }) => date))),
  );

/**
 * Converts a line chart spec to the chart kit's series. Where a forecast starts
 * on the last point of the history, its own first points are anchors, and a
 * constant reference series becomes `referenceValue`.
 *
 * @param {import('../../../api/generated/types').ChartSpec} chart
 */
export const toTimeSeries = ({ series, bands = [], dividerDate }) => {
  const origin = series
    .find(({ role }) => role === 'history')
    ?.points.find(({ x }) => x === dividerDate);
  const isAtOrigin = (date, ...values) =>
    date === origin?.x && values.every(value => value === origin.y);
  const reference = origin && series.find(isConstantReference);
  const [startDate, endDate] = extent(
    series.flatMap(({ points }) => points),
    ({ x }) => x,
  );

  return {
    startDate,
    endDate,
    referenceValue: reference?.points[0].y,
    lines: series
      .filter(line => line !== reference)
      .map(({ name, role, points }, index) => ({
        id: `series-${index}`,
        label: name,
        role,
        points: normalizePoints(points).map(({ x, y }) => ({
          date: x,
          value: y,
          isAnchor: role === 'median' && isAtOrigin(x, y),
        })),
      })),
    bands: bands.map(({ name, points }, index) => ({
      id: `range-${index}`,
      label: name,
      points: normalizePoints(points).map(({ x, low, high }) => ({
        date: x,
        low,
        high,
        isAnchor: isAtOrigin(x, low, high),
      })),
    })),
  };
};
