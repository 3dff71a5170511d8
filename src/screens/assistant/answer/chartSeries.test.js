import { findLastCommonDate, toTimeSeries } from './chartSeries';

const DIVIDER_DATE = '2027-01-08';

const createFan = firstMedian => ({
  dividerDate: DIVIDER_DATE,
  series: [
    { name: 'History', role: 'history', points: [{ x: DIVIDER_DATE, y: 200 }] },
    {
      name: 'Median',
      role: 'median',
      points: [{ x: DIVIDER_DATE, y: firstMedian }],
    },
  ],
  bands: [
    {
      name: 'P10–P90',
      points: [{ x: DIVIDER_DATE, low: 200, high: firstMedian }],
    },
  ],
});

const listAnchorFlags = ({ lines, bands }) =>
  [...lines, ...bands].map(({ points }) => points[0].isAnchor);

test('orders points by date and keeps the last of a repeated date', () => {
  const points = [
    { x: '2027-02-01', y: 1 },
    { x: '2027-01-01', y: 2 },
    { x: '2027-02-01', y: 3 },
  ];

  expect(toTimeSeries({ series: [{ name: 'Corn', points }] })).toMatchObject({
    startDate: '2027-01-01',
    endDate: '2027-02-01',
    lines: [{ points: [{ value: 2 }, { value: 3 }] }],
  });
});

test('a fan that opens from the last price starts with anchors', () => {
  expect(listAnchorFlags(toTimeSeries(createFan(200)))).toEqual([
    false,
    true,
    true,
  ]);
});

test('a forecast value that differs from the last price stays selectable', () => {
  expect(listAnchorFlags(toTimeSeries(createFan(205)))).toEqual([
    false,
    false,
    false,
  ]);
});

test('a threshold on a fan becomes a reference value', () => {
  const chart = createFan(200);
  const points = [DIVIDER_DATE, '2027-07-09'].map(x => ({ x, y: 230 }));
  chart.series.push({ name: '230 EUR/t', role: 'reference', points });

  expect(toTimeSeries(chart)).toMatchObject({
    referenceValue: 230,
    lines: [{ label: 'History' }, { label: 'Median' }],
  });
});

test.each([
  [['2027-01-01', '2027-01-08'], '2027-01-08'],
  [['2026-12-25'], undefined],
])('finds the last date that a line shares with %j', (dates, expectedDate) => {
  const lines = [dates, ['2027-01-01', '2027-01-08', '2027-01-15']].map(
    lineDates => ({ points: lineDates.map(date => ({ date })) }),
  );
  expect(findLastCommonDate(lines)).toBe(expectedDate);
});
