import { insertNonBreakingSpaces } from '../../../format';

const BOLD_MARKER = '**';
const LIST_MARKER = '• ';
const TRAILING_ASTERISKS = /\*+$/;

export const removeBoldMarkers = text => text.replaceAll(BOLD_MARKER, '');

const parseSpans = line =>
  insertNonBreakingSpaces(line)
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
