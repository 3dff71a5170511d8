import { randomUUID } from 'node:crypto';
import { TEST_LOGINS } from '../testLogins.js';

/** Asks `questions` in one new conversation on the stub API, as another phone would. */
export const storeConversation = (api, questions) => {
  const login = TEST_LOGINS.everything;
  const { accessToken } = api.createSession(login);
  const getLatestConversation = () => api.getUser(login).conversations[0];
  questions.forEach((question, index) =>
    api.handleRequest({
      method: 'POST',
      url: '/assistant/ask',
      headers: { authorization: `Bearer ${accessToken}` },
      body: JSON.stringify({
        question,
        requestId: randomUUID(),
        conversationId: index > 0 ? getLatestConversation().id : undefined,
      }),
    }),
  );
  return getLatestConversation();
};

export const createNumberedQuestions = count =>
  Array.from({ length: count }, (_, index) => `Question ${index + 1}`);
