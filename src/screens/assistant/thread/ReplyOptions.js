import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import SuggestionChips from '../SuggestionChips';
import { classifySuggestions } from '../suggestions';

/** The options of a clarifying question. They wrap, so that all are visible. */
const ReplyOptions = ({ answer }) => {
  const { options } = classifySuggestions(answer);
  return options.length > 0 ? (
    <View style={styles.options}>
      <SuggestionChips questions={options} />
    </View>
  ) : null;
};

export default ReplyOptions;

const styles = StyleSheet.create({
  options: {
    paddingTop: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
});
