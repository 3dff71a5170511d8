import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { maxFontScales, spacing, useThemedStyles } from '../theme';
import AppText from './AppText';
import StackedTableRow from './StackedTableRow';

const MIN_COLUMN_WIDTH = 60;
const MAX_STACKED_COLUMN_COUNT = 4;

const getCellLayout = (column, columnIndex) => ({
  flex: column.flex ?? 1,
  textAlign: column.align ?? (columnIndex === 0 ? 'left' : 'right'),
});

const normalizeCell = cell =>
  typeof cell === 'string' ? { text: cell } : cell;

const DataRow = ({ columns, cells, isStacked }) => {
  const styles = useThemedStyles(createStyles);
  const label = cells
    .map(({ text }, index) => `${columns[index].title} ${text}`.trim())
    .join(', ');
  return (
    <View
      accessible
      role="row"
      aria-label={label}
      style={[styles.row, styles.dataRow]}
    >
      {isStacked ? (
        <StackedTableRow columns={columns} cells={cells} />
      ) : (
        cells.map(({ text, color, isStrong }, index) => (
          <AppText
            key={index}
            tabular={index > 0}
            variant={isStrong ? 'label' : 'bodySmall'}
            color={color}
            style={getCellLayout(columns[index], index)}
          >
            {text}
          </AppText>
        ))
      )}
    </View>
  );
};

/**
 * Scrolls sideways if its columns, at the phone's text size, exceed its width.
 * At a large text size, a table of few columns stacks each row's cells instead.
 *
 * @param {object} props
 * @param {{title: string, flex?: number, align?: string}[]} props.columns
 * @param {{key: string, cells: (string | {text: string, color?: string, isStrong?: boolean})[]}[]} props.rows
 */
const DataTable = ({
  columns,
  rows,
  minColumnWidth = MIN_COLUMN_WIDTH,
  style,
}) => {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const width =
    columns.length *
    minColumnWidth *
    Math.min(fontScale, maxFontScales.content);
  const isStacked =
    useIsLargeText() && columns.length <= MAX_STACKED_COLUMN_COUNT;
  const dataRows = rows.map(({ key, cells }) => (
    <DataRow
      key={key}
      columns={columns}
      isStacked={isStacked}
      cells={cells.map(normalizeCell)}
    />
  ));

  if (isStacked) {
    return (
      <View role="table" style={style}>
        {dataRows}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.table}
    >
      <View role="table" style={[styles.table, { width }]}>
        <View style={styles.row}>
          {columns.map((column, index) => (
            <AppText
              key={index}
              variant="caption"
              color="textSecondary"
              style={getCellLayout(column, index)}
            >
              {column.title}
            </AppText>
          ))}
        </View>
        {dataRows}
      </View>
    </ScrollView>
  );
};

export default DataTable;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scrollView: { flexGrow: 0 },
    table: { flexGrow: 1 },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: 6,
    },
    dataRow: { borderTopWidth: 1, borderTopColor: colors.border },
  });
