/** Up to this week, the current year has too few points to read as a line. */
const LAST_EARLY_WEEK = 8;

const isEarlyInYear = ({ currentWeek }) => currentWeek <= LAST_EARLY_WEEK;

/**
 * Returns the past year to draw, or null. A `selectedYear` of null means none.
 * If it is undefined or not in `result`, the default applies: last year, early
 * in the year.
 */
export const resolvePastYear = (result, selectedYear) => {
  const { includedYears, currentYear } = result;
  if (selectedYear === null || includedYears.includes(selectedYear)) {
    return selectedYear;
  }
  const lastYear = currentYear - 1;
  return isEarlyInYear(result) && includedYears.includes(lastYear)
    ? lastYear
    : null;
};

/**
 * Converts `result` to the lines and bands of a chart, on the current year's
 * dates. The lines with a `readoutLabel` appear in the readout.
 *
 * @param {import('../../api/generated/types').SeasonalResult} result
 */
export const createSeasonalSeries = (
  result,
  { showsPrices, showsTrend, pastYear, pastYearColor, t },
) => {
  const { weekStartDates, currentYear, includedYears, pattern } = result;
  const curves = showsPrices ? result.prices : result;
  const extremeWeeks = [result.detrendedMinWeek, result.detrendedMaxWeek];

  const convertWeekPoints = weekPoints =>
    weekPoints.map(({ week, value }) => ({
      date: weekStartDates[week - 1],
      value,
    }));
  const convertValues = values =>
    values.map((value, index) => ({ date: weekStartDates[index], value }));

  const lines = [
    curves.current.length > 0 && {
      id: 'current',
      label: String(currentYear),
      readoutLabel: String(currentYear),
      points: convertWeekPoints(curves.current),
      role: 'highlight',
      hasDots: isEarlyInYear(result),
    },
    pattern.isClear && {
      id: 'extremes',
      label: t('chart.extremes'),
      points: convertWeekPoints(
        curves.avg.filter(({ week }) => extremeWeeks.includes(week)),
      ),
      color: 'text',
      isScatter: true,
    },
    {
      id: 'average',
      label: t('chart.average', { count: includedYears.length }),
      readoutLabel: t('chart.averageShort'),
      points: convertWeekPoints(curves.avg),
      role: 'median',
    },
    pastYear && {
      id: 'pastYear',
      label: showsPrices
        ? t('chart.rebasedYear', { year: pastYear })
        : String(pastYear),
      readoutLabel: String(pastYear),
      points: convertValues(
        curves.pastYears.find(({ year }) => year === pastYear).values,
      ),
      color: pastYearColor,
      strokeWidth: 1.5,
    },
    showsTrend && {
      id: 'trend',
      label: t('chart.trend'),
      readoutLabel: t('chart.trend'),
      points: convertValues(curves.trend),
      role: 'reference',
    },
  ].filter(Boolean);

  const range = {
    id: 'range',
    label: t('chart.range'),
    points: weekStartDates.map((date, index) => ({
      date,
      low: curves.min[index],
      high: curves.max[index],
    })),
  };

  return { lines, bands: [range] };
};
