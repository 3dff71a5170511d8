import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../theme';
import ListCard from './ListCard';
import Skeleton from './Skeleton';

/** The loading layout of a card of rows. */
const SkeletonRows = ({ rowCount = 6 }) => (
  <ListCard>
    {Array.from({ length: rowCount }, (_, index) => (
      <View key={index} style={styles.row}>
        <Skeleton width={sizes.tile} height={sizes.tile} />
        <View style={styles.lines}>
          <Skeleton width="50%" height={14} />
          <Skeleton width="70%" height={10} />
        </View>
        <Skeleton width={64} height={24} radius={radii.tag} />
      </View>
    ))}
  </ListCard>
);

export default SkeletonRows;

const styles = StyleSheet.create({
  row: {
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
