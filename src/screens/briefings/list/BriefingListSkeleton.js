import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Skeleton from '../../../components/Skeleton';
import { radii, sizes, spacing } from '../../../theme';

const CARD_COUNT = 4;

const BriefingListSkeleton = () =>
  Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} style={styles.card}>
      <View style={styles.heading}>
        <Skeleton width={sizes.tile} height={sizes.tile} />
        <Skeleton width="35%" height={16} />
      </View>
      <Skeleton />
      <Skeleton width="70%" />
      <Skeleton width="50%" height={22} radius={radii.tag} />
    </Card>
  ));

export default BriefingListSkeleton;

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
