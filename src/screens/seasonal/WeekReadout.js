import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { BREAKPOINTS, useIsNarrowerThan } from '../../hooks/useIsNarrowerThan';
import { formatDate, formatPrice } from '../../format';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing, useThemedStyles } from '../../theme';

/** A series without a value in `week` shows a dash, so the height is constant. */
const WeekReadout = ({
  snapPoint: { date, points },
  week,
  lines,
  decimals,
}) => {
  const { t } = useTranslation('seasonal');
  const styles = useThemedStyles(createStyles);
  const isNarrow = useIsNarrowerThan(BREAKPOINTS.smallPhone);
  const isLargeText = useIsLargeText();
  const formatValue = value => formatPrice(value, decimals);
  const bounds = points.range ? [points.range.low, points.range.high] : [null];

  return (
    <View accessible testID="seasonal-readout" style={styles.readout}>
      <View style={!isNarrow && styles.heading}>
        <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {t('chart.week', { week, date: formatDate(date) })}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {`${t('chart.range')} ${bounds.map(formatValue).join('–')}`}
        </AppText>
      </View>
      <View style={styles.cells}>
        {lines
          .filter(line => line.readoutLabel)
          .map(({ id, readoutLabel }) => (
            <View key={id} style={isLargeText ? styles.wideCell : styles.cell}>
              <AppText variant="caption" color="textSecondary">
                {readoutLabel}
              </AppText>
              <AppText
                variant="bodyStrong"
                tabular
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatValue(points[id]?.value)}
              </AppText>
            </View>
          ))}
      </View>
    </View>
  );
};

export default WeekReadout;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    readout: {
      gap: spacing.xs,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    heading: {
      flexDirection: 'row',
      alignItems: 'baseline',
      justifyContent: 'space-between',
    },
    cells: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: { width: '25%' },
    wideCell: { width: '50%' },
  });
