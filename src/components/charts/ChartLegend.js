import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../AppText';
import SeriesSwatch from './SeriesSwatch';

const ChartLegend = ({ allSeries }) => (
  <View testID="chart-legend" style={styles.legend}>
    {allSeries.map(series => (
      <View key={series.id} style={styles.item}>
        <SeriesSwatch series={series} />
        <AppText variant="axis" color="textSecondary" style={styles.label}>
          {series.label}
        </AppText>
      </View>
    ))}
  </View>
);

export default ChartLegend;

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
