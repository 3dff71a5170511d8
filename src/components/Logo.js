import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme';

const STALK_PATH =
  'M48 4C54.5 14 56 24 49.8 32V87.2a1.8 1.8 0 0 1-3.6 0V32C40 24 41.5 14 48 4Z';

/** Opacity falls away from the centre, like the bands of a fan chart. */
const STALKS = [
  { angle: -44, opacity: 0.6 },
  { angle: 44, opacity: 0.6 },
  { angle: -22, opacity: 0.8 },
  { angle: 22, opacity: 0.8 },
  { angle: 0, opacity: 1 },
];

const Logo = ({ size = 96 }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        {STALKS.map(({ angle, opacity }) => (
          <Path
            key={angle}
            d={STALK_PATH}
            fill={colors.logo}
            opacity={opacity}
            transform={`rotate(${angle} 48 69)`}
          />
        ))}
      </Svg>
    </View>
  );
};

export default Logo;
