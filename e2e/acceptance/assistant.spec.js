import { createNumberedQuestions } from '../../dev/testing/storeConversation.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { openTab, pressButton } from '../support/app.js';
import {
  QUESTION,
  askQuestion,
  getButton,
  getInput,
  getLastAnswer,
  openAssistant,
  openLatestConversation,
  sendQuestion,
} from '../support/assistant.js';
import { callProvider, createUser } from '../support/backend.js';
import { expect, test } from '../support/fixtures.js';

const MAX_QUESTIONS_PER_HOUR = 30;

const openAsNewUser = async page => {
  const user = await createUser(TEST_LOGINS.everything);
  await openAssistant(page, user);
  return user;
};

/** Returns a handle to the set of texts that the first answer shows from now on. */
const recordAnswerTexts = page =>
  page.evaluateHandle(() => {
    const texts = new Set();
    new MutationObserver(() => {
      const element = document.querySelector('[data-testid="answer-text"]');
      if (element) {
        texts.add(element.textContent.trimEnd());
      }
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return texts;
  });

test('acceptance check 7: assistant draws a chart', async ({ page }) => {
  await openAsNewUser(page);
  const recording = await recordAnswerTexts(page);

  await askQuestion(page, QUESTION);

  const texts = await recording.evaluate(set => [...set]);
  expect(texts.length).toBeGreaterThan(5);
  expect(texts.filter(text => !texts.at(-1).startsWith(text))).toEqual([]);
  expect(texts.at(-1)).toMatch(/^Corn is forecast [^*]+EUR\/t/);
  const chart = page.getByTestId('answer-line-chart');
  await expect(chart).toBeInViewport();
  await expect(chart.getByTestId(/^chart-line-/)).toHaveCount(2);
  await expect(chart.getByTestId(/^chart-band-/)).toHaveCount(2);
});

test('the server answers every starter of a forecast with a chart', async ({
  page,
}) => {
  await openAsNewUser(page);
  await openTab(page, 'Forecasts');
  await page.getByRole('button', { name: /^Wheat,/ }).click();

  for (const index of [0, 1, 2, 3]) {
    await pressButton(page, 'Ask');
    await expect(getButton(page, 'What drives wheat?')).toBeVisible();
    await page.getByTestId('starter').nth(index).click();
    await expect(page.getByTestId('answer-chart')).toBeVisible();
    await openTab(page, 'Forecasts');
  }
});

test('each kind of source opens its screen', async ({ page }) => {
  await openAsNewUser(page);

  for (const [question, expectedHeading] of [
    [QUESTION, /^Corn/],
    ['How accurate has it been?', /^Track record/],
    ['Feed demand +10%', /^Reaction Lab/],
    ['Seasonal pattern', /^Seasonal Analysis/],
    ['Sum up the latest briefing', /^Week \d+/],
  ]) {
    await askQuestion(page, question);
    await getLastAnswer(page).getByRole('link').first().click();
    await expect(
      page.getByRole('heading', { name: expectedHeading }).first(),
    ).toBeVisible();
    await pressButton(page, 'Back');
  }
});

test('the Reaction Lab opens with the shock of its answer', async ({
  page,
}) => {
  await openAsNewUser(page);
  await askQuestion(page, 'Wheat if stocks fall 15%');
  const text = await page.getByTestId('answer-text').textContent();
  const [price] = /[\d.]+(?=\sEUR)/.exec(text);

  await page.getByRole('link', { name: /Reaction Lab/ }).click();

  await expect(getLastAnswer(page)).toBeHidden();
  await expect(
    page.getByText(price, { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
});

test('a retry after a lost response stores the question once', async ({
  page,
}) => {
  await openAsNewUser(page);
  await page.route(
    '**/api/assistant/ask',
    async route => route.fulfill({ response: await route.fetch(), body: '' }),
    { times: 1 },
  );
  await askQuestion(page, QUESTION);

  await pressButton(page, 'Retry');
  await expect(page.getByTestId('answer-chart')).toBeVisible();
  await pressButton(page, 'New conversation');
  await pressButton(page, 'Conversation history');

  await expect(page.getByTestId('conversation-row')).toHaveCount(1);
  await page.getByTestId('conversation-row').click();
  await expect(page.getByTestId('question')).toHaveText([QUESTION]);
});

test('the question after the hourly limit is refused and kept', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openAsNewUser(page);
  for (const question of createNumberedQuestions(MAX_QUESTIONS_PER_HOUR)) {
    await askQuestion(page, question);
  }

  await sendQuestion(page, QUESTION);

  await expect(
    page.getByText(/limit reached\. Ask again at \d+:\d\d/),
  ).toBeVisible();
  await expect(getInput(page)).toHaveValue(QUESTION);
});

test('a stored answer about a revoked commodity is withheld', async ({
  page,
}) => {
  const { id } = await openAsNewUser(page);
  await askQuestion(page, QUESTION);

  await callProvider('PATCH', `/users/${id}`, { revoke: ['CORN'] });
  await page.evaluate(() =>
    ['background', 'active'].forEach(window.sheafServices.appState.setState),
  );
  await expect(page.getByText(/^Your access changed/)).toBeVisible();
  await openLatestConversation(page);

  await expect(page.getByTestId('answer-text')).toHaveText(
    'Not included in your access.',
  );
  await expect(page.getByTestId('answer-chart')).toBeHidden();
});
