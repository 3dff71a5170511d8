/** Inside a date ("9 July"), a price ("210 EUR/100 kg") or a horizon ("4 weeks"). */
const SPACE_INSIDE_VALUE = /(\d) (?=[A-Z]|kg\b|weeks?\b)/g;

/** Replaces the spaces in `text` at which a line break would split a value. */
export const insertNonBreakingSpaces = text =>
  text.replace(SPACE_INSIDE_VALUE, '$1\u00A0');
