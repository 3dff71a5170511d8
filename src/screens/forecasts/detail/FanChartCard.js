import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import FanChart from '../../../components/charts/FanChart';
import { getHorizonPoint } from '../../../components/charts/model/fanSeries';
import Divider from '../../../components/Divider';
import TextLink from '../../../components/TextLink';
import {
  formatDateTime,
  formatPercent,
  formatRecentDate,
} from '../../../format';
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
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary">
          {t('detail.horizonChange', {
            change: formatPercent(horizon.changePct),
            date: formatRecentDate(horizon.date),
          })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('detail.updated', { time: formatDateTime(forecast.asOf) })}
        </AppText>
      </View>
      <View>
        <Divider />
        <View style={styles.row}>
          <TextLink
            icon="help-circle-outline"
            label={t('guide.title')}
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
  card: { gap: 10, paddingTop: 14, paddingBottom: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
