import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { formatNumber, getDirection } from '../../format';
import {
  getToneColors,
  maxFontScales,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { getMonthName } from './monthName';

/** The colour shows whether the price rose in more or fewer than half of the years. */
const MonthCell = ({
  statistics: { month, riseCount, yearCount },
  nameLength,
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

  return (
    <Touchable
      aria-label={`${name}, ${description}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.tile, { backgroundColor: background, borderColor }]}>
        <AppText variant="captionStrong" color={foreground}>
          {formatNumber(yearCount > 0 ? riseCount : null)}
        </AppText>
        {showsYearCount && yearCount > 0 && (
          <AppText variant="axis" color={foreground}>
            {`/${yearCount}`}
          </AppText>
        )}
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'text' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={maxFontScales.header}
      >
        {name.slice(0, nameLength)}
      </AppText>
    </Touchable>
  );
};

export default MonthCell;

const styles = StyleSheet.create({
  cell: { flex: 1, gap: spacing.xs, paddingHorizontal: 1.5 },
  tile: {
    flexGrow: 1,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    borderWidth: 1.5,
  },
});
