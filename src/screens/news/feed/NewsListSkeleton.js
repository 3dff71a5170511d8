import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Skeleton from '../../../components/Skeleton';
import { radii } from '../../../theme';

const CARD_COUNT = 4;

const NewsListSkeleton = () =>
  Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} style={styles.card}>
      <View style={styles.heading}>
        <Skeleton width="40%" height={10} />
        <Skeleton width={72} height={22} radius={radii.tag} />
      </View>
      <Skeleton height={16} />
      <Skeleton width="55%" height={16} />
      <Skeleton width="80%" height={10} />
    </Card>
  ));

export default NewsListSkeleton;

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
