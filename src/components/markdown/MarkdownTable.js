import { TNodeChildrenRenderer } from '@native-html/render';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { maxFontScales, radii, useThemedStyles } from '../../theme';
import AppText from '../AppText';
import { CELL_PADDING, measureColumns } from './measureColumns';

const extractText = tnode =>
  tnode.type === 'text' ? tnode.data : tnode.children.map(extractText).join('');

/** Scrolls sideways if its columns cannot fit without breaking words. */
const MarkdownTable = ({ tnode }) => {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const rows = tnode.children.flatMap(rowGroup => rowGroup.children);
  const columns = measureColumns(
    rows.map(row => row.children.map(extractText)),
    Math.min(fontScale, maxFontScales.content),
  );
  const width = columns.reduce((sum, column) => sum + column.width, 0);

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      alwaysBounceHorizontal={false}
      style={styles.frame}
      contentContainerStyle={styles.table}
    >
      <View role="table" style={[styles.table, { width }]}>
        {rows.map((row, rowIndex) => (
          <View
            key={rowIndex}
            role="row"
            style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}
          >
            {row.children.map((cell, columnIndex) => (
              <AppText
                key={columnIndex}
                role={rowIndex === 0 ? 'columnheader' : 'cell'}
                variant="bodySmall"
                align={cell.attributes.align}
                style={[styles.cell, columns[columnIndex]]}
              >
                <TNodeChildrenRenderer tnode={cell} />
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

export default MarkdownTable;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      flexGrow: 0,
      borderRadius: radii.tag,
      borderWidth: 1,
      borderColor: colors.border,
    },
    table: { flexGrow: 1 },
    row: { flexDirection: 'row' },
    header: { backgroundColor: colors.tint },
    body: { borderTopWidth: 1, borderTopColor: colors.border },
    cell: { padding: CELL_PADDING },
  });
