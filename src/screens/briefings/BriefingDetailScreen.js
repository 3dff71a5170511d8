import { useTranslation } from 'react-i18next';

import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SkeletonCard from '../../components/SkeletonCard';
import { useMarkBriefingRead } from '../../hooks/useReadState';
import { useGetBriefingQuery } from '../../store/endpoints/briefings';
import BriefingDetail from './detail/BriefingDetail';
import BriefingHeader from './detail/BriefingHeader';

/**
 * Shows the briefing of the param `briefingId`, which a link can replace. It
 * opens at the optional params `part` and `commodityCode`.
 */
const BriefingDetailScreen = ({ route: { params } }) => {
  const { t } = useTranslation('briefings');
  const query = useGetBriefingQuery(params.briefingId);
  useMarkBriefingRead(query.currentData);

  return (
    <Screen key={params.briefingId}>
      <BriefingHeader briefing={query.currentData} />
      <QueryView
        query={query}
        subject={t('detail.subject')}
        skeleton={
          <>
            <SkeletonCard lineCount={5} />
            <SkeletonCard chartHeight={150} lineCount={2} />
            <SkeletonCard />
          </>
        }
      >
        {briefing => (
          <BriefingDetail
            query={query}
            briefing={briefing}
            initialPart={params.part}
            initialCommodityCode={params.commodityCode}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default BriefingDetailScreen;
