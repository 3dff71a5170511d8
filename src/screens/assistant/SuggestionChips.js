import { StyleSheet } from 'react-native';

import Chip from '../../components/Chip';
import { useAskQuestion } from './useAskQuestion';

const SuggestionChips = ({ questions }) => {
  const { askQuestion, canAsk } = useAskQuestion();
  return questions.map((question, index) => (
    <Chip
      key={index}
      testID="suggestion"
      label={question}
      disabled={!canAsk}
      onPress={() => askQuestion(question)}
      style={styles.chip}
    />
  ));
};

export default SuggestionChips;

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
