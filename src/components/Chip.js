import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useThemedStyles } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const Chip = ({ label, icon, isSelected, style, ...touchableProps }) => {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

export default Chip;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    chip: {
      minHeight: 38,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
  });
