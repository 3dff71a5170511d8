import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import {
  getToneColors,
  maxFontScales,
  radii,
  spacing,
  useTheme,
  useThemedStyles,
} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

const BAR_HEIGHT = 8;
const VALUE_CHARACTER_WIDTH = 8.4;
const DIRECTION_ICONS = {
  up: 'arrow-up',
  down: 'arrow-down',
  neutral: 'minus',
};
const DIRECTIONS_BY_SIGN = { 1: 'up', '-1': 'down', 0: 'neutral' };

/**
 * Labelled horizontal bars that grow left or right from a centre line.
 *
 * @param {object} props
 * @param {{label: string, value: number, direction?: 'up' | 'down', accessibilityLabel?: string}[]} props.items
 * @param {(value: number) => string} props.formatValue
 * @param {number} [props.maxMagnitude] The value of a full bar; by default the largest.
 * @param {boolean} [props.isSigned] False for magnitudes: bars start at the left, without arrows.
 */
const DivergingBars = ({
  items,
  formatValue,
  maxMagnitude,
  isSigned = true,
  testID = 'bar',
}) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsLargeText();
  const fullMagnitude =
    (maxMagnitude ?? Math.max(...items.map(({ value }) => Math.abs(value)))) ||
    1;
  const valueWidth =
    Math.max(...items.map(({ value }) => formatValue(value).length)) *
    VALUE_CHARACTER_WIDTH *
    Math.min(fontScale, maxFontScales.content);

  return (
    <View style={styles.list}>
      {items.map(
        (
          {
            label,
            value,
            direction = DIRECTIONS_BY_SIGN[Math.sign(value)],
            accessibilityLabel,
          },
          index,
        ) => {
          const color = getToneColors(
            colors,
            isSigned ? direction : 'primary',
          ).foreground;
          const widthPct =
            Math.min(Math.abs(value) / fullMagnitude, 1) *
            (isSigned ? 50 : 100);
          return (
            <View
              key={index}
              accessible
              accessibilityLabel={
                accessibilityLabel ?? `${label}, ${formatValue(value)}`
              }
              testID={testID}
              style={!isStacked && styles.row}
            >
              <View style={[styles.row, !isStacked && styles.fill]}>
                {isSigned && (
                  <Icon
                    name={DIRECTION_ICONS[direction]}
                    size={17}
                    color={color}
                  />
                )}
                <AppText style={styles.fill}>{label}</AppText>
              </View>
              <View style={[styles.row, !isStacked && styles.inlineMeasure]}>
                <View style={styles.track}>
                  <View
                    testID="bar-fill"
                    style={[
                      styles.bar,
                      isSigned && styles[direction],
                      { width: `${widthPct}%`, backgroundColor: color },
                    ]}
                  />
                  {isSigned && <View style={styles.centreLine} />}
                </View>
                <AppText
                  variant="label"
                  align="right"
                  tabular
                  style={{ minWidth: valueWidth }}
                >
                  {formatValue(value)}
                </AppText>
              </View>
            </View>
          );
        },
      )}
    </View>
  );
};

export default DivergingBars;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    list: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    fill: { flex: 1 },
    inlineMeasure: { width: '43%' },
    track: {
      flex: 1,
      height: BAR_HEIGHT,
      borderRadius: radii.pill,
      backgroundColor: colors.tint,
    },
    bar: {
      position: 'absolute',
      height: BAR_HEIGHT,
      borderRadius: BAR_HEIGHT / 2,
    },
    up: { left: '50%', borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
    down: { right: '50%', borderTopRightRadius: 0, borderBottomRightRadius: 0 },
    centreLine: {
      alignSelf: 'center',
      width: 1,
      height: BAR_HEIGHT + 6,
      marginTop: -3,
      backgroundColor: colors.textSecondary,
      opacity: 0.5,
    },
  });
