import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import ChangePill from '../../../components/ChangePill';
import Sparkline from '../../../components/charts/Sparkline';
import CommodityIcon from '../../../components/CommodityIcon';
import Tag from '../../../components/Tag';
import Touchable from '../../../components/Touchable';
import UnreadDot from '../../../components/UnreadDot';
import {
  formatPercent,
  formatPrice,
  formatPriceUnit,
  formatRelativeTime,
} from '../../../format';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsForecastUnread } from '../../../hooks/useReadState';
import { spacing } from '../../../theme';
import { getAgeDays, isForecastStale } from '../forecastAge';
import {
  BREAKPOINTS,
  useIsNarrowerThan,
} from '../../../hooks/useIsNarrowerThan';

const REGULAR_SIZES = { icon: 42, sparkline: 56, gap: 10 };
const COMPACT_SIZES = { icon: 34, sparkline: 36, gap: 7 };

/** `now` is the time that the forecast's age refers to. */
const ForecastRow = ({ commodity, forecast, now }) => {
  const { t } = useTranslation('forecasts');
  const navigation = useNavigation();
  const isNarrow = useIsNarrowerThan(BREAKPOINTS.regularPhone);
  const isLargeText = useIsLargeText();
  const isUnread = useIsForecastUnread(forecast);

  const sizes = isNarrow ? COMPACT_SIZES : REGULAR_SIZES;
  const price = formatPrice(forecast.lastPrice, commodity.priceDecimals);
  const unit = formatPriceUnit(commodity);
  const time = formatRelativeTime(forecast.asOf, now);
  const staleLabel =
    isForecastStale(forecast, now) &&
    t('list.stale', { count: Math.floor(getAgeDays(forecast, now)) });
  const description = t('list.rowDescription', {
    name: commodity.name,
    change: formatPercent(forecast.pathChangePct),
    price,
    unit,
    time,
  });

  return (
    <Touchable
      testID="forecast-row"
      aria-label={[description, staleLabel, isUnread && t('common:unread')]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.navigate('ForecastDetail', { commodityCode: commodity.code })
      }
      style={[
        styles.row,
        { columnGap: sizes.gap },
        isLargeText && styles.wrappingRow,
      ]}
    >
      <View>
        <CommodityIcon commodity={commodity} size={sizes.icon} />
        {isUnread && isNarrow && <UnreadDot style={styles.iconBadge} />}
      </View>
      <View style={styles.identity}>
        <View style={styles.nameLine}>
          <AppText variant="bodyStrong" style={styles.name}>
            {commodity.name}
          </AppText>
          {isUnread && !isNarrow && <UnreadDot />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {staleLabel && isNarrow
            ? unit
            : `${unit} · ${time.replaceAll(' ', '\u00A0')}`}
        </AppText>
        {staleLabel && (
          <Tag
            tone="accent"
            icon={!isNarrow && 'clock-alert-outline'}
            label={staleLabel}
            style={styles.staleTag}
          />
        )}
      </View>
      <Sparkline forecast={forecast} width={sizes.sparkline} />
      <View style={isLargeText ? styles.figuresLine : styles.figures}>
        <AppText variant="bodyStrong" tabular>
          {price}
        </AppText>
        <ChangePill value={forecast.pathChangePct} />
      </View>
    </Touchable>
  );
};

export default memo(ForecastRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 11 },
  wrappingRow: { flexWrap: 'wrap', rowGap: spacing.xs },
  iconBadge: { position: 'absolute', top: -1, right: -1 },
  identity: { flex: 1, gap: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
  staleTag: { alignSelf: 'flex-start', marginTop: 3 },
  figures: { minWidth: 70, alignItems: 'flex-end', gap: 2 },
  figuresLine: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
