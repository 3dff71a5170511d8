import { skipToken } from '@reduxjs/toolkit/query';

import { useGetConversationQuery } from '../../../store/endpoints/conversations';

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

/**
 * Returns all `messages` of `thread`. If it was opened from the history, those
 * up to `lastStoredId` come from `query`.
 */
export const useThreadMessages = ({
  isFromHistory,
  conversationId,
  messages: newMessages,
}) => {
  const query = useGetConversationQuery(
    isFromHistory ? conversationId : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  const storedMessages = omitRepeatedMessages(
    query.currentData?.messages ?? [],
    newMessages,
  );
  return {
    query,
    lastStoredId: storedMessages.at(-1)?.id,
    messages: [...storedMessages, ...newMessages],
  };
};
