import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import FanChart from '../../../components/charts/FanChart';
import { getHorizonPoint } from '../../../components/charts/model/fanSeries';
import TextLink from '../../../components/TextLink';
import {
  formatDateTime,
  formatPercent,
  formatRecentDate,
} from '../../../format';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { spacing } from '../../../theme';
import HorizonSelector from '../../../components/HorizonSelector';
import ChartGuideSheet from './ChartGuideSheet';
import QuantileSheet from './QuantileSheet';

const FanChartCard = ({
  commodity,
  forecast,
  horizonWeeks,
  onHorizonChange,
  ...chartProps
}) => {
  const { t } = useTranslation('forecasts');
  const now = useCurrentTime();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);
  const horizon = getHorizonPoint(forecast, horizonWeeks);

  return (
    <Card style={styles.card}>
      <FanChart
        commodity={commodity}
        forecast={forecast}
        horizonWeeks={horizonWeeks}
        {...chartProps}
      />
      <HorizonSelector
        horizons={forecast.horizons}
        value={horizonWeeks}
        onChange={onHorizonChange}
      />
      <View style={styles.footer}>
        <View style={styles.captions}>
          <AppText variant="captionStrong">
            {t('detail.horizonChange', {
              change: formatPercent(horizon.changePct),
              date: formatRecentDate(horizon.date),
            })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('detail.updated', { time: formatDateTime(forecast.asOf, now) })}
          </AppText>
        </View>
        <View style={styles.links}>
          <TextLink
            icon="help-circle-outline"
            label={t('guide.open')}
            aria-label={t('guide.title')}
            onPress={() => setVisibleSheet('guide')}
          />
          <TextLink
            icon="table"
            label={t('quantiles.open')}
            onPress={() => setVisibleSheet('quantiles')}
          />
        </View>
      </View>
      <ChartGuideSheet
        isVisible={visibleSheet === 'guide'}
        onClose={closeSheet}
      />
      <QuantileSheet
        commodity={commodity}
        forecast={forecast}
        isVisible={visibleSheet === 'quantiles'}
        onClose={closeSheet}
      />
    </Card>
  );
};

export default FanChartCard;

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: 6 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  captions: { flexShrink: 1 },
  links: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
});
