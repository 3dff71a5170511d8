import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import {
  formatInlineName,
  formatNumber,
  formatUnit,
  getDirection,
} from '../../format';
import { spacing, useThemedStyles } from '../../theme';
import { formatExactNumber } from './shock';

const TOTAL_FIELDS = ['baseline', 'shifted'];

const CostSummary = ({ result: { volume, volumeUnit }, commodity, cost }) => {
  const { t } = useTranslation('reaction');
  const styles = useThemedStyles(createStyles);
  const formatAmount = (amount, options) =>
    t('cost.amount', {
      amount: formatNumber(amount, options),
      currency: commodity.currency,
    });

  return (
    <View style={styles.summary}>
      <View accessible style={styles.difference}>
        <AppText variant="metric" tabular>
          {formatAmount(cost.difference, { signed: true })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`cost.${getDirection(cost.difference, 0)}`, {
            volume: `${formatExactNumber(volume)} ${formatUnit(volumeUnit)}`,
            name: formatInlineName(commodity),
          })}
        </AppText>
      </View>
      {TOTAL_FIELDS.map(field => (
        <View key={field} accessible style={styles.total}>
          <AppText variant="bodySmall">{t(`chart.${field}`)}</AppText>
          <AppText variant="bodySmall" tabular>
            {formatAmount(cost[field])}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default memo(CostSummary);

const createStyles = ({ colors }) =>
  StyleSheet.create({
    summary: { marginBottom: -spacing.xs },
    difference: { paddingVertical: spacing.md },
    total: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      paddingVertical: 6,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
