import { TEST_LOGINS } from '../../dev/testLogins.js';
import { enableAirplaneMode, pressButton, signIn } from '../support/app.js';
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
      await pressButton(page, 'New conversation');
    }
  });
});

test('assistant composer', async ({ page }) => {
  await signIn(page, await createUser(TEST_LOGINS.everything));
  await openForecast(page, 'Soybean meal');
  await pressButton(page, 'Ask');
  await captureWhenVisible(
    getButton(page, 'Chart soybean meal path'),
    'new-commodity',
  );
  await pressButton(page, 'New conversation');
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
  await pressButton(page, 'Stop');
  await pressButton(page, 'Retry');
  await captureWhenVisible(getLastAnswer(page).getByText('EUR/t'), 'streaming');
  await pressButton(page, 'Stop');
  await captureScreen(page, 'assistant-stopped');

  Object.assign(stub.faults, { stalledStream: false, cutStream: true });
  await pressButton(page, 'Retry');
  await captureWhenVisible(page.getByText(/connection dropped/), 'failed');

  Object.assign(stub.faults, { cutStream: false, invalidChart: true });
  await pressButton(page, 'Retry');
  await captureWhenVisible(getButton(page, 'Why?'), 'invalid-chart');

  stub.getUser(TEST_LOGINS.everything).conversations = [];
  await sendQuestion(page, 'and wheat?');
  await captureWhenVisible(page.getByText(/was deleted/), 'deleted');

  stub.faults.rateLimited = true;
  await pressButton(page, 'Send');
  await captureWhenVisible(page.getByText(/limit reached/), 'limit-reached');
});

test('assistant history', async ({ page }) => {
  await openAssistant(page, await createUser(TEST_LOGINS.everything));
  await pressButton(page, 'Conversation history');
  await captureWhenVisible(
    page.getByText('No conversations yet'),
    'history-empty',
  );

  await pressButton(page, 'Ask a question');
  for (const question of [
    'chart corn path',
    'Compare soybean meal and rapeseed meal',
    'Any news on cocoa?',
  ]) {
    await pressButton(page, 'New conversation');
    await askQuestion(page, question);
  }
  await pressButton(page, 'Conversation history');
  await captureWhenVisible(getButton(page, 'Delete Corn outlook'), 'history');
  await pressButton(page, 'Delete Corn outlook');
  await captureWhenVisible(getButton(page, 'Delete'), 'history-delete');
  await pressButton(page, 'Cancel');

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
  await pressButton(page, 'Conversation history');
  await captureWhenVisible(page.getByRole('progressbar'), 'history-loading');
});
