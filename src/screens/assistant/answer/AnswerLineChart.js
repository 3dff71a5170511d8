import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import TimeSeriesChart from '../../../components/charts/TimeSeriesChart';
import { formatDate } from '../../../format';
import { findLastCommonDate, toTimeSeries } from './chartSeries';

const PLOT_HEIGHT = 170;

const AnswerLineChart = ({ chart, decimals }) => {
  const { t } = useTranslation('assistant');
  const { lines, bands, referenceValue, startDate, endDate } = useMemo(
    () => toTimeSeries(chart),
    [chart],
  );
  return (
    <TimeSeriesChart
      testID="answer-line-chart"
      title={chart.title}
      lines={lines}
      bands={bands}
      unit={chart.unit}
      decimals={decimals}
      dividerDate={chart.dividerDate}
      defaultDate={chart.dividerDate ? undefined : findLastCommonDate(lines)}
      referenceLine={
        referenceValue === undefined
          ? undefined
          : { value: referenceValue, label: t('chart.level') }
      }
      height={PLOT_HEIGHT}
      summary={t('chart.summary', {
        title: chart.title,
        names: lines.map(({ label }) => label).join(', '),
        startDate: formatDate(startDate, 'long'),
        endDate: formatDate(endDate, 'long'),
      })}
    />
  );
};

export default AnswerLineChart;
