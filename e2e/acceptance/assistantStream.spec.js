import { TEST_LOGINS } from '../../dev/testLogins.js';
import { pressButton } from '../support/app.js';
import {
  QUESTION,
  askQuestion,
  formatDelta,
  getButton,
  getLastAnswer,
  openAssistant,
  sendQuestion,
  transformAnswers,
} from '../support/assistant.js';
import { expect, test } from '../support/fixtures.js';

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
