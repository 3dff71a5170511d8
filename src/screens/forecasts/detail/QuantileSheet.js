import { useTranslation } from 'react-i18next';

import { QUANTILE_NAMES } from '../../../api/schemas';
import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import DataTable from '../../../components/DataTable';
import Disclaimer from '../../../components/Disclaimer';
import { formatDate, formatPrice, formatPriceUnit } from '../../../format';
import { listQuantileRows } from './quantileTable';
import ShareCsvButton from './ShareCsvButton';

const CHARACTER_WIDTH = 8.8;
const MIN_COLUMN_CHARACTER_COUNT = 6;

const QuantileTable = ({ commodity, forecast }) => {
  const { t } = useTranslation('forecasts');
  const characterCount = Math.max(
    MIN_COLUMN_CHARACTER_COUNT,
    ...forecast.bands.map(
      ({ p90 }) => formatPrice(p90, commodity.priceDecimals).length,
    ),
  );
  return (
    <DataTable
      minColumnWidth={characterCount * CHARACTER_WIDTH}
      columns={['date', ...QUANTILE_NAMES].map(column => ({
        title: t(`quantiles.columns.${column}`),
      }))}
      rows={listQuantileRows(forecast).map(row => ({
        key: row.date,
        cells: [
          formatDate(row.date),
          ...QUANTILE_NAMES.map(quantile => ({
            text: formatPrice(row[quantile], commodity.priceDecimals),
            isStrong: quantile === 'p50',
          })),
        ],
      }))}
    />
  );
};

const QuantileSheet = ({ commodity, forecast, ...sheetProps }) => {
  const { t } = useTranslation('forecasts');
  return (
    <BottomSheet
      title={t('quantiles.title')}
      footer={<ShareCsvButton commodity={commodity} forecast={forecast} />}
      {...sheetProps}
    >
      <AppText variant="bodySmall" color="textSecondary">
        {t('quantiles.description', {
          name: commodity.name,
          unit: formatPriceUnit(commodity),
          date: formatDate(forecast.asOfDate, 'medium'),
        })}
      </AppText>
      <QuantileTable commodity={commodity} forecast={forecast} />
      <Disclaimer />
    </BottomSheet>
  );
};

export default QuantileSheet;
