import { StyleSheet, View } from 'react-native';

import { getToneColors, sizes, useTheme } from '../theme';
import Icon from './Icon';

const ICON_TO_TILE_RATIO = 0.52;

/** A tinted tile that holds `icon` or, without one, `children`. */
const IconTile = ({
  icon,
  tone = 'primary',
  size = sizes.tile,
  style,
  children,
}) => {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 3,
          backgroundColor: background,
        },
        style,
      ]}
    >
      {icon ? (
        <Icon
          name={icon}
          size={Math.round(size * ICON_TO_TILE_RATIO)}
          color={foreground}
        />
      ) : (
        children
      )}
    </View>
  );
};

export default IconTile;

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
