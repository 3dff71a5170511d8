import { StyleSheet } from 'react-native';

import { maxFontScales } from '../../theme';
import AppText from '../AppText';

/** Axis text scales less than content, because the plot's size is fixed. */
export const MAX_AXIS_FONT_SCALE = maxFontScales.header;

/** A label at `position` inside the chart. */
const AxisText = ({ position, ...textProps }) => (
  <AppText
    variant="axis"
    color="textSecondary"
    tabular
    numberOfLines={1}
    maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
    style={[styles.label, position]}
    {...textProps}
  />
);

export default AxisText;

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
