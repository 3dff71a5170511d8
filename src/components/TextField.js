import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  fonts,
  maxFontScales,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
  useThemedStyles,
} from '../theme';
import AppText from './AppText';
import FieldError from './FieldError';
import Icon from './Icon';

/**
 * A labelled input with its `error` or `hint` below it. `suffix` is a unit and
 * `trailing` a control inside the field. Other props go to the `TextInput`.
 */
const TextField = ({
  label,
  icon,
  suffix,
  trailing,
  hint,
  error,
  isInvalid = Boolean(error),
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[styles.container, style]}>
      {label ? (
        <AppText aria-hidden variant="label" color="textSecondary">
          {label}
        </AppText>
      ) : null}
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={20} style={styles.icon} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={maxFontScales.content}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, icon && styles.inputAfterIcon, inputStyle]}
          {...inputProps}
        />
        {suffix ? (
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.suffix}
          >
            {suffix}
          </AppText>
        ) : null}
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

export default TextField;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: { gap: 6 },
    field: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.down },
    icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
    inputAfterIcon: { paddingLeft: 44 },
    suffix: { marginRight: 14 },
  });
