import { View } from 'react-native';

import { formatDate } from '../../format';
import CrosshairGestureArea from './CrosshairGestureArea';
import CrosshairMarker from './CrosshairMarker';
import { formatEntryValue } from './model/snapPoints';
import { useCrosshair } from './useCrosshair';

const INDEX_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(INDEX_STEPS).map(name => ({ name }));

const describeSnapPoint = ({ date, entries }, decimals) =>
  [
    formatDate(date, 'long'),
    ...entries.map(
      entry => `${entry.series.label} ${formatEntryValue(entry, decimals)}`,
    ),
  ].join(', ');

/**
 * The interactive layer of a chart: readout, crosshair, gestures and screen
 * reader stepping. The plot is passed as `children`, so a change of the
 * selection does not re-render it.
 */
const ChartCrosshair = ({
  layout,
  snapPoints,
  defaultDate,
  decimals,
  summary,
  renderReadout,
  testID,
  children,
}) => {
  const { selectedPoint, actions } = useCrosshair(snapPoints);
  const snapPoint =
    selectedPoint ??
    snapPoints.find(({ date }) => date === defaultDate) ??
    snapPoints.at(-1);

  const handleAccessibilityAction = ({ nativeEvent }) => {
    const index =
      snapPoints.indexOf(snapPoint) + INDEX_STEPS[nativeEvent.actionName];
    actions.selectDate((snapPoints[index] ?? snapPoint).date);
  };

  return (
    <>
      {renderReadout(snapPoint)}
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={summary}
        aria-valuetext={describeSnapPoint(snapPoint, decimals)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        testID={testID}
        style={{ height: layout.height }}
      >
        {children}
        {selectedPoint && (
          <CrosshairMarker snapPoint={selectedPoint} layout={layout} />
        )}
        <CrosshairGestureArea
          testID={testID}
          onDrag={actions.selectAt}
          onDragEnd={actions.clearSelection}
          onTap={actions.toggleAt}
        />
      </View>
    </>
  );
};

export default ChartCrosshair;
