import Papa from 'papaparse';

import { QUANTILE_NAMES } from '../../../api/schemas';
import { formatPriceUnit, roundDecimal } from '../../../format';
import { i18n } from '../../../i18n';

/** Papa Parse's default pattern misses text with a line break or leading whitespace. */
const FORMULA_PATTERN = /^\s*[=+\-@\t\r]/;

/** Returns `{date, p10, p25, p50, p75, p90}` for every date of the forecast. */
export const listQuantileRows = ({ path, bands }) => {
  const medianByDate = new Map(path.map(({ date, p50 }) => [date, p50]));
  return bands.map(band => ({ ...band, p50: medianByDate.get(band.date) }));
};

/**
 * Creates the CSV text of a forecast. With a comma as `decimalSeparator` the
 * delimiter is a semicolon, which spreadsheets in those regions expect.
 */
export const createQuantileCsv = ({
  commodity,
  forecast,
  decimalSeparator,
}) => {
  const t = i18n.getFixedT(null, 'forecasts');
  const { priceDecimals } = commodity;
  const formatCell = price =>
    roundDecimal(price, priceDecimals)
      .toFixed(priceDecimals)
      .replace('.', decimalSeparator);

  // One quoted cell per line stays one cell under any delimiter that a spreadsheet assumes.
  const preamble = Papa.unparse(
    [
      [t('quantiles.csv.title', { name: commodity.name })],
      [
        t('quantiles.csv.benchmark', {
          benchmark: commodity.benchmark || commodity.name,
        }),
      ],
      [t('quantiles.csv.unit', { unit: formatPriceUnit(commodity) })],
      [
        t(
          forecast.isSuperseded
            ? 'quantiles.csv.supersededDate'
            : 'quantiles.csv.date',
          { date: forecast.asOfDate },
        ),
      ],
      [t('common:disclaimer')],
    ],
    { quotes: true, escapeFormulae: FORMULA_PATTERN },
  );
  const table = Papa.unparse(
    {
      fields: ['date', ...QUANTILE_NAMES].map(column =>
        t(`quantiles.columns.${column}`),
      ),
      data: listQuantileRows(forecast).map(row => [
        row.date,
        ...QUANTILE_NAMES.map(quantile => formatCell(row[quantile])),
      ]),
    },
    { delimiter: decimalSeparator === ',' ? ';' : ',' },
  );
  // Excel reads a file as UTF-8 only if it starts with a byte order mark.
  return `${Papa.BYTE_ORDER_MARK}${preamble}\r\n\r\n${table}\r\n`;
};
