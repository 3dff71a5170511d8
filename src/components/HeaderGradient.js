import { StyleSheet, View } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { useTheme } from '../theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/**
 * A view filled with the brand's deep green gradient. The native gradient gets
 * no padding and no children: on iOS, React Native's interop layer insets it by
 * its padding, and then offsets its children by that padding again.
 */
const HeaderGradient = ({ style, children, ...viewProps }) => {
  const { LinearGradient } = useServices().components;
  const { colors } = useTheme();
  return (
    <View
      style={[{ backgroundColor: colors.headerStart }, style]}
      {...viewProps}
    >
      <LinearGradient
        colors={[colors.headerStart, colors.headerEnd]}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
};

export default HeaderGradient;
