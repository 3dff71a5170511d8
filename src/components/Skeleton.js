import { View } from 'react-native';

import { radii, useTheme } from '../theme';

/** One placeholder block of a loading layout. */
const Skeleton = ({
  width = '100%',
  height = 12,
  radius = radii.field,
  style,
}) => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.tint },
        style,
      ]}
    />
  );
};

export default Skeleton;
