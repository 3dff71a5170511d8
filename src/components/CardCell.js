import { StyleSheet, View } from 'react-native';

import Divider from './Divider';
import { radii, useThemedStyles } from '../theme';

/** The cell at `index` of a virtualized list whose `count` cells together look like one card. */
const CardCell = ({ index, count, children }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.first,
        index === count - 1 && styles.last,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
};

export default CardCell;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    cell: {
      paddingHorizontal: 14,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  });
