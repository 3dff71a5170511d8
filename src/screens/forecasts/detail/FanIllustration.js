import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../theme';

const DIMMED_OPACITY = 0.14;

const createParts = ({ primary, text }) => ({
  outerBand: {
    d: 'M15 19Q22 5 39 2V34Q22 31 15 19Z',
    fill: primary,
    opacity: 0.4,
  },
  innerBand: {
    d: 'M15 19Q24 11 39 10V25Q24 25 15 19Z',
    fill: primary,
    opacity: 0.7,
  },
  median: { d: 'M15 19L38 17', stroke: primary },
  history: { d: 'M1 22L5 14L10 24L15 19', stroke: text },
});

/** A miniature fan chart in which one part stands out. */
const FanIllustration = ({ emphasizedPart }) => {
  const { colors } = useTheme();
  return (
    <Svg
      width={40}
      height={36}
      fill="none"
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {Object.entries(createParts(colors)).map(
        ([name, { opacity = 1, ...pathProps }]) => (
          <Path
            key={name}
            opacity={name === emphasizedPart ? opacity : DIMMED_OPACITY}
            {...pathProps}
          />
        ),
      )}
    </Svg>
  );
};

export default FanIllustration;
