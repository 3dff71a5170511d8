import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { max } from 'victory-vendor/d3-array';

import AppText from '../../../components/AppText';
import DivergingBars from '../../../components/charts/DivergingBars';
import { formatNumber, formatPercent } from '../../../format';

/** One group of bars per series, on a common scale. Bars diverge if a value is negative. */
const AnswerBarChart = ({ chart: { title, series, unit }, decimals }) => {
  const { t } = useTranslation('assistant');
  const values = series.flatMap(({ points }) => points.map(({ y }) => y));
  const isSigned = values.some(value => value < 0);
  const isPercent = unit === '%';
  const formatValue = isPercent ? formatPercent : formatNumber;

  return (
    <>
      <AppText variant="label" color="textSecondary">
        {unit && !isPercent ? t('chart.titleWithUnit', { title, unit }) : title}
      </AppText>
      {series.map(({ name, points }, index) => (
        <Fragment key={index}>
          {series.length > 1 && <AppText variant="label">{name}</AppText>}
          <DivergingBars
            items={points.map(({ x, y }) => ({ label: x, value: y }))}
            formatValue={value =>
              formatValue(value, { decimals, signed: isSigned })
            }
            maxMagnitude={max(values, Math.abs)}
            isSigned={isSigned}
          />
        </Fragment>
      ))}
    </>
  );
};

export default AnswerBarChart;
