import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../format';
import { useServices } from '../../services/ServicesContext';
import ChartReadout from './ChartReadout';
import HorizontalGestureArea from '../HorizontalGestureArea';
import CrosshairMarker from './CrosshairMarker';
import CrosshairSubscriber from './CrosshairSubscriber';
import { createCrosshairStore } from './model/crosshairStore';
import { formatEntryValue } from './model/snapPoints';

const INDEX_OFFSETS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(INDEX_OFFSETS).map(name => ({
  name,
}));

const describeSnapPoint = ({ date, entries }, decimals) =>
  [
    formatDate(date, 'long'),
    ...entries.map(
      entry => `${entry.series.label} ${formatEntryValue(entry, decimals)}`,
    ),
  ].join(', ');

/**
 * The interactive layer around the plot in `children`: readout, crosshair and
 * screen reader stepping. A drag selects until it ends, a tap until the next tap.
 */
const ChartCrosshair = ({
  layout,
  readoutLayout,
  snapPoints,
  defaultDate,
  decimals,
  summary,
  title,
  renderReadout,
  testID,
  children,
}) => {
  const { haptics } = useServices();
  // Preserves the selection when the series, size or theme changes.
  const selectedDateRef = useRef();
  const store = useMemo(
    () =>
      createCrosshairStore({
        snapPoints,
        defaultDate,
        initialDate: selectedDateRef.current,
        onChange: date => {
          selectedDateRef.current = date;
          if (date) {
            haptics.trigger('selection');
          }
        },
      }),
    [snapPoints, defaultDate, haptics],
  );
  // Only a screen reader's step re-renders this component; a drag does not.
  const [steppedPoint, setSteppedPoint] = useState();
  const spokenPoint = snapPoints.includes(steppedPoint)
    ? steppedPoint
    : store.getReadoutPoint();

  const handleAccessibilityAction = ({ nativeEvent }) => {
    store.moveSelection(INDEX_OFFSETS[nativeEvent.actionName]);
    setSteppedPoint(store.getReadoutPoint());
  };

  return (
    <>
      {renderReadout ? (
        <CrosshairSubscriber store={store} render={renderReadout} />
      ) : (
        <ChartReadout
          store={store}
          title={title}
          layout={readoutLayout}
          decimals={decimals}
        />
      )}
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={summary}
        aria-valuetext={describeSnapPoint(spokenPoint, decimals)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        testID={testID}
        style={{ height: layout.height }}
      >
        {children}
        <CrosshairMarker store={store} layout={layout} />
        <HorizontalGestureArea
          testID={testID}
          onDrag={store.selectAt}
          onDragEnd={store.clearSelection}
          onTap={store.toggleAt}
        />
      </View>
    </>
  );
};

export default ChartCrosshair;
