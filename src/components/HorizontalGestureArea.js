import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

/** A drag that passes the vertical offset first is left to the scroll view. */
const ACTIVE_OFFSET_X = 6;
const FAIL_OFFSET_Y = 8;

/** Reports the x coordinate of horizontal drags and taps. */
const HorizontalGestureArea = ({ testID, onDrag, onDragEnd, onTap }) => {
  const pan = usePanGesture({
    testID: `${testID}-pan`,
    activeOffsetX: [-ACTIVE_OFFSET_X, ACTIVE_OFFSET_X],
    failOffsetY: [-FAIL_OFFSET_Y, FAIL_OFFSET_Y],
    onActivate: ({ x }) => onDrag(x),
    onUpdate: ({ x }) => onDrag(x),
    onDeactivate: onDragEnd,
  });
  const tap = useTapGesture({
    testID: `${testID}-tap`,
    maxDistance: ACTIVE_OFFSET_X,
    onActivate: ({ x }) => onTap(x),
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.area} />
    </GestureDetector>
  );
};

export default HorizontalGestureArea;

const styles = StyleSheet.create({
  area: { flex: 1 },
});
