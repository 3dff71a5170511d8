import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ChangePill from '../../../components/ChangePill';
import FanChart from '../../../components/charts/FanChart';
import { getHorizonPoint } from '../../../components/charts/model/fanSeries';
import Divider from '../../../components/Divider';
import Notice from '../../../components/Notice';
import TextLink from '../../../components/TextLink';
import { formatRecentDate } from '../../../format';
import { spacing } from '../../../theme';

/** The horizon of `pathChangePct`. */
const PATH_CHANGE_WEEKS = 4;

/** The section's summary, with the forecast that was current in the briefing's week. */
const ForecastCard = ({ section, switcher }) => {
  const { t } = useTranslation('briefings');
  const navigation = useNavigation();
  const { commodity, forecast, forecastSummary } = section;
  const hasChart = Boolean(commodity && forecast);

  return (
    <Card
      title={t('parts.forecast')}
      trailing={switcher}
      style={hasChart && styles.cardWithLink}
    >
      {forecast && (
        <View style={styles.change}>
          <ChangePill value={forecast.pathChangePct} />
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.caption}
          >
            {t('detail.forecastCaption', {
              date: formatRecentDate(forecast.asOfDate),
            })}
          </AppText>
        </View>
      )}
      {forecastSummary ? (
        <AppText style={styles.spaced}>{forecastSummary}</AppText>
      ) : null}
      {hasChart ? (
        <>
          <Divider style={styles.spaced} />
          <FanChart
            isCompact
            key={forecast.id}
            forecast={forecast}
            commodity={commodity}
            defaultDate={getHorizonPoint(forecast, PATH_CHANGE_WEEKS).date}
          />
          <TextLink
            icon="chart-timeline-variant"
            label={t('detail.openForecast')}
            onPress={() =>
              navigation.navigate('ForecastDetail', { forecastId: forecast.id })
            }
          />
        </>
      ) : (
        <Notice message={t('detail.noForecast')} />
      )}
    </Card>
  );
};

export default ForecastCard;

const styles = StyleSheet.create({
  cardWithLink: { paddingBottom: spacing.xs },
  caption: { flexShrink: 1 },
  spaced: { marginBottom: spacing.md },
  change: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginBottom: spacing.sm,
  },
});
