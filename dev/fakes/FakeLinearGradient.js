import { View } from 'react-native';

const TOP = { x: 0.5, y: 0 };
const BOTTOM = { x: 0.5, y: 1 };

/** Draws the props of react-native-linear-gradient as a CSS gradient. */
const FakeLinearGradient = ({
  colors,
  locations,
  start = TOP,
  end = BOTTOM,
  style,
  ...viewProps
}) => {
  const angleRadians = Math.atan2(end.x - start.x, start.y - end.y);
  const colorStops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const backgroundImage = `linear-gradient(${angleRadians}rad, ${colorStops.join(', ')})`;
  return <View {...viewProps} style={[{ backgroundImage }, style]} />;
};

export default FakeLinearGradient;
