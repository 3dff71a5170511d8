import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useThemedStyles } from '../theme';

/**
 * The root view of every screen. It shrinks by the part that the keyboard
 * covers. Padding applies on Android too, where an edge-to-edge window is not
 * resized. The overlap is only correct for a view at the top of the window.
 */
const Screen = ({ style, ...viewProps }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, style]}
      {...viewProps}
    />
  );
};

export default Screen;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  });
