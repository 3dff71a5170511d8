import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import FieldError from '../../components/FieldError';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';
import Slider from '../../components/tools/Slider';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { fonts, radii, spacing } from '../../theme';
import { formatShockPercent } from './shock';

const SLIDER_STEP_PCT = 5;
const MAX_INPUT_LENGTH = 8;
const SIGN_BUTTON_INSET = 2;

/** `input` is the result of `useShockInput`. */
const ShockControl = ({ input, disabled }) => {
  const { t } = useTranslation('reaction');
  const isRow = !useIsLargeText();
  const { min, max, value } = input.sliderProps;
  const scaleLabels = [formatShockPercent(min), '0', formatShockPercent(max)];

  return (
    <>
      <View style={[styles.control, isRow && styles.row]}>
        <View style={isRow && styles.slider}>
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
          style={isRow && styles.field}
          inputStyle={styles.input}
          {...input.inputProps}
        />
      </View>
      <FieldError message={input.error} />
    </>
  );
};

export default ShockControl;

const styles = StyleSheet.create({
  control: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
  scale: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -6,
    pointerEvents: 'none',
  },
  field: { width: 122 },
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
