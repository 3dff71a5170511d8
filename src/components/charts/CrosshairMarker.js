import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../theme';

const DOT_SIZE = 11;

/** The vertical line at the selection, with a dot on each line that it crosses. */
const CrosshairMarker = ({ store, layout }) => {
  const styles = useThemedStyles(createStyles);
  const snapPoint = useSyncExternalStore(
    store.subscribe,
    store.getSelectedPoint,
  );
  if (!snapPoint) {
    return null;
  }

  return (
    <View
      testID="chart-crosshair"
      style={[
        styles.line,
        { height: layout.bottom, transform: [{ translateX: snapPoint.x }] },
      ]}
    >
      {snapPoint.entries
        .filter(({ series }) => !series.isBand)
        .map(({ series, point }, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              {
                backgroundColor: series.color,
                transform: [{ translateY: layout.getY(point.value) }],
              },
            ]}
          />
        ))}
    </View>
  );
};

export default CrosshairMarker;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    line: {
      position: 'absolute',
      left: -0.5,
      width: 1,
      backgroundColor: colors.textSecondary,
      pointerEvents: 'none',
    },
    dot: {
      position: 'absolute',
      top: -DOT_SIZE / 2,
      left: (1 - DOT_SIZE) / 2,
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: DOT_SIZE / 2,
      borderWidth: 2,
      borderColor: colors.surface,
    },
  });
