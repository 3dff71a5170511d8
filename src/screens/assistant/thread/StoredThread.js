import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import SkeletonCard from '../../../components/SkeletonCard';
import { useGetConversationQuery } from '../../../store/endpoints/conversations';
import { radii } from '../../../theme';
import Thread from './Thread';

/**
 * After a refetch, `storedMessages` repeats `newMessages`. A stored question's
 * id is its `requestId`, and its answer follows it.
 */
const omitRepeatedMessages = (storedMessages, newMessages) => {
  const requestIds = new Set(newMessages.map(({ requestId }) => requestId));
  return storedMessages.filter(
    ({ role }, index) =>
      !requestIds.has(storedMessages[role === 'user' ? index : index - 1]?.id),
  );
};

/** A conversation from the history, followed by the messages since it was opened. */
const StoredThread = ({ conversationId, newMessages }) => {
  const { t } = useTranslation('assistant');
  const query = useGetConversationQuery(conversationId, {
    refetchOnMountOrArgChange: true,
  });

  // The key reopens the thread at its end when a refetch adds messages.
  const renderThread = ({ messages }) => {
    const earlierMessages = omitRepeatedMessages(messages, newMessages);
    return (
      <Thread
        key={earlierMessages.length}
        messages={[...earlierMessages, ...newMessages]}
      />
    );
  };

  // A new answer must be visible even if the earlier messages fail to load.
  if (!query.currentData && newMessages.length > 0) {
    return renderThread({ messages: [] });
  }
  return (
    <View style={styles.container}>
      <QueryView
        query={query}
        subject={t('thread.subject')}
        skeleton={
          <>
            <Skeleton
              width="50%"
              height={42}
              radius={radii.card}
              style={styles.question}
            />
            <SkeletonCard chartHeight={170} />
          </>
        }
      >
        {renderThread}
      </QueryView>
    </View>
  );
};

export default StoredThread;

const styles = StyleSheet.create({
  container: { flex: 1 },
  question: { alignSelf: 'flex-end' },
});
