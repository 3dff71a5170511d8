import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';

/** The scrolling body of a screen, with the gutter and the gap between cards. */
const ScreenScrollView = ({ contentContainerStyle, ...scrollViewProps }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, contentContainerStyle]}
    {...scrollViewProps}
  />
);

export default ScreenScrollView;

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
