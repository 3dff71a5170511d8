import { Circle, G } from 'react-native-svg';
import { Curve } from 'victory-native';

import { useTheme } from '../../theme';
import { splitIntoSegments } from './model/segments';

const DOT_RADIUS = 2.75;
const END_DOT_RADIUS = 4.5;

/** A line with its gaps. A point without a connected neighbour is a dot. */
const ChartLine = ({ line, layout: { getX, getY } }) => {
  const { colors } = useTheme();
  const segments = splitIntoSegments(line.points, line);
  const curves = line.isScatter
    ? []
    : segments.filter(segment => segment.length > 1);
  const dots = segments
    .filter(segment => line.hasDots || !curves.includes(segment))
    .flat();
  const endPoint = line.hasEndDot && segments.at(-1).at(-1);

  return (
    <G testID={`chart-line-${line.id}`}>
      {curves.map(segment => (
        <Curve
          key={segment[0].date}
          data={segment.map(({ date, value }) => ({ _x: date, _y: value }))}
          scale={{ x: getX, y: getY }}
          style={createStroke(line)}
        />
      ))}
      {dots.map(({ date, value }, index) => (
        <Circle
          key={index}
          cx={getX(date)}
          cy={getY(value)}
          r={DOT_RADIUS}
          fill={line.color}
        />
      ))}
      {endPoint && (
        <Circle
          cx={getX(endPoint.date)}
          cy={getY(endPoint.value)}
          r={END_DOT_RADIUS}
          fill={line.color}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      )}
    </G>
  );
};

export default ChartLine;

const createStroke = ({ color, strokeWidth, dashPattern }) => ({
  stroke: color,
  strokeWidth,
  strokeDasharray: dashPattern,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
});
