import { formatExactPrice } from './exactPrice';

it.each([
  [4500, 0, '4,500'],
  [4.5, 0, '4.5'],
  [245, 2, '245.00'],
  [1.745, 2, '1.745'],
  [1.234567, 2, '1.2346'],
])(
  'formats %d with minDecimals = %d as %s',
  (price, minDecimals, expectedText) => {
    expect(formatExactPrice(price, minDecimals)).toBe(expectedText);
  },
);
