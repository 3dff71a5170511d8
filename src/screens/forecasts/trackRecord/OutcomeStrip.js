import { StyleSheet, View } from 'react-native';

import { radii, useThemedStyles } from '../../../theme';
import { MIN_OUTCOME_COUNT } from './horizonAccuracy';

const DENSE_OUTCOME_COUNT = 52;

/**
 * One mark per outcome, oldest first: tall inside P10–P90, short outside. Blank
 * marks stand for the outcomes that are missing to `MIN_OUTCOME_COUNT`.
 */
const OutcomeStrip = ({ outcomes }) => {
  const styles = useThemedStyles(createStyles);
  const markCount = Math.max(outcomes.length, MIN_OUTCOME_COUNT);
  return (
    <View
      aria-hidden
      style={[
        styles.strip,
        markCount > DENSE_OUTCOME_COUNT && styles.denseStrip,
      ]}
    >
      {Array.from({ length: markCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            outcomes[index] &&
              (outcomes[index].isInsideP10P90 ? styles.inside : styles.outside),
          ]}
        />
      ))}
    </View>
  );
};

export default OutcomeStrip;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    strip: { height: 22, flexDirection: 'row', alignItems: 'center', gap: 2 },
    denseStrip: { gap: 1 },
    mark: {
      flex: 1,
      maxWidth: 14,
      height: '100%',
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    inside: { backgroundColor: colors.primary },
    outside: { height: 10, backgroundColor: colors.accent },
  });
