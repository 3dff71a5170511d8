import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { radii, sizes, useThemedStyles } from '../../theme';
import HorizontalGestureArea from '../HorizontalGestureArea';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const toPercentage = ratio => `${ratio * 100}%`;

/**
 * A controlled slider. `value` may lie between two steps.
 *
 * @param {object} props
 * @param {number} [props.origin] The value at which the fill starts.
 * @param {string} props.valueText `value` for screen readers.
 * @param {(value: number | null) => void} props.onDrag Receives each step of a drag, and null at its end.
 * @param {(value: number) => void} props.onChange Called on release, on a tap and on a screen reader's step.
 */
const Slider = ({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  origin = min,
  disabled = false,
  onDrag,
  onChange,
  testID,
  style,
}) => {
  const styles = useThemedStyles(createStyles);
  const { haptics } = useServices();
  const widthRef = useRef(0);

  const clampValue = candidate => Math.min(Math.max(candidate, min), max);
  const getRatio = candidate => (candidate - min) / (max - min);
  const getValueAt = x => {
    const ratio = (x - THUMB_SIZE / 2) / (widthRef.current - THUMB_SIZE);
    return clampValue(min + Math.round((ratio * (max - min)) / step) * step);
  };

  const reportValue = (nextValue, listener) => {
    if (nextValue !== value) {
      haptics.trigger('selection');
    }
    listener(nextValue);
  };

  const handleDragEnd = ({ x, canceled }) => {
    if (!canceled) {
      onChange(getValueAt(x));
    }
    onDrag(null);
  };

  const handleAccessibilityAction = ({ nativeEvent }) => {
    const stepIndex =
      nativeEvent.actionName === 'increment'
        ? Math.floor((value - min) / step) + 1
        : Math.ceil((value - min) / step) - 1;
    reportValue(clampValue(min + stepIndex * step), onChange);
  };

  const fillPosition = {
    left: toPercentage(getRatio(Math.min(value, origin))),
    right: toPercentage(1 - getRatio(Math.max(value, origin))),
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      aria-disabled={disabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={disabled ? undefined : handleAccessibilityAction}
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      testID={testID}
      style={[styles.slider, disabled && styles.disabled, style]}
    >
      <View style={styles.track}>
        <View testID={`${testID}-fill`} style={[styles.fill, fillPosition]} />
      </View>
      <View style={styles.thumbRange}>
        <View style={[styles.thumb, { left: toPercentage(getRatio(value)) }]} />
      </View>
      {!disabled && (
        <HorizontalGestureArea
          testID={testID}
          onDrag={x => reportValue(getValueAt(x), onDrag)}
          onDragEnd={handleDragEnd}
          onTap={x => reportValue(getValueAt(x), onChange)}
        />
      )}
    </View>
  );
};

export default Slider;

const createStyles = ({ colors, cardShadow }) =>
  StyleSheet.create({
    slider: { height: sizes.touchTarget },
    disabled: { opacity: 0.45 },
    track: {
      position: 'absolute',
      top: (sizes.touchTarget - TRACK_HEIGHT) / 2,
      width: '100%',
      height: TRACK_HEIGHT,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    fill: {
      position: 'absolute',
      height: TRACK_HEIGHT,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
    thumbRange: {
      position: 'absolute',
      top: (sizes.touchTarget - THUMB_SIZE) / 2,
      left: 0,
      right: THUMB_SIZE,
    },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      borderWidth: 3,
      borderColor: colors.primary,
      backgroundColor: colors.surface,
      boxShadow: cardShadow,
    },
  });
