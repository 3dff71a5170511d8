import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../format';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useIsOffline } from '../hooks/useIsOffline';
import Notice from './Notice';

/** Gives the time of a query's data while offline or after a failed refresh. */
const OfflineBanner = ({ query, style }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const now = useCurrentTime();
  const { data, error, fulfilledTimeStamp, isFetching, refetch } = query;
  if (!data || !fulfilledTimeStamp) {
    return null;
  }

  const time = formatDateTime(fulfilledTimeStamp, now);
  if (isOffline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        message={t('offlineBanner', { time })}
        style={style}
      />
    );
  }
  // The end of a list reports a failed next page itself.
  if (error && !isFetching && !query.isFetchNextPageError) {
    return (
      <Notice
        tone="warning"
        message={t('refreshFailedBanner', { time })}
        actionLabel={t('actions.retry')}
        onAction={refetch}
        style={style}
      />
    );
  }
  return null;
};

export default OfflineBanner;
