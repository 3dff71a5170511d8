import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import { spacing } from '../../../theme';
import { useAskQuestion } from '../useAskQuestion';

/**
 * Follow-up questions scroll in one row. An answer without sources is a
 * clarifying question or help, whose options wrap so that all are visible.
 */
const Suggestions = ({ answer: { suggestions, sources } }) => {
  const { askQuestion, canAsk } = useAskQuestion();
  const chips = suggestions.map((suggestion, index) => (
    <Chip
      key={index}
      testID="suggestion"
      label={suggestion}
      disabled={!canAsk}
      onPress={() => askQuestion(suggestion)}
      style={styles.chip}
    />
  ));
  return sources.length > 0 ? (
    <ChipRow>{chips}</ChipRow>
  ) : (
    <View style={styles.options}>{chips}</View>
  );
};

export default Suggestions;

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  chip: { flexShrink: 1 },
});
