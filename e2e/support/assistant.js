import { expect } from '@playwright/test';
import { openTab, pressButton, signIn } from './app.js';

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const getInput = page => page.getByLabel('Your question');

export const getLastAnswer = page => page.getByTestId('answer').last();

export const openAssistant = async (page, login) => {
  await signIn(page, login);
  await openTab(page, 'Assistant');
  await expect(page.getByTestId('starter')).toHaveCount(4);
};

export const sendQuestion = async (page, question) => {
  await getInput(page).fill(question);
  await pressButton(page, 'Send');
};

/** Sends `question` and waits until its answer has ended. */
export const askQuestion = async (page, question) => {
  await sendQuestion(page, question);
  await expect(page.getByTestId('question').last()).toHaveText(question);
  await expect(getButton(page, 'Send')).toBeVisible();
};

export const QUESTION = 'chart corn path';

export const openLatestConversation = async page => {
  await pressButton(page, 'Conversation history');
  await page.getByTestId('conversation-row').first().click();
};

/** Passes the chunks of each answer through `transformChunks`. */
export const transformAnswers = (stub, transformChunks) => {
  const { handleRequest } = stub;
  stub.handleRequest = request => {
    const response = handleRequest(request);
    return request.url === '/assistant/ask'
      ? { ...response, chunks: transformChunks(response.chunks) }
      : response;
  };
};

export const formatDelta = text =>
  `event:delta\ndata:${JSON.stringify({ text })}\n\n`;
