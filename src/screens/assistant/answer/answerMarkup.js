const BOLD_MARKER = '**';
const LIST_MARKER = '• ';
const TRAILING_ASTERISKS = /\*+$/;
/** Inside a date ("9 July") or a price ("210 EUR/t"), where a line must not break. */
const SPACE_AFTER_NUMBER = /(\d) (?=[A-Z])/g;

export const removeBoldMarkers = text => text.replaceAll(BOLD_MARKER, '');

const parseSpans = line =>
  line
    .replace(SPACE_AFTER_NUMBER, '$1\u00A0')
    .split(BOLD_MARKER)
    .map((text, index) => ({ text, isBold: index % 2 === 1 }))
    .filter(({ text }) => text);

/**
 * Splits an answer into paragraphs and list items of plain and bold spans. An
 * unclosed marker makes the rest of its line bold. With `isPartial`, `text` may
 * end inside a marker, which is then omitted.
 */
export const parseAnswer = (text, { isPartial = false } = {}) =>
  (isPartial ? text.replace(TRAILING_ASTERISKS, '') : text)
    .split('\n')
    .map(line => {
      const isListItem = line.startsWith(LIST_MARKER);
      return {
        isListItem,
        spans: parseSpans(isListItem ? line.slice(LIST_MARKER.length) : line),
      };
    })
    .filter(({ spans }) => spans.length > 0);
