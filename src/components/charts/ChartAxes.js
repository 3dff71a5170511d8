import { StyleSheet } from 'react-native';

import { formatDate } from '../../format';
import { spacing } from '../../theme';
import AxisText from './AxisText';

/** Left of the divider if there is room, and always clear of the unit. */
const getDividerLabelPosition = (layout, dividerDate, unit) => {
  const { width, getX, measureText } = layout;
  const x = getX(dividerDate);
  return x < measureText(formatDate(dividerDate)) + spacing.xs
    ? { top: 0, left: x + spacing.xs }
    : { top: 0, right: Math.max(width - x, measureText(unit)) + spacing.xs };
};

/** All text around the plot: values, dates, the unit and the divider's date. */
const ChartAxes = ({ layout, unit = '', dividerDate }) => (
  <>
    <AxisText position={styles.unit}>{unit}</AxisText>
    {layout.valueLabels.map(({ y, text }) => (
      <AxisText
        key={text}
        position={[styles.value, { top: y - layout.labelHeight / 2 }]}
      >
        {text}
      </AxisText>
    ))}
    {layout.dateLabels.map(({ date, text, left, width }) => (
      <AxisText
        key={date}
        align="center"
        position={[
          styles.date,
          { left: left - spacing.xs, width: width + spacing.sm },
        ]}
      >
        {text}
      </AxisText>
    ))}
    {dividerDate && (
      <AxisText position={getDividerLabelPosition(layout, dividerDate, unit)}>
        {formatDate(dividerDate)}
      </AxisText>
    )}
  </>
);

export default ChartAxes;

const styles = StyleSheet.create({
  unit: { top: 0, right: 0 },
  value: { right: 0 },
  date: { bottom: 0 },
});
