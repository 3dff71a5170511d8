import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ScreenScrollView from '../../components/ScreenScrollView';
import { spacing } from '../../theme';

/** The body of a form on a screen that has no tab bar to clear the home bar. */
const AuthScrollView = ({ children }) => {
  const insets = useSafeAreaInsets();
  return (
    <ScreenScrollView
      contentContainerStyle={[
        styles.content,
        { paddingBottom: Math.max(insets.bottom, spacing.lg) },
      ]}
    >
      {children}
    </ScreenScrollView>
  );
};

export default AuthScrollView;

const styles = StyleSheet.create({
  content: { padding: spacing.xl },
});
