import { Animated, StyleSheet } from 'react-native';

import { useTimingValue } from '../../hooks/useTimingValue';
import { spacing } from '../../theme';

const STALE_OPACITY = 0.35;

/** Dims its children while `isStale`, that is, while they show other inputs' result. */
const ResultSection = ({ isStale, testID = 'tool-result', ...viewProps }) => {
  const opacity = useTimingValue(isStale ? STALE_OPACITY : 1);
  return (
    <Animated.View
      aria-busy={isStale}
      testID={testID}
      style={[styles.section, { opacity }]}
      {...viewProps}
    />
  );
};

export default ResultSection;

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
