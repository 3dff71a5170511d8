import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';

/** The heading above a card. `trailing` is a caption at its right. */
const SectionLabel = ({ trailing, style, children }) => (
  <View style={[styles.row, style]}>
    <AppText role="heading" variant="label" color="textSecondary">
      {children}
    </AppText>
    {trailing ? (
      <AppText variant="caption" color="textSecondary" style={styles.trailing}>
        {trailing}
      </AppText>
    ) : null}
  </View>
);

export default SectionLabel;

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  trailing: { flexShrink: 1 },
});
