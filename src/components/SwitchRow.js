import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../theme';
import ListRow from './ListRow';

/** The whole row is one switch, for touch and for screen readers. */
const SwitchRow = ({ value, onValueChange, disabled = false, ...rowProps }) => {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            disabled={disabled}
            thumbColor={colors.switchThumb}
            trackColor={{ false: colors.switchTrack, true: colors.primary }}
            ios_backgroundColor={colors.switchTrack}
          />
        </View>
      }
      {...rowProps}
    />
  );
};

export default SwitchRow;

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
