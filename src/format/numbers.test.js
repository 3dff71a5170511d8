import {
  configureFormat,
  formatExactPrice,
  formatNumber,
  formatPercent,
  formatPrice,
  formatPriceUnit,
  formatUnit,
  getDirection,
} from '.';
import { zUnit } from '../api/generated/schemas';

beforeEach(() =>
  configureFormat({ decimalSeparator: '.', groupingSeparator: ',' }),
);

describe('formatPrice', () => {
  it.each([
    [228.5, 2, '228.50'],
    [1.74, 2, '1.74'],
    [10500, 0, '10,500'],
    [1234567.8912, 4, '1,234,567.8912'],
    [999.995, 2, '1,000.00'],
    [1.005, 2, '1.01'],
    [-1.005, 2, '−1.01'],
    [1e-7, 2, '0.00'],
  ])('formats %d with %d decimals as %s', (value, decimals, expected) => {
    expect(formatPrice(value, decimals)).toBe(expected);
  });

  it('uses the separators of the phone', () => {
    configureFormat({ decimalSeparator: ',', groupingSeparator: '.' });
    expect(formatPrice(10500.5, 2)).toBe('10.500,50');
  });

  it.each([null, undefined, NaN])('formats %s as a dash', value => {
    expect(formatPrice(value)).toBe('–');
  });
});

describe('formatNumber', () => {
  it('adds a plus sign if signed is set', () => {
    expect(formatNumber(6.47, { decimals: 2, signed: true })).toBe('+6.47');
  });
});

describe('formatPercent', () => {
  it.each([
    [2.2, '+2.2%'],
    [-3.44, '−3.4%'],
    [0.04, '0.0%'],
    [-0.04, '0.0%'],
    [null, '–'],
  ])('formats %s as %s', (value, expected) => {
    expect(formatPercent(value)).toBe(expected);
  });

  it('formats a share without a sign', () => {
    expect(formatPercent(30, { decimals: 0, signed: false })).toBe('30%');
  });
});

describe('getDirection', () => {
  it.each([
    [0.05, 'up'],
    [-0.05, 'down'],
    [0.04, 'neutral'],
    [-0.04, 'neutral'],
  ])('classifies %d as %s', (value, expected) => {
    expect(getDirection(value)).toBe(expected);
  });
});

describe('unit labels', () => {
  it('joins the currency and the unit', () => {
    expect(formatPriceUnit({ currency: 'EUR', unit: '100kg' })).toBe(
      'EUR/100 kg',
    );
  });

  it.each(zUnit.options)('has a label for the unit %s', unit => {
    expect(formatUnit(unit)).not.toContain('units.');
  });
});

describe('formatExactPrice', () => {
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
});
