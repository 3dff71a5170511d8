import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';

/** A row of chips that scrolls to the edges of a parent with 16 points of padding. */
const ChipRow = ({ style, ...scrollViewProps }) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={[styles.row, style]}
    contentContainerStyle={styles.content}
    {...scrollViewProps}
  />
);

export default ChipRow;

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: 6, paddingHorizontal: spacing.lg },
});
