import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { formatExactPrice } from '../../format';
import { fonts, radii, useTheme, useThemedStyles } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import { MAX_AXIS_FONT_SCALE } from './AxisText';

const TAG_PADDING = 2;

/**
 * A labelled horizontal line. For a `value` outside the plotted range, only the
 * label shows, at the nearer edge and with an arrow.
 */
const ChartReferenceLine = ({ layout, value, label, decimals }) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const y = layout.getY(value);
  const clampedY = Math.min(Math.max(y, layout.top), layout.bottom);
  const isInRange = y === clampedY;
  const height = layout.labelHeight + 2 * TAG_PADDING;
  // A label for a value above the range stays clear of the divider's date.
  const top = y < layout.top ? layout.top : clampedY - height / 2;

  return (
    <View testID="chart-reference-line" style={[styles.container, { top }]}>
      <Svg width={layout.right} height={height}>
        {isInRange && (
          <Line
            x2={layout.right}
            y1={height / 2}
            y2={height / 2}
            stroke={colors.accent}
            strokeWidth={1.25}
            strokeDasharray="5 3"
          />
        )}
      </Svg>
      <View style={styles.tag}>
        {!isInRange && (
          <Icon
            name={y < clampedY ? 'arrow-up' : 'arrow-down'}
            size={12}
            color="accent"
          />
        )}
        <AppText
          variant="axis"
          color="accent"
          tabular
          maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
          style={styles.text}
        >
          {`${label} ${formatExactPrice(value, decimals)}`}
        </AppText>
      </View>
    </View>
  );
};

export default ChartReferenceLine;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: { position: 'absolute', left: 0 },
    tag: {
      position: 'absolute',
      flexDirection: 'row',
      alignItems: 'center',
      gap: TAG_PADDING,
      paddingVertical: TAG_PADDING,
      paddingHorizontal: 7,
      borderRadius: radii.pill,
      backgroundColor: colors.accentTint,
    },
    text: { fontFamily: fonts.semiBold },
  });
