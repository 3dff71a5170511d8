import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { scaleLinear } from 'victory-vendor/d3-scale';
import { area, line } from 'victory-vendor/d3-shape';

import { getDirection } from '../../format';
import { getToneColors, useTheme } from '../../theme';
import { toEpochDay } from './model/epochDay';
import { selectFanPoints } from './model/fanSeries';
import { splitIntoSegments } from './model/segments';

const HORIZON_WEEKS = 4;
const INSET = 1.5;
/** The fan takes a fixed share of the width, so that rows line up. */
const HISTORY_WIDTH_RATIO = 0.66;

/** Recent prices and the 4-week fan, coloured by the direction of the change. */
const Sparkline = ({ forecast, width = 60, height = 32 }) => {
  const { colors } = useTheme();
  const { history, median, outerBand, horizon, startDate } = selectFanPoints(
    forecast,
    HORIZON_WEEKS,
  );
  const { foreground } = getToneColors(
    colors,
    getDirection(forecast.pathChangePct),
  );

  const values = [
    ...history.map(({ value }) => value),
    ...outerBand.flatMap(({ low, high }) => [low, high]),
  ];
  const getY = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [height - INSET, INSET],
  );
  const dayScale = scaleLinear(
    [startDate, forecast.lastPriceDate, horizon.date].map(toEpochDay),
    [INSET, width * HISTORY_WIDTH_RATIO, width - INSET],
  );
  const getX = ({ date }) => dayScale(toEpochDay(date));
  const createLinePath = line(getX, ({ value }) => getY(value));
  const createBandPath = area(
    getX,
    ({ low }) => getY(low),
    ({ high }) => getY(high),
  );

  return (
    <Svg
      width={width}
      height={height}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d={createBandPath(outerBand)}
        fill={foreground}
        fillOpacity={0.18}
      />
      <Path
        d={splitIntoSegments(history).map(createLinePath).join('')}
        stroke={colors.textSecondary}
        strokeWidth={1.4}
      />
      <Path d={createLinePath(median)} stroke={foreground} strokeWidth={1.8} />
    </Svg>
  );
};

export default memo(Sparkline);
