import { max } from 'victory-vendor/d3-array';

import { formatPrice } from '../../../format';

/** A cell also holds a label of about this many characters. */
const MIN_CHARACTER_COUNT = 12;
const CELL_GAP = 3;
/** Holds the widest date, so that a title beside it never rewraps. */
const DATE_WIDTH = 86;

/** In order of preference. `columnShares` sums to at most 1. */
const READOUT_FORMATS = [
  {
    variant: 'bodyStrong',
    characterWidth: 8.7,
    columnShares: [0.25, 0.39, 0.36],
  },
  { variant: 'label', characterWidth: 7.6, columnShares: [0.28, 0.36, 0.36] },
  { variant: 'label', characterWidth: 7.6, columnShares: [0.5, 0.5] },
  { variant: 'label', characterWidth: 7.6, columnShares: [1] },
];

/**
 * Chooses a readout grid that holds every snap point, so that the chart below
 * does not move while the crosshair does. With `isList`, only one column fits.
 *
 * @returns {{variant: string, cellWidths: number[], columnCount: number, dateWidth: number, isDateInline: boolean, isList: boolean}}
 */
export const computeReadoutLayout = ({
  snapPoints,
  decimals,
  width,
  fontScale,
}) => {
  const entries = snapPoints.flatMap(snapPoint => snapPoint.entries);
  const bandCount = max(
    snapPoints,
    snapPoint => snapPoint.entries.filter(({ series }) => series.isBand).length,
  );
  const maxValue = max(entries, ({ point }) => point.value ?? point.high);
  const valueLength = formatPrice(maxValue, decimals).length;
  const characterCount = Math.max(
    MIN_CHARACTER_COUNT,
    bandCount > 0 ? 2 * valueLength + 1 : valueLength,
  );

  const { variant, characterWidth, columnShares } =
    READOUT_FORMATS.find(
      format =>
        characterCount * format.characterWidth * fontScale + CELL_GAP <=
        format.columnShares.at(-1) * width,
    ) ?? READOUT_FORMATS.at(-1);

  const cellCount = max(snapPoints, snapPoint => snapPoint.entries.length);
  const columnCount = Math.min(cellCount, columnShares.length);
  const fitsEqualColumn =
    characterCount * characterWidth * fontScale <= width / columnCount;
  // Only a full row with two ranges, or with one long range, needs unequal columns.
  const hasEqualColumns =
    bandCount === 0 ||
    (bandCount === 1 && fitsEqualColumn) ||
    columnCount < columnShares.length;
  const cellWidths = Array.from({ length: cellCount }, (_, index) =>
    Math.floor(
      hasEqualColumns
        ? width / columnCount
        : width * columnShares[index % columnCount],
    ),
  );
  // The date fills the cell that two columns would leave empty.
  const isDateInline = columnCount === 2 && cellCount % 2 === 1;
  return {
    variant,
    cellWidths,
    columnCount,
    isDateInline,
    isList: columnShares.length === 1,
    dateWidth: DATE_WIDTH * fontScale,
  };
};
