import { useTranslation } from 'react-i18next';

import NotEntitledState from '../../components/NotEntitledState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SkeletonCard from '../../components/SkeletonCard';
import { useHasEntitlement } from '../../hooks/useSession';
import ForecastDetail from './detail/ForecastDetail';
import NoForecastView from './detail/NoForecastView';
import { useForecastDetail } from './detail/useForecastDetail';

/** Shows the latest forecast of the param `commodityCode`, or the forecast `forecastId`. */
const ForecastDetailScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation('forecasts');
  const query = useForecastDetail(params);
  // Only the server knows the commodity of a `forecastId`.
  const isEntitled =
    useHasEntitlement(params.commodityCode) || Boolean(params.forecastId);
  const { commodity, forecast } = query.currentData ?? {};

  if (isEntitled && forecast) {
    return (
      <Screen>
        <ForecastDetail
          key={params.forecastId ?? params.commodityCode}
          query={query}
          commodity={commodity}
          forecast={forecast}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={commodity?.name ?? t('detail.title')}
        subtitle={commodity?.benchmark}
        onBack={navigation.goBack}
      />
      {isEntitled ? (
        <QueryView
          query={query}
          subject={t('detail.subject')}
          skeleton={
            <>
              <SkeletonCard chartHeight={260} lineCount={2} />
              <SkeletonCard />
            </>
          }
        >
          {() => <NoForecastView query={query} commodity={commodity} />}
        </QueryView>
      ) : (
        <NotEntitledState />
      )}
    </Screen>
  );
};

export default ForecastDetailScreen;
