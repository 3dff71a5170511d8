import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import AppText from '../AppText';
import { BREAKPOINTS, useIsNarrowerThan } from '../../hooks/useIsNarrowerThan';
import SeriesSwatch from './SeriesSwatch';

const ChartLegend = ({ allSeries }) => {
  const isLargeText = useIsLargeText();
  // Smaller gaps keep a fan chart's four items on one line.
  const isCompact = useIsNarrowerThan(BREAKPOINTS.smallPhone) && !isLargeText;
  return (
    <View
      testID="chart-legend"
      style={[styles.legend, isCompact && styles.compactLegend]}
    >
      {allSeries.map(series => (
        <View
          key={series.id}
          style={[styles.item, isCompact && styles.compactItem]}
        >
          <SeriesSwatch series={series} />
          <AppText variant="axis" color="textSecondary" style={styles.label}>
            {series.label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default ChartLegend;

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
  },
  compactLegend: { columnGap: 7 },
  compactItem: { gap: 3 },
  label: { flexShrink: 1 },
});
