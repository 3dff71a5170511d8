import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import DataTable from '../../../components/DataTable';
import { formatDate, formatPrice } from '../../../format';
import { useGetForecastAccuracyQuery } from '../../../store/endpoints/forecasts';

/** A past forecast's results at the horizons that the track record has scored. */
const OutcomesCard = ({ commodity, forecastId }) => {
  const { t } = useTranslation('forecasts');
  const { currentData: accuracy } = useGetForecastAccuracyQuery(commodity.code);
  const outcomes = (accuracy?.horizons ?? [])
    .flatMap(horizon => horizon.outcomes)
    .filter(outcome => outcome.forecastId === forecastId);

  if (outcomes.length === 0) {
    return null;
  }
  return (
    <Card title={t('superseded.outcomes')}>
      <DataTable
        columns={[
          'quantiles.columns.date',
          'charts:series.median',
          'superseded.actual',
          'charts:series.outerBand',
        ].map(key => ({ title: t(key) }))}
        rows={outcomes.map(({ targetDate, p50, actual, isInsideP10P90 }) => ({
          key: targetDate,
          cells: [
            formatDate(targetDate),
            formatPrice(p50, commodity.priceDecimals),
            formatPrice(actual, commodity.priceDecimals),
            {
              text: t(
                isInsideP10P90 ? 'trackRecord.inside' : 'trackRecord.outside',
              ),
              color: isInsideP10P90 ? 'primary' : 'accent',
              isStrong: true,
            },
          ],
        }))}
      />
    </Card>
  );
};

export default OutcomesCard;
