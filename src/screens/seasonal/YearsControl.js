import { useState } from 'react';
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

const YearsControl = ({ yearCount, disabled, onChange }) => {
  const { t } = useTranslation('seasonal');
  const { fontScale } = useWindowDimensions();
  const [draggedCount, setDraggedCount] = useState(null);
  const count = draggedCount ?? yearCount;
  const valueText = t('years.value', { count });

  return (
    <View style={styles.control}>
      <LimitLabel>{MIN_YEAR_COUNT}</LimitLabel>
      <Slider
        testID="years-slider"
        label={t('years.label')}
        value={count}
        valueText={valueText}
        min={MIN_YEAR_COUNT}
        max={MAX_YEAR_COUNT}
        disabled={disabled}
        onDrag={setDraggedCount}
        onChange={onChange}
        style={styles.slider}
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
