import fc from 'fast-check';

import { computeChartLayout } from './chartLayout';
import { addDays } from './epochDay';

const computeLayout = (dates, options) =>
  computeChartLayout({
    points: dates.map((date, index) => ({ date, value: 200 + 40 * index })),
    includedDates: [],
    decimals: 2,
    showsYear: true,
    width: 324,
    height: 220,
    fontScale: 1,
    ...options,
  });

const listDateLabels = (dates, options) =>
  computeLayout(dates, options).dateLabels.map(({ text }) => text);

describe('date labels', () => {
  it.each([
    [
      'Mondays',
      ['2026-03-01', '2026-03-26'],
      ['2 Mar', '9 Mar', '16 Mar', '23 Mar'],
    ],
    [
      'months, naming a new year',
      ['2026-10-16', '2027-02-05'],
      ['Nov', 'Dec', 'Jan ’27', 'Feb'],
    ],
    [
      'quarters',
      ['2026-06-10', '2027-07-09'],
      ['Jul', 'Oct', 'Jan ’27', 'Apr', 'Jul'],
    ],
    ['years', ['2012-03-01', '2027-01-08'], ['2015', '2020', '2025']],
  ])('marks %s', (_title, dates, expectedLabels) => {
    expect(listDateLabels(dates, { width: 340 })).toEqual(expectedLabels);
  });

  it('omits the year without showsYear', () => {
    expect(
      listDateLabels(['2027-01-01', '2027-12-27'], { showsYear: false })[0],
    ).toBe('Jan');
  });

  it('never collide or leave the plot, at any width, span or font scale', () => {
    fc.assert(
      fc.property(
        fc.nat(1500),
        fc.oneof(fc.nat(60), fc.nat(800), fc.nat(25000)),
        fc.integer({ min: 180, max: 1000 }),
        fc.constantFrom(0.85, 1, 1.3),
        (startOffset, dayCount, width, fontScale) => {
          const startDate = addDays('2024-01-01', startOffset);
          const { dateLabels, right } = computeLayout(
            [startDate, addDays(startDate, dayCount)],
            { width, fontScale },
          );
          const edges = [
            0,
            ...dateLabels.flatMap(label => [
              label.left,
              label.left + label.width,
            ]),
            right,
          ];
          expect(dateLabels.length).toBeGreaterThan(0);
          expect(edges).toEqual(
            [...edges].sort((first, second) => first - second),
          );
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

it('centres a single date in the plot', () => {
  const { getX, right } = computeLayout(['2026-03-29']);
  expect(getX('2026-03-29') / right).toBeCloseTo(0.5, 1);
});
