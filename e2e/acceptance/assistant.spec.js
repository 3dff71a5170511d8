import {
  createNumberedQuestions,
  storeConversation,
} from '../../dev/testing/storeConversation.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { openTab, pressButton } from '../support/app.js';
import {
  askQuestion,
  getButton,
  getInput,
  getLastAnswer,
  openAssistant,
  sendQuestion,
} from '../support/assistant.js';
import { callProvider, createUser } from '../support/backend.js';
import { expect, test } from '../support/fixtures.js';

const QUESTION = 'chart corn path';
const MAX_QUESTIONS_PER_HOUR = 30;

const openAsNewUser = async page => {
  const user = await createUser(TEST_LOGINS.everything);
  await openAssistant(page, user);
  return user;
};

const openLatestConversation = async page => {
  await pressButton(page, 'Conversation history');
  await page.getByTestId('conversation-row').first().click();
};

/** Passes the chunks of each answer through `transformChunks`. */
const transformAnswers = (stub, transformChunks) => {
  const { handleRequest } = stub;
  stub.handleRequest = request => {
    const response = handleRequest(request);
    return request.url === '/assistant/ask'
      ? { ...response, chunks: transformChunks(response.chunks) }
      : response;
  };
};

const formatDelta = text => `event:delta\ndata:${JSON.stringify({ text })}\n\n`;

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

test('text survives a chunk boundary after each byte of "€"', async ({
  page,
  stub,
}) => {
  const bytes = Buffer.from(formatDelta('Above **€7.20** per kg'));
  const index = bytes.indexOf('€');
  transformAnswers(stub, chunks => [
    chunks[0],
    bytes.subarray(0, index + 1),
    bytes.subarray(index + 1, index + 2),
    bytes.subarray(index + 2),
    chunks.at(-1),
  ]);
  await openAssistant(page, TEST_LOGINS.everything);

  await askQuestion(page, QUESTION);

  await expect(page.getByTestId('answer-text')).toHaveText(
    'Above €7.20 per kg',
  );
});

test('a stalled stream fails after 60 s', async ({ page, stub }) => {
  await page.clock.install();
  await openAssistant(page, TEST_LOGINS.everything);
  stub.faults.stalledStream = true;
  await sendQuestion(page, QUESTION);
  await expect(getLastAnswer(page)).toContainText('EUR/t');

  await page.clock.fastForward(60_000);

  await expect(page.getByRole('alert')).toContainText('taking too long');
  await expect(getButton(page, 'Retry')).toBeVisible();
});

test('a cut stream is completed by Retry', async ({ page, stub }) => {
  await openAssistant(page, TEST_LOGINS.everything);
  stub.faults.cutStream = true;
  await askQuestion(page, QUESTION);
  await expect(page.getByRole('alert')).toContainText('connection dropped');

  stub.faults.cutStream = false;
  await pressButton(page, 'Retry');

  await expect(page.getByTestId('answer-chart')).toBeVisible();
  await expect(page.getByTestId('answer')).toHaveCount(1);
});

test.describe('a long conversation on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  const getLastTag = page => getLastAnswer(page).getByText(/· Forecast ·/);

  const getScrollOffset = page =>
    page.getByTestId('thread').evaluate(thread => thread.scrollTop);

  const scrollToTop = async page => {
    await page.mouse.move(160, 250);
    await expect(async () => {
      await page.mouse.wheel(0, -10_000);
      expect(await getScrollOffset(page)).toBe(0);
    }).toPass();
  };

  test.beforeEach(async ({ page, stub }) => {
    storeConversation(stub, createNumberedQuestions(100));
    await openAssistant(page, TEST_LOGINS.everything);
    await openLatestConversation(page);
    await expect(page.getByTestId('question').last()).toHaveText(
      'Question 100',
    );
    await expect(getLastTag(page)).toBeInViewport();
  });

  test('keeps the start of a tall answer in view', async ({ page }) => {
    await scrollToTop(page);

    await askQuestion(page, QUESTION);

    await expect(
      getLastAnswer(page).getByTestId('answer-chart'),
    ).toBeInViewport();
    await expect(getLastTag(page)).toBeInViewport({ ratio: 1 });
  });

  test('scrolls to the end of the answer on request', async ({ page }) => {
    await pressButton(page, 'Scroll to the end');

    await expect(
      getLastAnswer(page).getByText(/not investment advice/),
    ).toBeInViewport({ ratio: 1 });
  });

  test('does not follow an answer after the user scrolled up', async ({
    page,
    stub,
  }) => {
    transformAnswers(stub, ([start, ...otherChunks]) => [
      start,
      ...Array(40).fill(formatDelta('More text. ')),
      ...otherChunks,
    ]);
    await sendQuestion(page, QUESTION);
    await expect(page.getByText(/^(More text\. ){5}/)).toBeInViewport();

    await scrollToTop(page);

    await expect(getButton(page, 'Send')).toBeVisible();
    expect(await getScrollOffset(page)).toBe(0);
  });

  test('shows earlier messages on request', async ({ page }) => {
    await pressButton(page, 'Show earlier messages');

    await expect(page.getByText('Question 95')).toBeAttached();
    await expect(page.getByText('Question 100')).not.toBeInViewport();
  });
});
