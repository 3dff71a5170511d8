import { StyleSheet, View } from 'react-native';

import {
  maxFontScales,
  radii,
  sizes,
  spacing,
  useThemedStyles,
} from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const SEGMENT_INSET = 3;

/** `options` is a list of `{value, label}`. `label` names the group. */
const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScales.header}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;

const createStyles = ({ colors, cardShadow }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radii.field,
      backgroundColor: colors.tint,
    },
    target: { flex: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radii.field - SEGMENT_INSET,
      borderWidth: 1,
      borderColor: colors.tint,
    },
    selected: {
      borderColor: colors.border,
      backgroundColor: colors.selectedSegment,
      boxShadow: cardShadow,
    },
  });
