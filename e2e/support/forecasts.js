import { expect } from '@playwright/test';

/** The collapsed header and a card's top padding. */
const HEADING_SCROLL_MARGIN = '143px';

export const openForecast = async (page, commodityName) => {
  await page
    .getByRole('button', { name: new RegExp(`^${commodityName},`) })
    .click();
  await expect(page.getByTestId('fan-chart')).toBeVisible();
};

export const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name }).evaluate((heading, margin) => {
    heading.style.scrollMarginTop = margin;
    heading.scrollIntoView();
  }, HEADING_SCROLL_MARGIN);

/** Drags to `widthRatio` of the chart's width and keeps the button down. */
export const dragAcrossFanChart = async (page, widthRatio) => {
  const { x, y, width } = await page.getByTestId('fan-chart').boundingBox();
  await page.mouse.move(x + width * 0.45, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + width * widthRatio, y + 40, { steps: 5 });
};

export const saveBudget = async (page, text) => {
  await page.getByLabel(/^Budget price/).fill(text);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
};
