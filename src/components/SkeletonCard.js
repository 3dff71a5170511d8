import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import Card from './Card';
import Skeleton from './Skeleton';

/** The loading layout of a card: a title, an optional chart and lines of text. */
const SkeletonCard = ({ chartHeight = 0, lineCount = 3 }) => (
  <Card style={styles.card}>
    <Skeleton width="40%" height={16} />
    {chartHeight > 0 && <Skeleton height={chartHeight} />}
    {Array.from({ length: lineCount }, (_, index) => (
      <Skeleton key={index} width={index === lineCount - 1 ? '65%' : '100%'} />
    ))}
  </Card>
);

export default SkeletonCard;

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
