import { TEST_LOGINS } from '../../dev/testLogins.js';
import { openTab, signIn } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { enableAppLock, resolvePrompt, setAppState } from '../support/lock.js';

test('acceptance check 6: app lock appears', async ({ page }) => {
  const wheatRow = page.getByRole('button', { name: /^Wheat/ }).first();
  const lockTitle = page.getByRole('heading', { name: 'Sheaf is locked' });
  await page.clock.install();
  await signIn(page, TEST_LOGINS.wheatAndCocoa);
  await enableAppLock(page);
  await openTab(page, 'Forecasts');
  const rowElement = await wheatRow.elementHandle();

  await setAppState(page, 'background');
  await page.clock.fastForward('02:00');
  await setAppState(page, 'active');
  await expect(lockTitle).toBeVisible();
  await expect(wheatRow).toHaveCount(0);
  expect(
    await rowElement.evaluate(row =>
      row.checkVisibility({ opacityProperty: true }),
    ),
  ).toBe(false);

  await resolvePrompt(page, 'success');
  await expect(lockTitle).toBeHidden();
  await expect(wheatRow).toBeVisible();
});
