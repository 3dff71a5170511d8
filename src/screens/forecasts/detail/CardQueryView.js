import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Notice from '../../../components/Notice';
import Skeleton from '../../../components/Skeleton';
import { useErrorMessage } from '../../../hooks/useErrorMessage';

/** The counterpart of `QueryView` for a card's body: a failure leaves the screen usable. */
const CardQueryView = ({ query, skeletonHeight, children }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.currentData) {
    return children(query.currentData);
  }
  if (query.error && !query.isFetching) {
    return (
      <Notice
        message={getErrorMessage(query.error)}
        actionLabel={t('actions.retry')}
        onAction={query.refetch}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Skeleton height={skeletonHeight} />
    </View>
  );
};

export default CardQueryView;
