import { expect } from '@playwright/test';
import { openTab } from './app.js';

/** Turns the lock on. Later prompts stay open until `resolvePrompt`. */
export const enableAppLock = async page => {
  await openTab(page, 'More');
  const lockSwitch = page.getByRole('switch', { name: /App lock/ });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await page.evaluate(() =>
    window.sheafServices.deviceAuth.setOutcome('pending'),
  );
};

export const setAppState = (page, state) =>
  page.evaluate(value => window.sheafServices.appState.setState(value), state);

export const resolvePrompt = async (page, outcome) => {
  await page.waitForFunction(() =>
    window.sheafServices?.deviceAuth.hasPendingPrompt(),
  );
  await page.evaluate(
    value => window.sheafServices.deviceAuth.resolvePrompt(value),
    outcome,
  );
};
