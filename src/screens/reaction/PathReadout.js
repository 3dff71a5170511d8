import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Tag from '../../components/Tag';
import { BREAKPOINTS, useIsNarrowerThan } from '../../hooks/useIsNarrowerThan';
import {
  formatDate,
  formatPercent,
  formatPrice,
  formatPriceUnit,
} from '../../format';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing, typography } from '../../theme';

const PathReadout = ({
  snapPoint: { date, points },
  pathEffects,
  commodity,
}) => {
  const { t } = useTranslation('reaction');
  const isNarrow = useIsNarrowerThan(BREAKPOINTS.smallPhone);
  const isLargeText = useIsLargeText();
  const effect = pathEffects.find(item => item.date === date);
  const formatValue = value => formatPrice(value, commodity.priceDecimals);
  const baselineParts = [
    t('chart.baselineReadout', { price: formatValue(points.baseline?.value) }),
    t('chart.bandReadout', {
      low: formatValue(points.band?.low),
      high: formatValue(points.band?.high),
    }),
  ];

  return (
    <View accessible testID="reaction-readout">
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t('chart.readout', { date: formatDate(date) })}
      </AppText>
      <View style={isNarrow ? styles.column : styles.row}>
        <AppText
          variant="metric"
          tabular
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.price}
        >
          {formatValue(points.shifted?.value)}
          <AppText variant="caption" color="textSecondary" style={styles.unit}>
            {` ${formatPriceUnit(commodity)}`}
          </AppText>
        </AppText>
        <Tag
          tabular
          tone={effect?.differencePct ? 'accent' : 'neutral'}
          numberOfLines={1}
          adjustsFontSizeToFit
          label={t('chart.effect', {
            effect: formatPercent(effect?.differencePct),
          })}
        />
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={isLargeText ? baselineParts.length : 1}
        adjustsFontSizeToFit
      >
        {baselineParts.join(isLargeText ? '\n' : ' · ')}
      </AppText>
    </View>
  );
};

export default PathReadout;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  column: { alignItems: 'flex-start', gap: 2, marginBottom: 6 },
  price: { flexShrink: 1 },
  // Android applies a nested text's `lineHeight` to the whole line.
  unit: { lineHeight: typography.metric.lineHeight },
});
