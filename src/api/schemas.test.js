import { createLatestForecasts } from '../../dev/stub-server/fixtures/forecasts';
import { describeSchemaError } from './parsing';
import { chartOrNullSchema, forecastSchema } from './schemas';

const DATE = '2026-03-29';

describe('forecastSchema', () => {
  const [forecast] = createLatestForecasts(Date.parse(DATE));

  const parseQuantiles = ([p10, p25, p50, p75, p90], pathDate = DATE) =>
    forecastSchema.safeParse({
      ...forecast,
      path: [{ date: pathDate, p50 }],
      bands: [{ date: DATE, p10, p25, p75, p90 }],
    });

  test.each([[[1, 2, 3, 4, 5]], [[3, 3, 3, 3, 3]]])(
    'accepts the quantiles %j',
    quantiles => {
      expect(parseQuantiles(quantiles).success).toBe(true);
    },
  );

  test.each([
    [[2.5, 2, 3, 4, 5], 'bands.0: p10 (2.5) exceeds p25 (2)'],
    [[1, 3.5, 3, 4, 5], 'bands.0: p25 (3.5) exceeds p50 (3)'],
    [[1, 2, 4.5, 4, 5], 'bands.0: p50 (4.5) exceeds p75 (4)'],
    [[1, 2, 3, 5.5, 5], 'bands.0: p75 (5.5) exceeds p90 (5)'],
  ])('rejects the quantiles %j', (quantiles, expectedMessage) => {
    expect(describeSchemaError(parseQuantiles(quantiles).error)).toBe(
      expectedMessage,
    );
  });

  test('rejects a band without a median', () => {
    const { error } = parseQuantiles([1, 2, 3, 4, 5], '2026-04-05');

    expect(describeSchemaError(error)).toBe(
      `bands.0: path has no point for ${DATE}`,
    );
  });

  test.each([
    { path: null },
    { bands: [null] },
    { bands: [] },
    { path: [], bands: [] },
  ])('rejects a forecast with %j', fields => {
    expect(forecastSchema.safeParse({ ...forecast, ...fields }).success).toBe(
      false,
    );
  });
});

describe('chartOrNullSchema', () => {
  const createChart = (type, point, fields) => ({
    type,
    title: 'Corn',
    series: [{ name: 'Median', points: [point] }],
    ...fields,
  });

  test.each([
    ['a line chart', createChart('line', { x: DATE, y: 1 })],
    ['a bar chart', createChart('bar', { x: 'Weather', y: -1 })],
  ])('keeps %s', (_name, chart) => {
    expect(chartOrNullSchema.parse(chart)).toEqual(chart);
  });

  test.each([
    ['an unknown type', createChart('pie', { x: DATE, y: 1 })],
    ['a line without dates', createChart('line', { x: 'Weather', y: 1 })],
    ['a value that is not a number', createChart('line', { x: DATE, y: '1' })],
    ['a chart without series', createChart('line', null, { series: [] })],
    [
      'an inverted band',
      createChart(
        'line',
        { x: DATE, y: 1 },
        { bands: [{ name: 'Range', points: [{ x: DATE, low: 2, high: 1 }] }] },
      ),
    ],
    ['malformed JSON', undefined],
  ])('returns null for %s', (_name, chart) => {
    expect(chartOrNullSchema.parse(chart)).toBeNull();
  });
});
