import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import TimeSeriesChart from '../../../components/charts/TimeSeriesChart';
import { formatPriceUnit } from '../../../format';

/** Each past median and its P10–P90 range at its target date, with the actual price. */
const OutcomeChart = ({ commodity, horizon }) => {
  const { t } = useTranslation('forecasts');
  const { outcomes } = horizon;
  const horizonText = t('common:weeks', { count: horizon.horizonWeeks });

  const series = useMemo(() => {
    const toPoints = field =>
      outcomes.map(outcome => ({
        date: outcome.targetDate,
        value: outcome[field],
      }));
    return {
      lines: [
        {
          id: 'actuals',
          label: t('charts:series.actuals'),
          role: 'highlight',
          spansGaps: false,
          points: toPoints('actual'),
        },
        {
          id: 'median',
          label: t('trackRecord.pastMedian'),
          role: 'reference',
          color: 'primary',
          spansGaps: false,
          points: toPoints('p50'),
        },
      ],
      bands: [
        {
          id: 'outerBand',
          label: t('charts:series.outerBand'),
          spansGaps: false,
          points: outcomes.map(({ targetDate, p10, p90 }) => ({
            date: targetDate,
            low: p10,
            high: p90,
          })),
        },
      ],
    };
  }, [outcomes, t]);

  return (
    <TimeSeriesChart
      {...series}
      testID="outcome-chart"
      unit={formatPriceUnit(commodity)}
      decimals={commodity.priceDecimals}
      summary={t('trackRecord.chartSummary', {
        name: commodity.name,
        horizon: horizonText,
        insideCount: horizon.p10P90CoverageCount,
        outcomeCount: horizon.outcomeCount,
      })}
    />
  );
};

export default OutcomeChart;
