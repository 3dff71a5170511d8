import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';

/** The first of `cells` as a heading, then one line for each further column. */
const StackedTableRow = ({ columns, cells: [heading, ...cells] }) => (
  <View style={styles.row}>
    <AppText variant="label">
      {`${columns[0].title} ${heading.text}`.trim()}
    </AppText>
    {cells.map(({ text, color, isStrong }, index) => (
      <View key={index} style={styles.line}>
        <AppText variant="caption" color="textSecondary">
          {columns[index + 1].title}
        </AppText>
        <AppText
          tabular
          variant={isStrong ? 'label' : 'bodySmall'}
          color={color}
        >
          {text}
        </AppText>
      </View>
    ))}
  </View>
);

export default StackedTableRow;

const styles = StyleSheet.create({
  row: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
