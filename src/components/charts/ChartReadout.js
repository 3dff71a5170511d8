import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../format';
import { spacing } from '../../theme';
import AppText from '../AppText';
import CrosshairSubscriber from './CrosshairSubscriber';
import { formatEntryValue } from './model/snapPoints';

const MAX_COLUMN_COUNT = 3;
/** Keeps the height of an unused cell. */
const BLANK = '\u00A0';

/** Keeps the bands in the wide columns of the first row when further lines appear. */
const moveBandsForward = ([first, ...others]) => [
  first,
  ...others.filter(({ series }) => series.isBand),
  ...others.filter(({ series }) => !series.isBand),
];

/**
 * The date and values of the readout point, in the grid from
 * `computeReadoutLayout`. A drag replaces only the strings in it.
 */
const ChartReadout = ({
  store,
  title,
  layout: { variant, cellWidths, dateWidth, isDateInline },
  decimals,
}) => {
  const getEntry = ({ entries }, index) =>
    (cellWidths.length > MAX_COLUMN_COUNT
      ? moveBandsForward(entries)
      : entries)[index];

  return (
    <View testID="chart-readout" style={styles.readout}>
      <View
        style={[
          styles.heading,
          isDateInline && !title && { width: cellWidths[0] },
        ]}
      >
        {title ? (
          <AppText variant="label" color="textSecondary" style={styles.title}>
            {title}
          </AppText>
        ) : null}
        <AppText
          variant="label"
          numberOfLines={1}
          align={title ? 'right' : 'left'}
          style={{ minWidth: dateWidth }}
        >
          <CrosshairSubscriber
            store={store}
            render={({ date }) => formatDate(date, 'medium')}
          />
        </AppText>
      </View>
      {cellWidths.map((width, index) => (
        <View
          key={index}
          style={[
            { width },
            index === cellWidths.length - 1 && styles.lastCell,
          ]}
        >
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            <CrosshairSubscriber
              store={store}
              select={snapPoint =>
                getEntry(snapPoint, index)?.series.label ?? BLANK
              }
            />
          </AppText>
          <AppText
            variant={variant}
            tabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            <CrosshairSubscriber
              store={store}
              select={snapPoint => getEntry(snapPoint, index)}
              render={entry =>
                entry ? formatEntryValue(entry, decimals) : BLANK
              }
            />
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default ChartReadout;

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  heading: { width: '100%', flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  lastCell: { flexGrow: 1 },
});
