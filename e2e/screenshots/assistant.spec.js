import { TEST_LOGINS } from '../../dev/testLogins.js';
import { enableAirplaneMode, signIn } from '../support/app.js';
import {
  askQuestion,
  getButton,
  getInput,
  getLastAnswer,
  openAssistant,
  sendQuestion,
} from '../support/assistant.js';
import { createUser } from '../support/backend.js';
import { expect, test } from '../support/fixtures.js';
import { openForecast } from '../support/forecasts.js';
import { captureScreen } from '../support/screenshots.js';

const QUESTION_GROUPS = {
  prices: {
    forecast: 'chart corn path',
    'last-price': 'cocoa price',
    history: 'raw milk price history',
    probability: 'Chance that wheat is above 210?',
    revision: 'What changed for gouda?',
    accuracy: 'How accurate is the wheat forecast?',
    advice: 'Should I buy cream now?',
  },
  analysis: {
    drivers: 'What drives corn?',
    comparison: 'Compare dairy',
    spread: 'Spread between wheat and corn',
    ranking: 'Which market rises most?',
    uncertainty: 'Which is most uncertain?',
    reaction: 'Export demand +10% for wheat',
    seasonal: 'Seasonal pattern of corn',
  },
  text: {
    news: 'Any news on cocoa?',
    briefing: 'Sum up the latest briefing',
    'key-dates': 'What’s due this week?',
    help: 'Hello',
    unsupported: 'Gold price',
    clarification: 'What are the drivers?',
  },
};

const captureWhenVisible = async (locator, name) => {
  await expect(locator).toBeVisible();
  await captureScreen(locator.page(), `assistant-${name}`);
};

Object.entries(QUESTION_GROUPS).forEach(([groupName, questions]) => {
  test(`assistant answers: ${groupName}`, async ({ page }) => {
    await openAssistant(page, await createUser(TEST_LOGINS.everything));
    for (const [name, question] of Object.entries(questions)) {
      await askQuestion(page, question);
      await captureScreen(page, `assistant-answer-${name}`);
      const endButton = getButton(page, 'Scroll to the end');
      if (await endButton.isVisible()) {
        await endButton.click();
        await expect(endButton).toBeHidden();
        await captureScreen(page, `assistant-answer-${name}-end`);
      }
      await getButton(page, 'New conversation').click();
    }
  });
});

test('assistant composer', async ({ page }) => {
  await signIn(page, await createUser(TEST_LOGINS.everything));
  await openForecast(page, 'Soybean meal');
  await getButton(page, 'Ask').click();
  await captureWhenVisible(
    getButton(page, 'Chart soybean meal path'),
    'new-commodity',
  );
  await getButton(page, 'New conversation').click();
  await captureScreen(page, 'assistant-new');

  await getInput(page).fill('We buy wheat for three mills. '.repeat(68));
  await captureWhenVisible(page.getByText(/^Shorten/), 'too-long');
  await getInput(page).clear();
  await enableAirplaneMode(page);
  await captureWhenVisible(page.getByText(/needs a connection/), 'offline');
});

test('assistant faults', async ({ page, stub }) => {
  await openAssistant(page, TEST_LOGINS.everything);
  stub.faults.timeout = true;
  await sendQuestion(page, 'chart corn path');
  await captureWhenVisible(page.getByLabel('Preparing the answer'), 'sending');

  Object.assign(stub.faults, { timeout: false, stalledStream: true });
  await getButton(page, 'Stop').click();
  await getButton(page, 'Retry').click();
  await captureWhenVisible(getLastAnswer(page).getByText('EUR/t'), 'streaming');
  await getButton(page, 'Stop').click();
  await captureScreen(page, 'assistant-stopped');

  Object.assign(stub.faults, { stalledStream: false, cutStream: true });
  await getButton(page, 'Retry').click();
  await captureWhenVisible(page.getByText(/connection dropped/), 'failed');

  Object.assign(stub.faults, { cutStream: false, invalidChart: true });
  await getButton(page, 'Retry').click();
  await captureWhenVisible(getButton(page, 'Why?'), 'invalid-chart');

  stub.getUser(TEST_LOGINS.everything).conversations = [];
  await sendQuestion(page, 'and wheat?');
  await captureWhenVisible(page.getByText(/was deleted/), 'deleted');

  stub.faults.rateLimited = true;
  await getButton(page, 'Send').click();
  await captureWhenVisible(page.getByText(/limit reached/), 'limit-reached');
});

test('assistant history', async ({ page }) => {
  await openAssistant(page, await createUser(TEST_LOGINS.everything));
  await getButton(page, 'Conversation history').click();
  await captureWhenVisible(
    page.getByText('No conversations yet'),
    'history-empty',
  );

  await getButton(page, 'Ask a question').click();
  for (const question of [
    'chart corn path',
    'Compare soybean meal and rapeseed meal',
    'Any news on cocoa?',
  ]) {
    await getButton(page, 'New conversation').click();
    await askQuestion(page, question);
  }
  await getButton(page, 'Conversation history').click();
  await captureWhenVisible(getButton(page, 'Delete Corn outlook'), 'history');
  await getButton(page, 'Delete Corn outlook').click();
  await captureWhenVisible(getButton(page, 'Delete'), 'history-delete');
  await getButton(page, 'Cancel').click();

  await enableAirplaneMode(page);
  await captureScreen(page, 'assistant-history-offline');
  await page.getByTestId('conversation-row').last().click();
  await captureWhenVisible(
    page.getByText(/load this conversation/),
    'conversation-error',
  );
});

test('assistant history while loading', async ({ page, stub }) => {
  await openAssistant(page, TEST_LOGINS.everything);
  stub.faults.timeout = true;
  await getButton(page, 'Conversation history').click();
  await captureWhenVisible(page.getByRole('progressbar'), 'history-loading');
});
