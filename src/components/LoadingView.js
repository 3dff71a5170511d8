import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Lays out skeletons as a screen's body, as one element for screen readers. */
const LoadingView = ({ style, children }) => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, style]}
    >
      {children}
    </View>
  );
};

export default LoadingView;

const styles = StyleSheet.create({
  container: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
  },
});
