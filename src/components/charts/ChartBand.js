import { useId } from 'react';
import { Defs, G, Line, LinearGradient, Stop } from 'react-native-svg';
import { Area } from 'victory-native';

import { splitIntoSegments } from './model/segments';

const FADE_RATIO = 0.15;
const SINGLE_POINT_WIDTH = 6;

/** A range between two bounds that fades slightly from left to right. */
const ChartBand = ({ band, layout: { getX, getY } }) => {
  const gradientId = useId();
  const areaStyle = { fill: `url(#${gradientId})`, stroke: 'none' };

  const renderSegment = segment => {
    const [first] = segment;
    return segment.length > 1 ? (
      <Area
        key={first.date}
        data={segment.map(({ date, low, high }) => ({
          _x: date,
          _y0: low,
          _y: high,
        }))}
        scale={{ x: getX, y: getY }}
        style={areaStyle}
      />
    ) : (
      <Line
        key={first.date}
        x1={getX(first.date)}
        x2={getX(first.date)}
        y1={getY(first.low)}
        y2={getY(first.high)}
        stroke={band.color}
        strokeOpacity={band.opacity}
        strokeWidth={SINGLE_POINT_WIDTH}
      />
    );
  };

  return (
    <G testID={`chart-band-${band.id}`}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop
            offset="0"
            stopColor={band.color}
            stopOpacity={band.opacity * (1 + FADE_RATIO)}
          />
          <Stop
            offset="1"
            stopColor={band.color}
            stopOpacity={band.opacity * (1 - FADE_RATIO)}
          />
        </LinearGradient>
      </Defs>
      {splitIntoSegments(band.points, band).map(renderSegment)}
    </G>
  );
};

export default ChartBand;
