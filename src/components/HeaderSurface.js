import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../theme';
import HeaderGradient from './HeaderGradient';

/** The green area with rounded lower corners that extends under the status bar. */
const HeaderSurface = ({ style, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <HeaderGradient
      style={[styles.surface, { paddingTop: insets.top + spacing.sm }, style]}
    >
      {children}
    </HeaderGradient>
  );
};

export default HeaderSurface;

const styles = StyleSheet.create({
  surface: {
    paddingHorizontal: 20,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
});
