import path from 'node:path';
import { expect } from '@playwright/test';
import { ARTIFACTS_DIRECTORY } from '../../dev/environment/paths.js';

const ANIMATION_DURATION_MS = 350;

/** Saves the current screen in the light and the dark theme. */
export const captureScreen = async (page, name) => {
  const { width } = page.viewportSize();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: path.join(
        ARTIFACTS_DIRECTORY,
        'screenshots',
        `${width}-${colorScheme}`,
        `${name}.png`,
      ),
    });
  }
};

/** Waits until `text` is visible, then saves the screen. */
export const captureWithText = async (page, name, text) => {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, name);
};
