import { useTranslation } from 'react-i18next';

import QueryView from '../../components/QueryView';
import Skeleton from '../../components/Skeleton';
import StateView from '../../components/StateView';
import { formatInlineName } from '../../format';

/** Explains why `commodity` has no driver to shock. */
const NoReactionView = ({ forecastsQuery, commodity, hasForecast }) => {
  const { t } = useTranslation('reaction');
  const reason = hasForecast ? 'noDriver' : 'noForecast';
  return (
    <QueryView
      query={forecastsQuery}
      subject={t('forecastSubject')}
      skeleton={<Skeleton height={220} />}
    >
      {() => (
        <StateView
          icon={hasForecast ? 'flask-empty-outline' : 'chart-timeline-variant'}
          title={t(`${reason}.title`)}
          message={t(`${reason}.message`, {
            name: formatInlineName(commodity),
          })}
          scrollEnabled={false}
        />
      )}
    </QueryView>
  );
};

export default NoReactionView;
