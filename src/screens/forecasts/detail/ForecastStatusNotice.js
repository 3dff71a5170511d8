import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { formatRecentDate } from '../../../format';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { getAgeDays, isForecastStale } from '../forecastAge';

/** Marks a superseded or stale forecast; renders nothing for a current one. */
const ForecastStatusNotice = ({ forecast }) => {
  const { t } = useTranslation('forecasts');
  const navigation = useNavigation();
  const now = useCurrentTime();

  if (forecast.isSuperseded) {
    return (
      <Notice
        tone="warning"
        icon="history"
        message={t('superseded.notice', {
          date: formatRecentDate(forecast.asOfDate),
        })}
        actionLabel={t('superseded.openLatest')}
        onAction={() =>
          navigation.push('ForecastDetail', {
            commodityCode: forecast.commodityCode,
          })
        }
      />
    );
  }
  return isForecastStale(forecast, now) ? (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      message={t('detail.stale', {
        count: Math.floor(getAgeDays(forecast, now)),
      })}
    />
  ) : null;
};

export default ForecastStatusNotice;
