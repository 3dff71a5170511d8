import { TEST_LOGINS } from '../../dev/testLogins.js';
import {
  enableAirplaneMode,
  openTab,
  pressButton,
  signIn,
} from '../support/app.js';
import { createUser } from '../support/backend.js';
import { openBriefing } from '../support/content.js';
import { test } from '../support/fixtures.js';
import { captureScreen, captureWithText } from '../support/screenshots.js';

const RICH_OVERVIEW = `## Exports set the tone

Offers firmed by **€4** after *two* tenders. See the [port report](https://news.example/ports). Raw <b>HTML</b> stays text.

1. Cover the nearby months
   - mills are short for March
   - feed buyers can wait
2. Review after the stocks report

| Port | This week | Last week | Change | Comment |
| --- | ---: | ---: | ---: | --- |
| Rouen | **231.50** | 227.25 | +1.9% | Loading queue of nine vessels |
| Constanța | 10,500 | 10,420 | +0.8% | Low water slows barges |

> Sellers are in no hurry.`;

const openList = async (page, login) => {
  await signIn(page, login);
  await openTab(page, 'Briefings');
};

test('briefing list', async ({ page }) => {
  await openList(page, await createUser(TEST_LOGINS.everything));
  await captureWithText(page, 'briefing-list-prompt', 'Not now');
  await pressButton(page, 'Not now');
  await captureScreen(page, 'briefing-list');
  await pressButton(page, 'Mark all as read');
  await enableAirplaneMode(page);
  await captureWithText(page, 'briefing-list-offline', /^Offline/);
});

test('briefing with 15 sections', async ({ page }) => {
  await openList(page, await createUser(TEST_LOGINS.everything));
  await openBriefing(page);
  await captureScreen(page, 'briefing-detail');
  await page.getByTestId('commodity-overview').first().click();
  await captureScreen(page, 'briefing-detail-expanded');

  for (const name of ['Forecast', 'Drivers', 'Dates', 'News']) {
    await pressButton(page, name);
    await captureScreen(page, `briefing-detail-${name.toLowerCase()}`);
  }
  await page
    .getByRole('button', { name: /^Commodity:/ })
    .first()
    .click();
  await captureScreen(page, 'briefing-detail-commodities');
});

test('briefing with one section, and its PDF', async ({ page }) => {
  await openList(
    page,
    await createUser({ ...TEST_LOGINS.wheatAndCocoa, entitlements: ['COCOA'] }),
  );
  await openBriefing(page, 1);
  await captureScreen(page, 'briefing-detail-single');

  const pdfRoute = new Promise(resolve => page.route('**/pdf', resolve));
  await pressButton(page, 'Share');
  await captureWithText(page, 'briefing-share-preparing', 'Preparing PDF…');
  await (await pdfRoute).abort();
  await captureWithText(page, 'briefing-share-interrupted', /didn’t finish/);
  await page.getByText(/didn’t finish/).waitFor({ state: 'hidden' });

  await enableAirplaneMode(page);
  await pressButton(page, 'Share');
  await captureWithText(page, 'briefing-share-offline', /Reconnect to share/);
});

test('briefing with rich text and no forecast', async ({ page, stub }) => {
  stub.state.briefings[0].overview = RICH_OVERVIEW;
  stub.state.forecasts = [];
  stub.state.news = [];
  await openList(page, TEST_LOGINS.wheatAndCocoa);
  await openBriefing(page);
  await captureScreen(page, 'briefing-detail-markdown');
  await page.getByRole('table').evaluate(table => table.scrollIntoView());
  await captureScreen(page, 'briefing-detail-table');
  await pressButton(page, 'Forecast');
  await captureScreen(page, 'briefing-detail-no-forecast');
});

test('unavailable briefings', async ({ page, stub }) => {
  const [withdrawn, notEntitled] = stub.state.briefings;
  stub.state.briefings = [{ ...notEntitled, sections: [] }];
  const openLink = ({ id }) =>
    page.evaluate(
      url => window.sheafServices.linking.emitUrl(url),
      `sheaf://briefings/${id}`,
    );

  await openList(page, TEST_LOGINS.wheatAndCocoa);
  await captureWithText(page, 'briefing-list-empty', 'No briefings yet');
  await openLink(withdrawn);
  await captureWithText(page, 'briefing-withdrawn', 'No longer available');
  await openLink(notEntitled);
  await captureWithText(page, 'briefing-not-entitled', /^Not included/);
});

test('briefing list, loading and failed', async ({ page }) => {
  const pendingRoutes = [];
  await page.route('**/api/briefings', route => pendingRoutes.push(route));
  await openList(page, await createUser(TEST_LOGINS.wheatAndCocoa));
  await captureScreen(page, 'briefing-list-loading');
  await Promise.all(pendingRoutes.map(route => route.fulfill({ status: 500 })));
  await captureWithText(page, 'briefing-list-error', 'Something went wrong');
});

test('briefing, loading', async ({ page }) => {
  await page.route('**/api/briefings/*', () => {});
  await openList(page, await createUser(TEST_LOGINS.wheatAndCocoa));
  await page.getByTestId('briefing-card').first().click();
  await captureScreen(page, 'briefing-detail-loading');
});
