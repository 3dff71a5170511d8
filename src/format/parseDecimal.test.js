import fc from 'fast-check';

import { configureFormat, formatNumber, parseDecimal } from '.';

const LOCALES = {
  English: { decimalSeparator: '.', groupingSeparator: ',' },
  German: { decimalSeparator: ',', groupingSeparator: '.' },
  French: { decimalSeparator: ',', groupingSeparator: '\u202f' },
  Swiss: { decimalSeparator: '.', groupingSeparator: '’' },
};

it.each([
  ['English', '4,500', 4500],
  ['German', '4,500', 4.5],
  ['English', '4.500', 4.5],
  ['German', '4.500', 4500],
  ['English', '1,234,567.89', 1234567.89],
  ['German', '1.234.567,89', 1234567.89],
  ['French', '4 500,25', 4500.25],
  ['Swiss', "4'500.25", 4500.25],
  ['English', '-12,5', -12.5],
  ['German', '-12,5', -12.5],
  ['German', '12.5', 12.5],
  ['English', '0,500', 0.5],
  ['English', '−7', -7],
  ['English', ' + 20 ', 20],
  ['English', '.5', 0.5],
  ['English', '5.', 5],
  ['English', '-0', 0],
])('parses in %s "%s" as %d', (localeName, text, expected) => {
  configureFormat(LOCALES[localeName]);
  expect(parseDecimal(text)).toBe(expected);
});

it.each([
  ['English', ''],
  ['English', '-'],
  ['English', '.'],
  ['English', '--5'],
  ['English', '12abc'],
  ['English', '1e3'],
  ['English', '0x10'],
  ['English', 'Infinity'],
  ['English', '1.2.3'],
  ['English', '1,23,4'],
  ['English', '12 5'],
  ['English', '1.234,56'],
  ['German', '1,234.56'],
])('rejects in %s "%s"', (localeName, text) => {
  configureFormat(LOCALES[localeName]);
  expect(parseDecimal(text)).toBeNull();
});

it.each(Object.keys(LOCALES))('inverts formatNumber in %s', localeName => {
  configureFormat(LOCALES[localeName]);
  fc.assert(
    fc.property(
      fc.integer(),
      fc.integer({ min: 0, max: 4 }),
      (scaledValue, decimals) => {
        const value = scaledValue / 10 ** decimals;
        expect(
          parseDecimal(formatNumber(value, { decimals, signed: true })),
        ).toBe(value);
      },
    ),
    { seed: 1 },
  );
});
