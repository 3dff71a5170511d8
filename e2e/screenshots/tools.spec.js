import { TEST_LOGINS } from '../../dev/testLogins.js';
import { enableAirplaneMode, pressButton, signIn } from '../support/app.js';
import { createUser } from '../support/backend.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen, captureWithText } from '../support/screenshots.js';
import {
  dragHorizontally,
  openTool,
  selectCommodity,
  submitField,
  waitForResult,
} from '../support/tools.js';

const SHOCK_LABEL = 'Shock in percent';

const captureResult = async (page, name) => {
  await waitForResult(page);
  await captureScreen(page, name);
};

const scrollIntoView = (locator, block) =>
  locator.evaluate((element, options) => element.scrollIntoView(options), {
    block,
  });

test('Reaction Lab results', async ({ page }) => {
  await signIn(page, await createUser(TEST_LOGINS.everything));
  await openTool(page, 'Reaction Lab');
  await captureResult(page, 'reaction');

  await submitField(page, 'Volume', '500');
  await scrollIntoView(page.getByTestId('cost-result'), 'center');
  await captureResult(page, 'reaction-cost');

  await dragHorizontally(page, 'shock-slider', 0.2);
  await captureScreen(page, 'reaction-dragging');
  await page.mouse.up();

  await selectCommodity(page, 'Pork');
  await waitForResult(page);
  await dragHorizontally(page, 'reaction-chart', 0.3);
  await captureScreen(page, 'reaction-crosshair');
  await page.mouse.up();

  await selectCommodity(page, 'Cream');
  await submitField(page, SHOCK_LABEL, '42,5');
  await captureResult(page, 'reaction-unavailable-driver');
  await submitField(page, SHOCK_LABEL, '70');
  await captureScreen(page, 'reaction-invalid-shock');
  await submitField(page, SHOCK_LABEL, '0');
  await scrollIntoView(page.getByTestId('reaction-chart'), 'center');
  await captureResult(page, 'reaction-zero-shock');
});

test('Reaction Lab without a result', async ({ page, stub }) => {
  const [wheat] = stub.state.forecasts;
  wheat.drivers = [{ name: 'Weather', direction: 'up', contribution: 0.2 }];
  stub.state.forecasts = [wheat];
  await signIn(page, TEST_LOGINS.everything);
  await openTool(page, 'Reaction Lab');
  await captureWithText(page, 'reaction-no-driver', 'No driver to shock');
  await selectCommodity(page, 'Corn');
  await captureWithText(page, 'reaction-no-forecast', 'No forecast yet');
});

test('Seasonal Analysis results', async ({ page }) => {
  await signIn(page, await createUser(TEST_LOGINS.everything));
  await openTool(page, 'Seasonal Analysis');
  await captureResult(page, 'seasonal');

  await page.getByRole('button', { name: /^July,/ }).click();
  await scrollIntoView(page.getByTestId('month-detail'), 'center');
  await captureScreen(page, 'seasonal-months');

  await selectCommodity(page, 'Raw milk');
  await captureResult(page, 'seasonal-monthly-prices');
  await selectCommodity(page, 'Milk powder');
  await captureResult(page, 'seasonal-weak-pattern');

  await selectCommodity(page, 'Pork');
  await pressButton(page, 'Trend');
  await page.getByRole('radio', { name: 'Prices' }).click();
  await dragHorizontally(page, 'seasonal-chart', 0.4);
  await captureResult(page, 'seasonal-prices');
});

test('Seasonal Analysis with incomplete history', async ({
  page,
  stub: _stub,
}) => {
  await signIn(page, TEST_LOGINS.everything);
  await openTool(page, 'Seasonal Analysis');
  await captureResult(page, 'seasonal-mid-year');
  await selectCommodity(page, 'Rice');
  await captureResult(page, 'seasonal-short-history');
  await selectCommodity(page, 'Milk powder');
  await captureResult(page, 'seasonal-no-pattern');
  await selectCommodity(page, 'Oats');
  await scrollIntoView(page.getByTestId('seasonal-chart'), 'center');
  await captureResult(page, 'seasonal-no-overlay');
  await selectCommodity(page, 'Mozzarella');
  await captureWithText(
    page,
    'seasonal-too-little-history',
    'Too little history',
  );
});

for (const [route, title] of [
  ['reaction', 'Reaction Lab'],
  ['seasonal', 'Seasonal Analysis'],
]) {
  test(`${title} loading, failed, offline and method`, async ({ page }) => {
    await signIn(page, await createUser(TEST_LOGINS.everything));
    const pendingRoute = new Promise(resolve =>
      page.route(`**/api/${route}`, resolve),
    );
    await openTool(page, title);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${route}-loading`);

    await (await pendingRoute).fulfill({ status: 500 });
    await captureWithText(page, `${route}-error`, 'Something went wrong');
    await enableAirplaneMode(page);
    await captureWithText(page, `${route}-offline`, 'You’re offline');
    await pressButton(page, 'How it works');
    await captureWithText(page, `${route}-method`, 'How it works');
  });

  test(`${title} locked`, async ({ page }) => {
    await signIn(page, await createUser(TEST_LOGINS.wheatAndCocoa));
    await openTool(page, title);
    await captureWithText(page, `${route}-locked`, 'Contact your provider');
  });
}
