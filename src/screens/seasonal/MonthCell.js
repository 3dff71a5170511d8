import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { formatNumber, getDirection } from '../../format';
import {
  getToneColors,
  maxFontScales,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { getMonthName } from './monthName';

const SHORT_NAME_LENGTH = 3;

/** The colour shows whether the price rose in more or fewer than half of the years. */
const MonthCell = ({
  statistics: { month, riseCount, yearCount },
  description,
  showsYearCount,
  isSelected,
  onPress,
}) => {
  const { foreground, background } = getToneColors(
    useTheme().colors,
    getDirection(riseCount - yearCount / 2),
  );
  const borderColor = isSelected ? foreground : background;
  const name = getMonthName(month);
  const textProps = {
    color: foreground,
    maxFontSizeMultiplier: maxFontScales.header,
  };

  return (
    <Touchable
      aria-label={`${name}, ${description}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.tile, { backgroundColor: background, borderColor }]}>
        <AppText variant="axis" {...textProps}>
          {name.slice(0, SHORT_NAME_LENGTH)}
        </AppText>
        <AppText variant="bodyStrong" {...textProps}>
          {formatNumber(yearCount > 0 ? riseCount : null)}
        </AppText>
        {showsYearCount && yearCount > 0 && (
          <AppText variant="axis" {...textProps}>
            {`/${yearCount}`}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

export default MonthCell;

const styles = StyleSheet.create({
  cell: { flex: 1, paddingHorizontal: 2.5 },
  tile: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    borderWidth: 1.5,
  },
});
