import { useTranslation } from 'react-i18next';

import OfflineBanner from '../../../components/OfflineBanner';
import ScreenScrollView from '../../../components/ScreenScrollView';
import StateView from '../../../components/StateView';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import LatestNews from './LatestNews';
import UpcomingDates from './UpcomingDates';

const NoForecastView = ({ query, commodity }) => {
  const { t } = useTranslation('forecasts');
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <ScreenScrollView refreshControl={refreshControl}>
      <OfflineBanner query={query} />
      <StateView
        icon="chart-timeline-variant"
        title={t('detail.noForecast.title')}
        message={t('detail.noForecast.message')}
        scrollEnabled={false}
      />
      <UpcomingDates commodityCode={commodity.code} />
      <LatestNews commodityCode={commodity.code} />
    </ScreenScrollView>
  );
};

export default NoForecastView;
