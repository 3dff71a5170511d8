import { TEST_LOGINS } from '../../dev/testLogins.js';
import { openTab, signIn } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { enableAppLock, resolvePrompt, setAppState } from '../support/lock.js';
import { captureScreen } from '../support/screenshots.js';

test.beforeEach(({ page }) => signIn(page, TEST_LOGINS.wheatAndCocoa));

test('app lock', async ({ page }) => {
  await enableAppLock(page);
  await setAppState(page, 'inactive');
  await expect(page.getByTestId('privacy-cover')).toBeVisible();
  await captureScreen(page, 'lock-privacy-cover');

  await page.reload();
  await expect(page.getByText('Sheaf is locked')).toBeVisible();
  await captureScreen(page, 'lock');

  await resolvePrompt(page, 'failed');
  await captureScreen(page, 'lock-failed');

  await page.evaluate(() => window.sheafServices.deviceAuth.setEnrolled(false));
  await page.getByRole('button', { name: 'Unlock' }).click();
  await captureScreen(page, 'lock-missing-key');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'lock-sign-out');
});

test('notification prompt and invalid link', async ({ page }) => {
  await openTab(page, 'Briefings');
  await expect(page.getByRole('button', { name: 'Notify me' })).toBeVisible();
  await captureScreen(page, 'notification-prompt');

  await page.evaluate(() =>
    window.sheafServices.linking.emitUrl('sheaf://briefings/3f2b'),
  );
  await captureScreen(page, 'link-invalid');
});
