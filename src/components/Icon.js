import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { useTheme } from '../theme';

/** A decorative icon. `color` is a key or a value of the theme's colours. */
const Icon = ({ name, size = 22, color = 'textSecondary', style }) => {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
};

export default Icon;
