import { TEST_LOGINS } from '../../dev/testLogins.js';
import { enableAirplaneMode, openTab, signIn } from '../support/app.js';
import { callProvider, createUser } from '../support/backend.js';
import { getFeedCards, openBriefing } from '../support/content.js';
import { expect, test } from '../support/fixtures.js';

const getForecastRows = page => page.getByTestId('forecast-row');

/** Inactive tabs stay in the document, behind the active one. */
const getBanner = page =>
  page
    .getByText(/^Offline – data as of .+\.$/)
    .and(page.locator(':not([aria-hidden="true"] *)'));

const listStoredKeys = (page, serviceName) =>
  page.evaluate(name => window.sheafServices[name].getAllKeys(), serviceName);

const returnToForeground = page =>
  page.evaluate(() =>
    ['background', 'active'].forEach(window.sheafServices.appState.setState),
  );

/** Signs a new user in, and waits until the prefetched briefings are stored. */
const loadContent = async page => {
  const user = await createUser(TEST_LOGINS.wheatAndCocoa);
  await signIn(page, user);
  await expect
    .poll(async () =>
      (await listStoredKeys(page, 'storage')).filter(key =>
        key.includes('getBriefing'),
      ),
    )
    .toHaveLength(4);
  return user;
};

test('acceptance check 5: offline cache works', async ({ page }) => {
  await loadContent(page);

  await enableAirplaneMode(page);
  await page.reload();

  await expect(getForecastRows(page)).toHaveText([/Wheat/, /Cocoa/]);
  await expect(getBanner(page)).toBeVisible();

  await openTab(page, 'Briefings');
  await expect(page.getByTestId('briefing-card').first()).toBeVisible();
  await expect(getBanner(page)).toBeVisible();

  await openBriefing(page);
  await expect(page.getByTestId('fan-chart')).toBeVisible();
  await expect(getBanner(page)).toBeVisible();

  await openTab(page, 'News');
  await expect(getFeedCards(page).first()).toBeVisible();
  await expect(getBanner(page)).toBeVisible();

  await openTab(page, 'Assistant');
  await expect(page.getByLabel('Your question')).not.toBeEditable();
});

test('a relaunch revalidates the stored forecasts with their ETag', async ({
  page,
}) => {
  await loadContent(page);
  const response = page.waitForResponse('**/api/forecasts');

  await page.reload();

  expect((await response).status()).toBe(304);
  await expect(getForecastRows(page)).toHaveCount(2);
});

test('a revoked commodity leaves the screen and the storage', async ({
  page,
}) => {
  const { id } = await loadContent(page);
  const isCocoaStored = () =>
    page.evaluate(() => JSON.stringify(localStorage).includes('COCOA'));
  expect(await isCocoaStored()).toBe(true);

  await callProvider('PATCH', `/users/${id}`, { revoke: ['COCOA'] });
  await returnToForeground(page);

  await expect(getForecastRows(page)).toHaveText([/Wheat/]);
  await expect.poll(isCocoaStored).toBe(false);
});

test('a disabled account returns to Sign-in', async ({ page }) => {
  const { id } = await loadContent(page);

  await callProvider('PATCH', `/users/${id}`, { isDisabled: true });
  await returnToForeground(page);

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(getForecastRows(page)).toHaveCount(0);
});

test('an offline sign-out reaches the server after reconnecting', async ({
  page,
}) => {
  await loadContent(page);
  await enableAirplaneMode(page);
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect
    .poll(() => listStoredKeys(page, 'storage'))
    .toEqual(['store/device']);

  await page.unrouteAll();
  const response = page.waitForResponse('**/api/auth/logout');
  await page.evaluate(() => window.sheafServices.network.setReachability(true));

  expect((await response).status()).toBe(204);
  await expect.poll(() => listStoredKeys(page, 'secureStorage')).toEqual([]);
});
