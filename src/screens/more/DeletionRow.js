import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ERROR_KIND } from '../../api/ApiError';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { formatDate } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useToast } from '../../hooks/useToast';
import { useRequestDeletionMutation } from '../../store/endpoints/account';
import { useTheme } from '../../theme';

const DeletionRow = ({ requestedAt }) => {
  const { t } = useTranslation('more', { keyPrefix: 'deletion' });
  const { colors } = useTheme();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [requestDeletion, { isLoading }] = useRequestDeletionMutation();

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'delete-outline',
      title: t('dialogTitle'),
      message: t('dialogMessage'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await requestDeletion();
    // After a conflict, the store loads the date of the earlier request.
    if (error && error.kind !== ERROR_KIND.conflict) {
      showToast({ tone: 'error', message: getErrorMessage(error) });
    }
  };

  const renderStatus = () => {
    if (requestedAt) {
      return <Icon name="check" color="primary" />;
    }
    return isLoading ? <ActivityIndicator color={colors.primary} /> : undefined;
  };

  return (
    <ListRow
      icon="delete-outline"
      title={t('title')}
      subtitle={
        requestedAt && t('requested', { date: formatDate(requestedAt, 'long') })
      }
      trailing={renderStatus()}
      disabled={Boolean(requestedAt) || isLoading}
      onPress={confirmDeletion}
    />
  );
};

export default DeletionRow;
