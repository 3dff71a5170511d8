import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../format';
import { spacing } from '../../theme';
import AppText from '../AppText';
import { formatEntryValue } from './model/snapPoints';

/** Two price ranges and a price need this width at a `fontScale` of 1. */
const THREE_COLUMN_WIDTH = 290;
const TWO_COLUMN_WIDTH = 200;
/** Keeps the height of an unused cell. */
const BLANK = '\u00A0';

const getColumnWidths = (textWidth, hasBands) => {
  if (textWidth >= THREE_COLUMN_WIDTH) {
    return hasBands ? ['27%', '38%', '35%'] : ['33%', '33%', '33%'];
  }
  return textWidth >= TWO_COLUMN_WIDTH ? ['50%', '50%'] : ['100%'];
};

/**
 * The date and values of `snapPoint`. It always has `cellCount` cells, so that
 * the chart below does not move while the crosshair does.
 */
const ChartReadout = ({
  snapPoint,
  cellCount,
  textWidth,
  hasBands,
  decimals,
}) => {
  const columnWidths = getColumnWidths(textWidth, hasBands);
  return (
    <View testID="chart-readout" style={styles.readout}>
      <AppText variant="label" color="textSecondary" style={styles.date}>
        {formatDate(snapPoint.date, 'medium')}
      </AppText>
      {Array.from({ length: cellCount }, (_, index) => {
        const entry = snapPoint.entries[index];
        return (
          <View
            key={index}
            style={{ width: columnWidths[index % columnWidths.length] }}
          >
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {entry?.series.label ?? BLANK}
            </AppText>
            <AppText
              variant="label"
              tabular
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {entry ? formatEntryValue(entry, decimals) : BLANK}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

export default ChartReadout;

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  date: { width: '100%' },
});
