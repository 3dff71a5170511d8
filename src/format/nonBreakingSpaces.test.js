import { insertNonBreakingSpaces } from './nonBreakingSpaces';

test.each([
  ['by 5 February', 'by 5\u00A0February'],
  ['at 48.62 EUR/100 kg', 'at 48.62\u00A0EUR/100\u00A0kg'],
  ['in 26 weeks', 'in 26\u00A0weeks'],
  ['from 214 to 259', 'from 214 to 259'],
])('keeps the values in "%s" on one line', (text, expected) => {
  expect(insertNonBreakingSpaces(text)).toBe(expected);
});
