export const roundToDecimals = (value, decimalCount) =>
  Number(value.toFixed(decimalCount)) || 0;

/** Returns the integers from first to last, both included. */
export const createRange = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
