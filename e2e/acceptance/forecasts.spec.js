import { TEST_LOGINS } from '../../dev/testLogins.js';
import { signIn } from '../support/app.js';
import { createUser } from '../support/backend.js';
import { expect, test } from '../support/fixtures.js';
import {
  dragAcrossFanChart,
  openForecast,
  saveBudget,
  scrollToHeading,
} from '../support/forecasts.js';

test('acceptance check 1: non-entitled commodities are hidden', async ({
  page,
}) => {
  await signIn(page, await createUser(TEST_LOGINS.wheatAndCocoa));

  await expect(page.getByTestId('forecast-row')).toHaveText([/Wheat/, /Cocoa/]);
});

test('acceptance check 2: fan chart renders correctly', async ({ page }) => {
  await signIn(page, await createUser(TEST_LOGINS.wheatAndCocoa));
  await openForecast(page, 'Wheat');

  await expect(page.getByTestId(/^chart-band-/)).toHaveCount(2);
  for (const testId of [
    'chart-band-outerBand',
    'chart-band-innerBand',
    'chart-line-median',
  ]) {
    await expect(page.getByTestId(testId).locator('path')).toBeVisible();
  }
  await expect(page.getByTestId('driver-bar')).toHaveCount(3);
});

test('acceptance check 3: invalid bands hide the forecast', async ({
  page,
  stub,
}) => {
  stub.faults.unorderedBands = true;
  await signIn(page, TEST_LOGINS.wheatAndCocoa);

  await expect(page.getByTestId('forecast-row')).toHaveText([/Cocoa/]);
  await expect(page.getByText('Wheat')).toBeHidden();
});

test('a horizontal drag moves the crosshair until it is released', async ({
  page,
}) => {
  await signIn(page, await createUser(TEST_LOGINS.wheatAndCocoa));
  await openForecast(page, 'Wheat');
  const readout = page.getByTestId('chart-readout');

  await dragAcrossFanChart(page, 0.2);
  await expect(readout).toContainText('History');

  await page.mouse.up();
  await expect(readout).toContainText('Median');
  await expect(page.getByTestId('chart-crosshair')).toBeHidden();
});

test('a budget price is stored on the server with its probability', async ({
  page,
}) => {
  await signIn(page, await createUser(TEST_LOGINS.wheatAndCocoa));
  await openForecast(page, 'Wheat');
  const [, median] = (
    await page.getByTestId('chart-readout').textContent()
  ).match(/Median([\d.]+)/);

  await scrollToHeading(page, 'Your budget price');
  await saveBudget(page, median);

  await expect(page.getByText('About 50%')).toBeVisible();
  await expect(page.getByTestId('chart-reference-line')).toHaveText(
    `Budget ${median}`,
  );
});

test('an upcoming date opens its briefing at Dates, with the commodity selected', async ({
  page,
}) => {
  await signIn(page, await createUser(TEST_LOGINS.everything));
  await openForecast(page, 'Rapeseed');
  await page
    .getByRole('button', { name: /^Oilseed crush statistics/ })
    .first()
    .click();

  await expect(
    page.getByRole('heading', { name: 'Dates', exact: true }),
  ).toBeInViewport();
  await expect(page.getByTestId('briefing-drivers')).toContainText('Rapeseed');
});
