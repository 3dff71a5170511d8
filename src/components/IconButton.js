import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, useTheme } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  header: { foreground: 'onHeader', background: 'headerControl' },
  primary: {
    foreground: 'onPrimary',
    background: 'primary',
    borderRadius: radii.pill,
  },
  tint: { foreground: 'primary', background: 'tint' },
  plain: { foreground: 'textSecondary' },
};

/** `label` is the button's name for screen readers. */
const IconButton = ({
  icon,
  label,
  variant = 'header',
  color,
  isLoading = false,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const {
    foreground,
    background,
    borderRadius = radii.field,
  } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderRadius },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        <Icon name={icon} color={color ?? foreground} />
      )}
    </Touchable>
  );
};

export default IconButton;

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
