import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';

/** Lays `children` out in equal columns, or stacked at a large text size. */
const Columns = ({ gap = spacing.md, children }) => {
  const isRow = !useIsLargeText();
  return (
    <View style={[{ gap }, isRow && styles.row]}>
      {Children.map(children, child => (
        <View style={isRow && styles.column}>{child}</View>
      ))}
    </View>
  );
};

export default Columns;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
