import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import TimeSeriesChart from '../../components/charts/TimeSeriesChart';
import { formatPriceUnit } from '../../format';
import { useTheme } from '../../theme';
import { createSeasonalSeries } from './seasonalSeries';
import WeekReadout from './WeekReadout';

const INDEX_DECIMALS = 1;
/** The first series colour that differs from those of the average and the current year. */
const PAST_YEAR_COLOR_INDEX = 2;

const SeasonalChart = ({
  result,
  commodity,
  showsPrices,
  showsTrend,
  pastYear,
}) => {
  const { t } = useTranslation('seasonal');
  const pastYearColor = useTheme().colors.series[PAST_YEAR_COLOR_INDEX];
  const { lines, bands } = useMemo(
    () =>
      createSeasonalSeries(result, {
        showsPrices,
        showsTrend,
        pastYear,
        pastYearColor,
        t,
      }),
    [result, showsPrices, showsTrend, pastYear, pastYearColor, t],
  );
  const { weekStartDates, current, currentWeek, currentYear } = result;
  const defaultWeek = current.at(-1)?.week ?? currentWeek;
  const decimals = showsPrices ? commodity.priceDecimals : INDEX_DECIMALS;

  return (
    <TimeSeriesChart
      testID="seasonal-chart"
      lines={lines}
      bands={bands}
      unit={showsPrices ? formatPriceUnit(commodity) : t('scale.index')}
      decimals={decimals}
      height={200}
      startDate={`${currentYear}-01-01`}
      defaultDate={weekStartDates[defaultWeek - 1]}
      showsYear={false}
      renderReadout={snapPoint => (
        <WeekReadout
          snapPoint={snapPoint}
          week={weekStartDates.indexOf(snapPoint.date) + 1}
          lines={lines}
          decimals={decimals}
        />
      )}
      summary={t('chart.summary', {
        name: commodity.name,
        count: result.includedYears.length,
      })}
    />
  );
};

export default SeasonalChart;
