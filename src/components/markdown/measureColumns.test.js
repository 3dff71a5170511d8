import { measureColumns } from './measureColumns';

/** The inner width of a card on a screen that is 320 points wide. */
const NARROWEST_CARD_WIDTH = 252;

const ROWS = [
  ['Background', 'This week'],
  ['Financing costs', 'Unchanged'],
];

const sumWidths = columns => columns.reduce((sum, { width }) => sum + width, 0);

test('fits two columns of short texts into the narrowest card', () => {
  expect(sumWidths(measureColumns(ROWS, 1))).toBeLessThan(NARROWEST_CARD_WIDTH);
});

test('widens the columns with fontScale', () => {
  expect(sumWidths(measureColumns(ROWS, 2))).toBeGreaterThan(
    1.7 * sumWidths(measureColumns(ROWS, 1)),
  );
});

test('keeps a column of long text narrower than the narrowest card', () => {
  const [column] = measureColumns(
    [['Note'], ['Offers firmed. '.repeat(40)]],
    1,
  );

  expect(column.width).toBeLessThan(NARROWEST_CARD_WIDTH);
});
