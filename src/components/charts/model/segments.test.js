import { addDays } from './epochDay';
import { splitIntoSegments } from './segments';

const createPoints = dayOffsets =>
  dayOffsets.map(offset => ({
    date: addDays('2026-01-01', offset),
    value: 100,
  }));

const getSegmentLengths = (points, options) =>
  splitIntoSegments(points, options).map(segment => segment.length);

describe('splitIntoSegments', () => {
  it.each([
    ['keeps a weekly series connected', [0, 7, 14, 21], [4]],
    ['keeps a monthly series connected', [0, 31, 59, 90, 120], [5]],
    ['connects business days across a holiday weekend', [0, 1, 2, 7, 8], [5]],
    [
      'connects a series that changes from monthly to weekly',
      [0, 31, 59, 90, 97, 104, 111],
      [7],
    ],
    ['splits a weekly series at a missing week', [0, 7, 14, 28, 35], [3, 2]],
    ['splits a monthly series at a missing month', [0, 31, 90, 120], [2, 2]],
    [
      'isolates a point between two gaps',
      [0, 7, 14, 42, 70, 77, 84],
      [3, 1, 3],
    ],
    ['never connects points 200 days apart', [0, 200], [1, 1]],
    ['returns no segment for no points', [], []],
  ])('%s', (_title, dayOffsets, expectedLengths) => {
    expect(getSegmentLengths(createPoints(dayOffsets))).toEqual(
      expectedLengths,
    );
  });

  it('connects missing dates with spansGaps', () => {
    expect(
      getSegmentLengths(createPoints([0, 28, 84, 182]), { spansGaps: true }),
    ).toEqual([4]);
  });

  it('splits at a null value even with spansGaps', () => {
    const points = createPoints([0, 7, 14, 21]);
    points[1].value = null;
    expect(getSegmentLengths(points, { spansGaps: true })).toEqual([1, 2]);
  });
});
