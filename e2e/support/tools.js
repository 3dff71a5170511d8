import { expect } from '@playwright/test';
import { openTab } from './app.js';

export const openTool = async (page, name) => {
  await openTab(page, 'More');
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
};

export const waitForResult = page =>
  expect(page.getByTestId('tool-result')).toHaveCSS('opacity', '1');

export const selectCommodity = async (page, name) => {
  await page.getByRole('button', { name: /^Commodity,/ }).click();
  await page.getByRole('radio', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
};

export const submitField = async (page, label, text) => {
  const field = page.getByLabel(label, { exact: true });
  await field.fill(text);
  await field.press('Enter');
};

/** Drags from the centre of an element to `widthRatio` and keeps the button down. */
export const dragHorizontally = async (page, testId, widthRatio) => {
  const element = page.getByTestId(testId);
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * widthRatio, y + height / 2, { steps: 5 });
};
