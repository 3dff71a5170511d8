import { createSeasonalResult } from '../../../dev/stub-server/fixtures/tools';
import { createSeasonalSeries, resolvePastYear } from './seasonalSeries';

const createResult = (commodityCode, fields) => ({
  ...createSeasonalResult(
    { commodityCode, asOfDate: '2027-01-08', lastPrice: 200 },
    10,
  ),
  ...fields,
});

const findLine = (result, lineId, options) =>
  createSeasonalSeries(result, { t: key => key, ...options }).lines.find(
    ({ id }) => id === lineId,
  );

it.each([
  [1, 2026, true],
  [8, 2026, true],
  [9, null, false],
  [53, null, false],
])(
  'in week %d, the default past year is %p and hasDots is %p',
  (currentWeek, expectedYear, expectedHasDots) => {
    const result = createResult('WHEAT', { currentWeek });
    expect(resolvePastYear(result, undefined)).toBe(expectedYear);
    expect(findLine(result, 'current').hasDots).toBe(expectedHasDots);
  },
);

it('draws no past year that the result lacks', () => {
  const result = createResult('WHEAT', {
    currentWeek: 1,
    includedYears: [2022, 2023, 2024],
  });
  expect(resolvePastYear(result, undefined)).toBeNull();
  expect(resolvePastYear(result, 2019)).toBeNull();
});

it('keeps a week without a value as null', () => {
  expect(findLine(createResult('RICE'), 'average').points[39]).toEqual({
    date: '2027-10-04',
    value: null,
  });
});

it.each(['current', 'extremes', 'average', 'pastYear', 'trend'])(
  'takes the line %s of the price view from the price curves',
  lineId => {
    const result = createResult('WHEAT');
    const getFirstValue = showsPrices =>
      findLine(result, lineId, {
        showsPrices,
        showsTrend: true,
        pastYear: 2020,
      }).points[0].value;
    expect(getFirstValue(true)).toBeCloseTo(2 * getFirstValue(false), 1);
  },
);
