import fc from 'fast-check';

import { computeValueAxis } from './valueAxis';

const computeAxis = (values, options) =>
  computeValueAxis({ values, decimals: 2, tickCount: 4, ...options });

describe('computeValueAxis', () => {
  it.each([
    [[1.62, 1.98], [1.6, 1.7, 1.8, 1.9, 2], 2],
    [[201, 259], [200, 220, 240, 260], 0],
    [[8900, 12300], [9000, 10000, 11000, 12000], 0],
  ])(
    'gives %j round ticks and does not start at zero',
    (values, ticks, tickDecimals) => {
      expect(computeAxis(values)).toMatchObject({ ticks, tickDecimals });
    },
  );

  it('centres a flat series in a non-empty range', () => {
    const [low, high] = computeAxis([200, 200]).domain;
    expect(low).toBeLessThan(200);
    expect(high - 200).toBeCloseTo(200 - low);
  });

  it('extends the range to a near referenceValue', () => {
    expect(
      computeAxis([200, 240], { referenceValue: 260 }).domain[1],
    ).toBeGreaterThan(260);
  });

  it('ignores a distant referenceValue', () => {
    expect(computeAxis([200, 240], { referenceValue: 900 })).toEqual(
      computeAxis([200, 240]),
    );
  });

  it('contains all values and has at least 3 ticks that tickDecimals shows exactly', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: -1e6, max: 1e8 }), { minLength: 1 }),
        fc.integer({ min: 0, max: 4 }),
        fc.integer({ min: 0, max: 8 }),
        (integers, decimals, tickCount) => {
          const values = integers.map(integer => integer / 1000);
          const { domain, ticks, tickDecimals } = computeValueAxis({
            values,
            decimals,
            tickCount,
          });
          expect(domain[0]).toBeLessThan(Math.min(...values));
          expect(domain[1]).toBeGreaterThan(Math.max(...values));
          expect(ticks.length).toBeGreaterThanOrEqual(3);
          ticks.forEach(tick =>
            expect(Number(tick.toFixed(tickDecimals))).toBeCloseTo(tick, 8),
          );
        },
      ),
      { seed: 1 },
    );
  });
});
