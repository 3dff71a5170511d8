import { Animated, StyleSheet, View } from 'react-native';

import { useTimingValue } from '../hooks/useTimingValue';
import { radii, useThemedStyles } from '../theme';
import ListRow from './ListRow';

const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_OFFSET = 20;

const SwitchIndicator = ({ isOn, disabled }) => {
  const styles = useThemedStyles(createStyles);
  const translateX = useTimingValue(isOn ? THUMB_OFFSET : 0);
  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        disabled && styles.disabled,
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          isOn && styles.thumbOn,
          { transform: [{ translateX }] },
        ]}
      />
    </View>
  );
};

/** The whole row is one switch, for touch and for screen readers. */
const SwitchRow = ({ value, onValueChange, disabled = false, ...rowProps }) => (
  <ListRow
    role="switch"
    aria-checked={value}
    disabled={disabled}
    onPress={() => onValueChange(!value)}
    trailing={<SwitchIndicator isOn={value} disabled={disabled} />}
    {...rowProps}
  />
);

export default SwitchRow;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_OFFSET + 2 * THUMB_INSET,
      padding: THUMB_INSET,
      borderRadius: radii.pill,
      backgroundColor: colors.switchTrack,
    },
    trackOn: { backgroundColor: colors.primary },
    disabled: { opacity: 0.35 },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.switchThumb,
    },
    thumbOn: { backgroundColor: colors.onPrimary },
  });
