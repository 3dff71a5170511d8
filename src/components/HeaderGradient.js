import { useServices } from '../services/ServicesContext';
import { useTheme } from '../theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A view filled with the brand's deep green gradient. */
const HeaderGradient = viewProps => {
  const { LinearGradient } = useServices().components;
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      {...viewProps}
    />
  );
};

export default HeaderGradient;
