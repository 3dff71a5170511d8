import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import {
  toBandPoints,
  toMedianPoints,
} from '../../components/charts/model/fanSeries';
import TimeSeriesChart from '../../components/charts/TimeSeriesChart';
import { formatDate, formatPrice, formatPriceUnit } from '../../format';
import HorizonTable from './HorizonTable';
import PathReadout from './PathReadout';
import { formatShockPercent } from './shock';

const CHART_HEIGHT = 164;

/** All series start at the last price, on the date of the shock. */
const createSeries = ({ asOfDate, lastPrice, shifted, baseline, bands }, t) => {
  const anchor = { date: asOfDate, isAnchor: true };
  const createLine = (id, path, style) => ({
    id,
    label: t(`chart.${id}`),
    points: [{ ...anchor, value: lastPrice }, ...toMedianPoints(path)],
    ...style,
  });
  return {
    lines: [
      createLine('shifted', shifted, { role: 'highlight' }),
      createLine('baseline', baseline, { role: 'reference', color: 'primary' }),
    ],
    bands: [
      {
        id: 'band',
        label: t('chart.band'),
        points: [
          { ...anchor, low: lastPrice, high: lastPrice },
          ...toBandPoints(bands, 'p25', 'p75'),
        ],
      },
    ],
  };
};

const PathCard = ({ result, commodity }) => {
  const { t } = useTranslation('reaction');
  const { lines, bands } = useMemo(() => createSeries(result, t), [result, t]);
  const decimals = commodity.priceDecimals;
  const lastHorizon = result.horizons.at(-1);

  return (
    <Card>
      <TimeSeriesChart
        testID="reaction-chart"
        lines={lines}
        bands={bands}
        decimals={decimals}
        height={CHART_HEIGHT}
        renderReadout={snapPoint => (
          <PathReadout
            snapPoint={snapPoint}
            pathEffects={result.pathEffects}
            commodity={commodity}
          />
        )}
        summary={t('chart.summary', {
          driver: result.driver,
          shock: formatShockPercent(result.shockPct),
          name: commodity.name,
          unit: formatPriceUnit(commodity),
          date: formatDate(lastHorizon.date, 'long'),
          shifted: formatPrice(lastHorizon.shifted, decimals),
          baseline: formatPrice(lastHorizon.baseline, decimals),
        })}
      />
      <HorizonTable horizons={result.horizons} decimals={decimals} />
    </Card>
  );
};

export default memo(PathCard);
