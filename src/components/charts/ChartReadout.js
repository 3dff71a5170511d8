import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../format';
import { spacing } from '../../theme';
import AppText from '../AppText';
import CrosshairSubscriber from './CrosshairSubscriber';
import ReadoutCell from './ReadoutCell';

const MAX_COLUMN_COUNT = 3;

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
  layout: { variant, cellWidths, columnCount, dateWidth, isDateInline, isList },
  decimals,
}) => {
  const getCellProps = index => ({
    store,
    decimals,
    selectEntry: ({ entries }) =>
      (cellWidths.length > MAX_COLUMN_COUNT
        ? moveBandsForward(entries)
        : entries)[index],
  });
  // A cell that would be alone in a second row goes beside the date.
  const hasHeadingCell =
    !title &&
    columnCount === MAX_COLUMN_COUNT &&
    cellWidths.length === MAX_COLUMN_COUNT + 1;
  const gridWidths = hasHeadingCell ? cellWidths.slice(0, -1) : cellWidths;

  return (
    <View testID="chart-readout" style={styles.readout}>
      <View
        style={[
          styles.heading,
          !isList && styles.row,
          isDateInline && !title && { width: cellWidths[0] },
        ]}
      >
        {title ? (
          <AppText
            variant="label"
            color="textSecondary"
            style={!isList && styles.title}
          >
            {title}
          </AppText>
        ) : null}
        <AppText
          variant="label"
          numberOfLines={1}
          align={title && !isList ? 'right' : 'left'}
          style={{ minWidth: dateWidth }}
        >
          <CrosshairSubscriber
            store={store}
            render={({ date }) => formatDate(date, 'medium')}
          />
        </AppText>
        {hasHeadingCell && (
          <ReadoutCell
            isInline
            variant="label"
            style={styles.headingCell}
            {...getCellProps(MAX_COLUMN_COUNT)}
          />
        )}
      </View>
      {gridWidths.map((width, index) => (
        <ReadoutCell
          key={index}
          isInline={isList}
          variant={variant}
          style={[
            { width },
            index === gridWidths.length - 1 && styles.lastCell,
          ]}
          {...getCellProps(index)}
        />
      ))}
    </View>
  );
};

export default ChartReadout;

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  heading: { width: '100%' },
  row: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  headingCell: { flex: 1, justifyContent: 'flex-end' },
  lastCell: { flexGrow: 1 },
});
