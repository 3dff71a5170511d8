import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import { formatTime } from '../../../format';
import { useConfirm } from '../../../hooks/useConfirm';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useToast } from '../../../hooks/useToast';
import { useDeleteConversationMutation } from '../../../store/endpoints/conversations';
import { selectThread } from '../../../store/slices/assistantSlice';

const ConversationRow = ({ conversation, onOpen }) => {
  const { t } = useTranslation('assistant');
  const { id, title, updatedAt } = conversation;
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [deleteConversation, { isLoading: isDeleting }] =
    useDeleteConversationMutation();
  const isCurrent = useSelector(
    state => selectThread(state).conversationId === id,
  );
  const time = formatTime(updatedAt);

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('history.deleteDialog.title'),
      message: t('history.deleteDialog.message', { title }),
      confirmLabel: t('history.deleteDialog.confirm'),
      icon: 'trash-can-outline',
      isDestructive: true,
    });
    if (isConfirmed) {
      const { error } = await deleteConversation(id);
      if (error) {
        showToast({ message: getErrorMessage(error), tone: 'error' });
      }
    }
  };

  return (
    <View style={styles.row}>
      <ListRow
        testID="conversation-row"
        icon={isCurrent ? 'message-text' : 'message-text-outline'}
        title={title}
        subtitle={isCurrent ? t('history.current', { time }) : time}
        onPress={() => onOpen(conversation)}
        trailing={null}
        style={styles.summary}
      />
      <IconButton
        variant="plain"
        icon="trash-can-outline"
        label={t('history.delete', { title })}
        isLoading={isDeleting}
        disabled={isDeleting}
        onPress={confirmDeletion}
        style={styles.deleteButton}
      />
    </View>
  );
};

export default ConversationRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  deleteButton: { marginRight: -8 },
});
