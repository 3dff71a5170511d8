import { toEpochDay } from './epochDay';
import { createSnapPoints, findNearestIndex } from './snapPoints';

describe('createSnapPoints', () => {
  it('merges the series by date, in date order', () => {
    const snapPoints = createSnapPoints(
      [
        { id: 'first', points: [{ date: '2026-01-08', value: 2 }] },
        {
          id: 'second',
          points: [
            { date: '2026-01-01', value: 3 },
            { date: '2026-01-08', value: 4 },
          ],
        },
      ],
      toEpochDay,
    );
    expect(snapPoints).toMatchObject([
      { date: '2026-01-01', points: { second: { value: 3 } } },
      {
        date: '2026-01-08',
        points: { first: { value: 2 }, second: { value: 4 } },
      },
    ]);
  });

  it('omits nulls and anchors', () => {
    const points = [
      { date: '2026-01-01', value: 1, isAnchor: true },
      { date: '2026-01-08', value: null },
    ];
    expect(createSnapPoints([{ id: 'line', points }], toEpochDay)).toEqual([]);
  });
});

it.each([
  [-50, 0],
  [14, 0],
  [16, 1],
  [999, 2],
])('findNearestIndex maps x = %d to index %d', (x, expectedIndex) => {
  expect(findNearestIndex([{ x: 10 }, { x: 20 }, { x: 100 }], x)).toBe(
    expectedIndex,
  );
});
