import { Fragment } from 'react';
import { max } from 'victory-vendor/d3-array';

import AppText from '../../../components/AppText';
import DivergingBars from '../../../components/charts/DivergingBars';
import { formatNumber, formatPercent } from '../../../format';

export const PERCENT_UNIT = '%';

/** One group of bars per series, on a common scale. Bars diverge if a value is negative. */
const AnswerBarChart = ({ chart: { series, unit }, decimals }) => {
  const values = series.flatMap(({ points }) => points.map(({ y }) => y));
  const isSigned = values.some(value => value < 0);
  const formatValue = unit === PERCENT_UNIT ? formatPercent : formatNumber;

  return series.map(({ name, points }, index) => (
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
  ));
};

export default AnswerBarChart;
