// The shared fixture would fail on the error that React logs.
import { expect, test } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { openTab, signIn } from '../support/app.js';
import { captureScreen } from '../support/screenshots.js';

test('error boundary', async ({ page }) => {
  await signIn(page, TEST_LOGINS.wheatAndCocoa);
  // The More screen reads this service while rendering.
  await page.evaluate(() => delete window.sheafServices.deviceAuth);
  await openTab(page, 'More');
  await expect(page.getByRole('button', { name: 'Restart' })).toBeVisible();
  await captureScreen(page, 'crash');
});
