import { Pressable, StyleSheet } from 'react-native';

/** A `Pressable` with the button role and the app's pressed and disabled styles. */
const Touchable = ({ style, disabled = false, ...pressableProps }) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [
      disabled && styles.disabled,
      style,
      pressed && styles.pressed,
    ]}
    {...pressableProps}
  />
);

export default Touchable;

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
