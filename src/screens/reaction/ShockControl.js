import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import FieldError from '../../components/FieldError';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';
import Slider from '../../components/tools/Slider';
import { BREAKPOINTS, useIsNarrowerThan } from '../../hooks/useIsNarrowerThan';
import { fonts, radii, spacing } from '../../theme';
import { formatShockPercent } from './shock';

const SLIDER_STEP_PCT = 5;
const MAX_INPUT_LENGTH = 8;
const SIGN_BUTTON_INSET = 2;

/** `input` is the result of `useShockInput`. */
const ShockControl = ({ input, disabled, onLayout, onFocusChange }) => {
  const { t } = useTranslation('reaction');
  const isNarrow = useIsNarrowerThan(BREAKPOINTS.smallPhone);
  const { min, max, value } = input.sliderProps;
  const scaleLabels = [formatShockPercent(min), '0', formatShockPercent(max)];

  const handleBlur = () => {
    onFocusChange(false);
    input.inputProps.onBlur();
  };

  return (
    <>
      <View onLayout={onLayout} style={styles.control}>
        <View style={isNarrow ? styles.fullWidth : styles.fill}>
          <Slider
            testID="shock-slider"
            label={t('shock.label')}
            valueText={formatShockPercent(value)}
            step={SLIDER_STEP_PCT}
            origin={0}
            disabled={disabled}
            {...input.sliderProps}
          />
          <View aria-hidden style={styles.scale}>
            {scaleLabels.map(label => (
              <AppText key={label} variant="caption" color="textSecondary">
                {label}
              </AppText>
            ))}
          </View>
        </View>
        {isNarrow && (
          <AppText
            aria-hidden
            variant="label"
            color="textSecondary"
            style={styles.label}
          >
            {t('shock.label')}
          </AppText>
        )}
        <TextField
          aria-label={t('shock.field')}
          maxLength={MAX_INPUT_LENGTH}
          readOnly={disabled}
          isInvalid={Boolean(input.error)}
          trailing={
            <>
              <AppText aria-hidden variant="label" color="textSecondary">
                %
              </AppText>
              <IconButton
                variant="tint"
                icon="plus-minus-variant"
                label={t('shock.switchSign')}
                disabled={disabled}
                onPress={input.switchSign}
                style={styles.signButton}
              />
            </>
          }
          style={isNarrow ? styles.fill : styles.field}
          inputStyle={styles.input}
          {...input.inputProps}
          // In the regular layout the field is above the keyboard without scrolling.
          onFocus={isNarrow ? () => onFocusChange(true) : undefined}
          onBlur={handleBlur}
        />
      </View>
      <FieldError message={input.error} />
    </>
  );
};

export default ShockControl;

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  label: { minWidth: '25%' },
  scale: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -6,
    pointerEvents: 'none',
  },
  field: { width: 126 },
  input: {
    paddingLeft: 0,
    paddingRight: 2,
    fontFamily: fonts.semiBold,
    textAlign: 'right',
  },
  signButton: {
    marginLeft: 6,
    marginRight: SIGN_BUTTON_INSET,
    borderRadius: radii.field - SIGN_BUTTON_INSET,
  },
});
