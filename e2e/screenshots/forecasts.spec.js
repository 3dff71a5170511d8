import { createLatestForecasts } from '../../dev/stub-server/fixtures/forecasts.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { enableAirplaneMode, pressButton, signIn } from '../support/app.js';
import { createUser } from '../support/backend.js';
import { expect, test } from '../support/fixtures.js';
import {
  dragAcrossFanChart,
  openForecast,
  saveBudget,
  scrollToHeading,
} from '../support/forecasts.js';
import { captureScreen, captureWithText } from '../support/screenshots.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const openLink = (page, url) =>
  page.evaluate(link => window.sheafServices.linking.emitUrl(link), url);

const scrollToTop = (page, testId) =>
  page.getByTestId(testId).evaluate(element => {
    element.scrollTop = 0;
  });

test('forecast list', async ({ page }) => {
  await signIn(page, await createUser(TEST_LOGINS.everything));
  for (const name of ['Cocoa', 'Wheat']) {
    await openForecast(page, name);
    await pressButton(page, 'Add to favourites');
    await pressButton(page, 'Back');
  }
  await scrollToTop(page, 'forecast-list');
  await captureWithText(page, 'forecast-list', 'Favourites');

  await pressButton(page, 'Dairy');
  await captureWithText(page, 'forecast-list-category', 'Gouda');
  await pressButton(page, 'Sort');
  await captureWithText(page, 'forecast-list-sort', 'Sort by');
  await pressButton(page, 'Close');

  await pressButton(page, 'Search');
  await page.getByLabel('Search markets').fill('mea');
  await captureWithText(page, 'forecast-list-search', 'Rapeseed meal');
  await page.getByLabel('Search markets').fill('barley');
  await captureWithText(page, 'forecast-list-no-match', 'No matching forecast');
});

test('forecast detail', async ({ page }) => {
  await signIn(page, await createUser(TEST_LOGINS.noSeasonal));
  await openForecast(page, 'Wheat');
  await captureScreen(page, 'forecast-detail');

  await page.getByRole('radio', { name: '26 weeks' }).click();
  await scrollToTop(page, 'forecast-detail');
  await dragAcrossFanChart(page, 0.7);
  await captureScreen(page, 'forecast-detail-crosshair');
  await page.mouse.up();

  await pressButton(page, 'How to read this chart');
  await captureWithText(page, 'forecast-detail-guide', /8 times in 10/);
  await pressButton(page, 'Close');
  await pressButton(page, 'Table');
  await captureWithText(page, 'forecast-detail-table', 'Share as CSV');
  await pressButton(page, 'Close');

  await scrollToHeading(page, 'Drivers');
  await captureScreen(page, 'forecast-detail-revision');
  await scrollToHeading(page, 'Track record');
  await captureScreen(page, 'forecast-detail-tools');
  await scrollToHeading(page, 'Latest news');
  await captureScreen(page, 'forecast-detail-news');
});

test('budget price', async ({ page }) => {
  await signIn(page, await createUser(TEST_LOGINS.everything));
  await openForecast(page, 'Beef');
  const [, p75] = (await page.getByTestId('chart-readout').textContent()).match(
    /\d–(\d+)/,
  );
  await scrollToHeading(page, 'Your budget price');
  await captureScreen(page, 'forecast-budget-empty');

  await saveBudget(page, '0');
  await captureWithText(page, 'forecast-budget-invalid', /above zero/);
  await saveBudget(page, '4,500');
  await captureWithText(
    page,
    'forecast-budget-confirmation',
    /more than double/,
  );
  await pressButton(page, 'Save it');
  await captureWithText(page, 'forecast-budget-outside', 'Under 10%');
  await page.getByRole('switch').click();
  await expect(page.getByTestId('chart-readout')).toBeInViewport();
  await captureScreen(page, 'forecast-budget-outside-chart');

  await page.getByRole('switch').click();
  await saveBudget(page, p75);
  await captureWithText(page, 'forecast-budget-saved', /^About/);
  await page.getByRole('switch').click();
  await expect(page.getByTestId('chart-readout')).toBeInViewport();
  await captureScreen(page, 'forecast-budget-saved-chart');
});

test('track record and superseded forecast', async ({ page }) => {
  await signIn(page, await createUser(TEST_LOGINS.wheatAndCocoa));
  await captureWithText(page, 'forecast-list-two-markets', 'Cocoa');
  await openForecast(page, 'Cocoa');
  await pressButton(page, 'See past forecasts');
  await captureWithText(page, 'track-record', 'Forecast against actual');

  const outcomeRow = page.getByTestId('outcome-row').nth(3);
  await outcomeRow.scrollIntoViewIfNeeded();
  await captureScreen(page, 'track-record-list');
  await outcomeRow.click();
  await captureWithText(page, 'forecast-superseded', 'What happened');
  await scrollToHeading(page, 'What happened');
  await captureScreen(page, 'forecast-superseded-outcomes');
});

test('weak and short track records', async ({ page }) => {
  await page.route('**/forecast-accuracy', async route => {
    const accuracy = await (await route.fetch()).json();
    const [short, medium] = accuracy.horizons;
    Object.assign(short, {
      outcomeCount: 3,
      outcomes: short.outcomes.slice(-3),
    });
    Object.assign(medium, { mapePct: 6.2, naiveMapePct: 5 });
    await route.fulfill({ json: accuracy });
  });
  await signIn(page, await createUser(TEST_LOGINS.wheatAndCocoa));
  await openForecast(page, 'Wheat');
  await scrollToHeading(page, 'Track record');
  await captureWithText(page, 'track-record-worse', /would have been closer/);

  await pressButton(page, 'See past forecasts');
  await page.getByRole('radio', { name: '4 weeks' }).click();
  await captureWithText(page, 'track-record-too-few', /Too few outcomes/);
});

test('monthly, stepped and high prices', async ({ page }) => {
  await signIn(page, await createUser(TEST_LOGINS.everything));
  for (const [name, suffix] of [
    ['Raw milk', 'monthly'],
    ['Pork', 'low-price'],
    ['Cream', 'high-price'],
  ]) {
    await openForecast(page, name);
    await captureScreen(page, `forecast-series-${suffix}`);
    await pressButton(page, 'Back');
  }
});

test('stale, first, flat, gappy and missing forecasts', async ({
  page,
  stub,
}) => {
  const [staleWheat] = createLatestForecasts(Date.now() - 20 * DAY_MS);
  const [, corn, oats] = stub.state.forecasts;
  staleWheat.history = staleWheat.history.filter(
    (_, index) => index < 92 || index === 95 || index > 98,
  );
  stub.state.forecasts = [
    staleWheat,
    { ...corn, history: [], revision: null },
    {
      ...oats,
      history: oats.history.map(({ date }) => ({
        date,
        value: oats.lastPrice,
      })),
    },
  ];
  await signIn(page, TEST_LOGINS.everything);
  await captureWithText(page, 'forecast-list-stale', '20 days old');

  await openForecast(page, 'Wheat');
  await captureScreen(page, 'forecast-series-stale-with-gaps');
  await pressButton(page, 'Back');
  await openForecast(page, 'Oats');
  await captureScreen(page, 'forecast-series-flat');
  await pressButton(page, 'Back');
  await openForecast(page, 'Corn');
  await captureScreen(page, 'forecast-series-no-history');
  await scrollToHeading(page, 'First forecast');
  await captureScreen(page, 'forecast-state-first');

  await openLink(page, 'sheaf://forecasts/COCOA');
  await captureWithText(page, 'forecast-state-missing', 'No forecast yet');
  await openLink(page, 'sheaf://forecasts/BARLEY');
  await captureWithText(
    page,
    'forecast-state-not-entitled',
    'Not included in your access.',
  );
});

test('loading, failed, empty and offline list', async ({ page, stub }) => {
  let resolveRoute;
  const pendingRoute = new Promise(resolve => {
    resolveRoute = resolve;
  });
  await page.route('**/api/forecasts', resolveRoute, { times: 1 });
  await signIn(page, TEST_LOGINS.wheatAndCocoa);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'forecast-list-loading');

  await (
    await pendingRoute
  ).fulfill({
    status: 500,
    json: { code: 'internal', message: 'internal error' },
  });
  await captureWithText(page, 'forecast-list-error', 'Retry');

  const { forecasts } = stub.state;
  stub.state.forecasts = [];
  await pressButton(page, 'Retry');
  await captureWithText(page, 'forecast-list-empty', 'No forecasts yet');

  stub.state.forecasts = forecasts;
  await page.reload();
  await expect(page.getByTestId('forecast-row')).toHaveCount(2);
  await enableAirplaneMode(page);
  await captureWithText(page, 'forecast-list-offline', /^Offline/);
  await openForecast(page, 'Wheat');
  await captureScreen(page, 'forecast-state-offline');
  await scrollToHeading(page, 'Your budget price');
  await captureScreen(page, 'forecast-state-offline-cards');
});
