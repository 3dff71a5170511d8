import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';

/** Provides `(messageId, top) => void`, which receives each cell's offset in the list. */
export const CellLayoutContext = createContext();

/** The thread's `CellRendererComponent`. An item's own layout is relative to its cell. */
const MessageCell = ({ item, onLayout, onFocusCapture, style, children }) => {
  const onCellLayout = use(CellLayoutContext);
  const handleLayout = event => {
    onLayout?.(event);
    onCellLayout(item.id, event.nativeEvent.layout.y);
  };
  return (
    <View
      testID="message-cell"
      onLayout={handleLayout}
      onFocusCapture={onFocusCapture}
      style={[style, styles.cell]}
    >
      {children}
    </View>
  );
};

export default MessageCell;

const styles = StyleSheet.create({
  cell: { paddingTop: spacing.md },
});
