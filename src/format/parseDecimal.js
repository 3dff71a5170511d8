import { getLocale } from './locale';

const SIGN_PATTERN = /^[-−–+]\s*/;
const NEGATIVE_PATTERN = /^[-−–]/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(\D)\d{3}(\1\d{3})*$/;
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/** Maps typographic separators to the characters that a keyboard offers. */
const normalizeSeparators = text => text.replace(/\s/g, ' ').replace(/’/g, "'");

const removeGrouping = (integer, groupingSeparator) =>
  integer.match(GROUPED_INTEGER_PATTERN)?.[1] === groupingSeparator
    ? integer.replace(/\D/g, '')
    : integer;

/**
 * Parses typed `text` by the phone's separators: "4,500" is 4500 in English and
 * 4.5 in German. A single comma or point that cannot be a thousands separator
 * is the decimal separator, so "-12,5" is -12.5 in every locale.
 *
 * @returns {number | null} null if `text` is not a number.
 */
export const parseDecimal = text => {
  const { decimalSeparator, groupingSeparator } = getLocale();
  const input = normalizeSeparators(text).trim();
  const [integer, ...fractions] = input
    .replace(SIGN_PATTERN, '')
    .split(decimalSeparator);
  const digits = [
    removeGrouping(integer, normalizeSeparators(groupingSeparator)),
    ...fractions,
  ]
    .join('.')
    .replace(',', '.');
  const magnitude = Number(digits);

  if (!DECIMAL_PATTERN.test(digits) || !Number.isFinite(magnitude)) {
    return null;
  }
  return NEGATIVE_PATTERN.test(input) && magnitude > 0 ? -magnitude : magnitude;
};
