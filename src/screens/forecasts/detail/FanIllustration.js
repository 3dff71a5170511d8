import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../theme';

/** A miniature fan chart in which one part stands out. */
const FanIllustration = ({ emphasizedPart }) => {
  const { colors } = useTheme();
  const getOpacity = (part, emphasizedOpacity, dimmedOpacity) =>
    part === emphasizedPart ? emphasizedOpacity : dimmedOpacity;

  return (
    <Svg
      width={40}
      height={36}
      fill="none"
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d="M15 19Q22 5 39 2V34Q22 31 15 19Z"
        fill={colors.primary}
        opacity={getOpacity('outerBand', 0.35, 0.1)}
      />
      <Path
        d="M15 19Q24 11 39 10V25Q24 25 15 19Z"
        fill={colors.primary}
        opacity={getOpacity('innerBand', 0.7, 0.1)}
      />
      <Path
        d="M15 19L38 17"
        stroke={colors.primary}
        opacity={getOpacity('median', 1, 0.2)}
      />
      <Path
        d="M1 22L5 14L10 24L15 19"
        stroke={colors.text}
        opacity={getOpacity('history', 1, 0.2)}
      />
    </Svg>
  );
};

export default FanIllustration;
