import { useTranslation } from 'react-i18next';

import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SkeletonCard from '../../components/SkeletonCard';
import { useCommodity } from '../../hooks/useCommodities';
import { useGetForecastAccuracyQuery } from '../../store/endpoints/forecasts';
import NotEntitledState from '../../components/NotEntitledState';
import TrackRecord from './trackRecord/TrackRecord';

const TrackRecordScreen = ({ navigation, route }) => {
  const { t } = useTranslation('forecasts');
  const { commodityCode } = route.params;
  const commodity = useCommodity(commodityCode);
  const query = useGetForecastAccuracyQuery(commodityCode);

  return (
    <Screen>
      <ScreenHeader
        title={t('trackRecord.title')}
        subtitle={commodity?.name}
        onBack={navigation.goBack}
      />
      {commodity ? (
        <QueryView
          query={query}
          subject={t('trackRecord.subject')}
          skeleton={
            <>
              <SkeletonCard lineCount={4} />
              <SkeletonCard chartHeight={220} lineCount={1} />
            </>
          }
        >
          {accuracy => (
            <TrackRecord
              query={query}
              accuracy={accuracy}
              commodity={commodity}
            />
          )}
        </QueryView>
      ) : (
        <NotEntitledState />
      )}
    </Screen>
  );
};

export default TrackRecordScreen;
