import { TEST_LOGINS } from '../../dev/testLogins.js';
import { openTab, pressButton, signIn } from '../support/app.js';
import { createUser } from '../support/backend.js';
import { getFeedCards } from '../support/content.js';
import { expect, test } from '../support/fixtures.js';

test.beforeEach(async ({ page }) => {
  await signIn(page, await createUser(TEST_LOGINS.everything));
  await openTab(page, 'News');
});

test('the commodity filter leaves only that commodity’s news', async ({
  page,
}) => {
  await pressButton(page, 'Cocoa');

  await expect(getFeedCards(page).first()).toContainText('Cocoa');
  await expect(getFeedCards(page).filter({ hasNotText: 'Cocoa' })).toHaveCount(
    0,
  );
});

test('scrolling loads the next page', async ({ page }) => {
  let nextPage;
  page.on('response', async response => {
    if (response.url().includes('/news?cursor=')) {
      nextPage ??= await response.json();
    }
  });
  await getFeedCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await page.getByTestId('news-list').innerText()).toContain(
      nextPage.items[0].headline,
    );
  }).toPass({ intervals: [200] });
});

test('an article loads without the user’s credentials', async ({ page }) => {
  const request = page.waitForRequest('**/articles/**');

  await getFeedCards(page).first().click();

  const headline = await page.frameLocator('iframe').locator('h1').innerText();
  await expect(page.getByRole('heading', { name: headline })).toBeVisible();
  expect(await (await request).allHeaders()).not.toHaveProperty(
    'authorization',
  );
});
