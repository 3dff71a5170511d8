import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatPrice, formatPriceUnit } from '../../format';
import { selectFanPoints } from './model/fanSeries';
import TimeSeriesChart from './TimeSeriesChart';

const FULL_HEIGHT = 204;
const COMPACT_HEIGHT = 150;

/**
 * A forecast's history, median and bands up to `horizonWeeks` (by default the
 * longest horizon). A superseded forecast also shows the prices that followed.
 */
const FanChart = ({
  forecast,
  commodity,
  horizonWeeks,
  budgetPrice,
  defaultDate,
  showsPreviousMedian = false,
  isCompact = false,
}) => {
  const { t } = useTranslation('charts');
  const { lines, bands, horizon } = useMemo(() => {
    const fan = selectFanPoints(forecast, horizonWeeks);
    const createSeries = (id, style) => ({
      id,
      label: t(`series.${id}`),
      points: fan[id],
      ...style,
    });
    return {
      horizon: fan.horizon,
      lines: [
        createSeries('history', { role: 'history' }),
        createSeries('median', { role: 'median' }),
        createSeries('actuals', { role: 'highlight', spansGaps: false }),
        ...(showsPreviousMedian
          ? [createSeries('previousMedian', { role: 'reference' })]
          : []),
      ],
      bands: [createSeries('outerBand'), createSeries('innerBand')],
    };
  }, [forecast, horizonWeeks, showsPreviousMedian, t]);

  const unit = formatPriceUnit(commodity);
  const decimals = commodity.priceDecimals;

  return (
    <TimeSeriesChart
      testID="fan-chart"
      lines={lines}
      bands={bands}
      unit={unit}
      decimals={decimals}
      height={isCompact ? COMPACT_HEIGHT : FULL_HEIGHT}
      defaultDate={defaultDate}
      dividerDate={forecast.lastPriceDate}
      referenceLine={
        budgetPrice
          ? { value: budgetPrice, label: t('series.budget') }
          : undefined
      }
      summary={t('fanSummary', {
        name: commodity.name,
        unit,
        date: formatDate(horizon.date, 'long'),
        lastPrice: formatPrice(forecast.lastPrice, decimals),
        median: formatPrice(horizon.p50, decimals),
        low: formatPrice(horizon.p10, decimals),
        high: formatPrice(horizon.p90, decimals),
      })}
    />
  );
};

export default memo(FanChart);
