import { createId } from '../stub-server/fixtures/ids';
import { TEST_LOGINS } from '../testLogins';

/** Stores a conversation with one answer for the default test login. */
export const addConversation = (server, messageFields) => {
  const createdAt = new Date().toISOString();
  const conversation = {
    id: createId('conversation', 0),
    title: 'Cocoa forecast',
    createdAt,
    messages: [
      {
        id: createId('message', 0),
        role: 'assistant',
        status: 'done',
        text: 'Cocoa is forecast lower.',
        chart: null,
        sources: [],
        suggestions: [],
        createdAt,
        ...messageFields,
      },
    ],
  };
  server.getUser(TEST_LOGINS.everything).conversations.push(conversation);
  return conversation;
};
