/** Slightly above the width of a digit in the table's font. */
const CHARACTER_WIDTH = 8.6;
const PREFERRED_LINE_COUNT = 3;
const MAX_LINE_LENGTH = 24;

export const CELL_PADDING = 8;

const findMaxLength = texts =>
  texts.reduce((maxLength, text) => Math.max(maxLength, text.length), 1);

/**
 * Returns each column's style for `rows` of cell texts. A column is wide enough
 * for its longest word, and takes spare width in proportion to its longest text.
 */
export const measureColumns = (rows, fontScale) =>
  rows[0].map((_, columnIndex) => {
    const texts = rows.map(row => row[columnIndex]);
    const textLength = findMaxLength(texts);
    const wordLength = findMaxLength(texts.flatMap(text => text.split(' ')));
    const lineLength = Math.min(
      Math.max(wordLength, textLength / PREFERRED_LINE_COUNT),
      MAX_LINE_LENGTH,
    );
    return {
      width:
        Math.ceil(lineLength * CHARACTER_WIDTH * fontScale) + 2 * CELL_PADDING,
      flexGrow: textLength,
    };
  });
