import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/AppText';
import Slider from '../../components/tools/Slider';
import { spacing } from '../../theme';
import { MAX_YEAR_COUNT, MIN_YEAR_COUNT } from './yearLimits';

/** Holds the longest value, so that the track keeps its width during a drag. */
const VALUE_WIDTH = 70;

const LimitLabel = ({ children }) => (
  <AppText aria-hidden variant="caption" color="textSecondary">
    {children}
  </AppText>
);

const YearsControl = ({ yearCount, ...sliderProps }) => {
  const { t } = useTranslation('seasonal');
  const { fontScale } = useWindowDimensions();
  const valueText = t('years.value', { count: yearCount });

  return (
    <View style={styles.control}>
      <LimitLabel>{MIN_YEAR_COUNT}</LimitLabel>
      <Slider
        testID="years-slider"
        label={t('years.label')}
        value={yearCount}
        valueText={valueText}
        min={MIN_YEAR_COUNT}
        max={MAX_YEAR_COUNT}
        style={styles.slider}
        {...sliderProps}
      />
      <LimitLabel>{MAX_YEAR_COUNT}</LimitLabel>
      <AppText
        aria-hidden
        variant="bodyStrong"
        align="right"
        tabular
        style={{ width: VALUE_WIDTH * fontScale }}
      >
        {valueText}
      </AppText>
    </View>
  );
};

export default YearsControl;

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    marginBottom: -6,
  },
  slider: { flexGrow: 1, flexBasis: 120 },
});
