import { expect } from '@playwright/test';

/** Opens the briefing at `index` of the list, which must be on screen. */
export const openBriefing = async (page, index = 0) => {
  await page.getByTestId('briefing-card').nth(index).click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
};

export const getFeedCards = page =>
  page.getByTestId('news-list').getByTestId('news-card');
