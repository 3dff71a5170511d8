import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';

/** One entry of an explanatory sheet. `children` is its illustration. */
const TopicRow = ({ title, text, children }) => (
  <View accessible style={styles.row}>
    {children}
    <View style={styles.texts}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {text}
      </AppText>
    </View>
  </View>
);

export default TopicRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs },
  texts: { flex: 1, gap: 2 },
});
