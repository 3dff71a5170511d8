import {
  createNumberedQuestions,
  storeConversation,
} from '../../dev/testing/storeConversation.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { pressButton } from '../support/app.js';
import {
  QUESTION,
  askQuestion,
  formatDelta,
  getButton,
  getLastAnswer,
  openAssistant,
  openLatestConversation,
  sendQuestion,
  transformAnswers,
} from '../support/assistant.js';
import { expect, test } from '../support/fixtures.js';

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
