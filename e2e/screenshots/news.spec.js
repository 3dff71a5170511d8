import { TEST_LOGINS } from '../../dev/testLogins.js';
import {
  enableAirplaneMode,
  openTab,
  pressButton,
  setReachability,
  signIn,
} from '../support/app.js';
import { createUser } from '../support/backend.js';
import { getFeedCards } from '../support/content.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen, captureWithText } from '../support/screenshots.js';

const openFeed = async (page, login) => {
  await signIn(page, login);
  await openTab(page, 'News');
};

test('news feed', async ({ page }) => {
  await openFeed(page, await createUser(TEST_LOGINS.everything));
  await expect(getFeedCards(page).first()).toBeVisible();
  await captureScreen(page, 'news-feed');

  await pressButton(page, 'Gouda');
  await pressButton(page, 'Filter by assessment');
  await captureWithText(page, 'news-assessments', 'All assessments');
  await page.getByRole('radio', { name: /^Bullish/ }).click();
  await captureWithText(page, 'news-filtered', 'Bullish news only');

  await pressButton(page, 'Show all');
  await pressButton(page, 'All');
  await enableAirplaneMode(page);
  await captureWithText(page, 'news-offline', /^Offline/);
  await getFeedCards(page).first().click();
  await captureWithText(page, 'news-article-offline', /need a connection/);
});

test('article', async ({ page }) => {
  await openFeed(page, await createUser(TEST_LOGINS.wheatAndCocoa));
  const articleRoute = new Promise(resolve =>
    page.route('**/articles/**', resolve),
  );
  await getFeedCards(page).first().click();
  await captureScreen(page, 'news-article-loading');
  await (await articleRoute).continue();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'news-article');
});

test('article that failed to load', async ({ page }) => {
  await openFeed(page, await createUser(TEST_LOGINS.wheatAndCocoa));
  await expect(getFeedCards(page).first()).toBeVisible();
  await setReachability(page, false);
  await getFeedCards(page).first().click();
  await expect(page.getByText(/need a connection/)).toBeVisible();
  await setReachability(page, true);
  await captureWithText(page, 'news-article-error', 'This page didn’t load');
});

test('next page, loading, failed and offline', async ({ page }) => {
  const pendingRoutes = [];
  await page.route(/\/api\/news\?.*cursor=/, route =>
    pendingRoutes.push(route),
  );
  await openFeed(page, await createUser(TEST_LOGINS.everything));
  const list = page.getByTestId('news-list');
  // A virtualized list grows while it scrolls, so one scroll does not reach its end.
  const captureFooter = async (footer, state) => {
    await expect(async () => {
      await list.evaluate(element => {
        element.scrollTop = element.scrollHeight;
      });
      await expect(footer).toBeInViewport({ timeout: 500 });
    }).toPass();
    await captureScreen(page, `news-next-page-${state}`);
  };

  await captureFooter(list.getByRole('progressbar'), 'loading');
  await Promise.all(pendingRoutes.map(route => route.fulfill({ status: 500 })));
  await captureFooter(list.getByText(/load older items/), 'error');
  await enableAirplaneMode(page);
  await captureFooter(list.getByText(/^Reconnect/), 'offline');
});

test('empty news feed', async ({ page, stub }) => {
  stub.state.news = [];
  await openFeed(page, TEST_LOGINS.wheatAndCocoa);
  await captureWithText(page, 'news-empty', 'No news yet');
  await pressButton(page, 'Cocoa');
  await captureWithText(page, 'news-no-match', 'No matching news');
});

test('news feed, loading and failed', async ({ page }) => {
  const feedRoute = new Promise(resolve => page.route('**/api/news', resolve));
  await openFeed(page, await createUser(TEST_LOGINS.everything));
  await captureScreen(page, 'news-loading');
  await (await feedRoute).fulfill({ status: 500 });
  await captureWithText(page, 'news-error', 'Something went wrong');
});
