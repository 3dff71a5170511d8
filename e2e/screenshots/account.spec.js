import { TEST_LOGINS } from '../../dev/testLogins.js';
import {
  enableAirplaneMode,
  openTab,
  signIn,
  submitCredentials,
} from '../support/app.js';
import { test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';

const clickButton = (page, name) => page.getByRole('button', { name }).click();

const captureText = async (page, text, name) => {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
};

test('sign-in', async ({ page, stub }) => {
  const login = TEST_LOGINS.everything;
  await page.goto('/');
  await captureText(page, /^Email$/, 'sign-in');
  await clickButton(page, 'Sign in');
  await captureText(page, 'Enter your email.', 'sign-in-invalid');
  await submitCredentials(page, { ...login, password: 'wrong-password' });
  await captureText(page, 'Email or password incorrect.', 'sign-in-rejected');

  await signIn(page, login);
  stub.faults.unauthenticated = true;
  await page.reload();
  await captureText(page, 'Your session has ended', 'sign-in-expired');
  await enableAirplaneMode(page);
  await submitCredentials(page, login);
  await captureText(page, 'Check your connection', 'sign-in-offline');
});

test('password reset', async ({ page, stub }) => {
  await page.goto('/');
  await page.getByLabel('Email').fill(stub.state.users[0].email);
  await clickButton(page, 'Forgot password');
  await captureScreen(page, 'password-forgot');
  await clickButton(page, 'Send code');
  await captureText(page, 'Check your email', 'password-set');
  await page.getByRole('textbox', { name: 'Code' }).fill('00000000');
  await page.getByLabel('New password').fill('a new password');
  await clickButton(page, 'Save password');
  await captureText(page, 'This code is wrong', 'password-code-rejected');
});

test('no active access', async ({ page, stub }) => {
  await signIn(page, stub.getUser(TEST_LOGINS.noAccess));
  await captureText(page, 'No active access', 'no-access');
});

test('more', async ({ page, stub }) => {
  await signIn(page, stub.getUser(TEST_LOGINS.noSeasonal));
  await openTab(page, 'More');
  await captureScreen(page, 'more');

  for (const [row, name, closeButton] of [
    ['Appearance', 'more-appearance', 'Close'],
    [/^Your access/, 'more-access', 'Close'],
    ['Disclaimer', 'more-disclaimer', 'Close'],
    ['Sign out', 'more-sign-out', 'Cancel'],
    ['Request data deletion', 'more-deletion', /^Request$/],
  ]) {
    await clickButton(page, row);
    await captureScreen(page, name);
    await clickButton(page, closeButton);
  }
  await captureText(page, 'Requested on', 'more-deletion-requested');
});

test('more with long names, offline', async ({ page, stub }) => {
  const user = Object.assign(stub.getUser(TEST_LOGINS.wheatAndCocoa), {
    displayName: 'Head of Procurement for Dairy and Bakery Ingredients',
    company: 'Example Foods Northern and Central Europe Purchasing Cooperative',
  });
  await signIn(page, user);
  await page.evaluate(() => window.sheafServices.deviceAuth.setMethod('none'));
  await openTab(page, 'More');
  await captureScreen(page, 'more-long-names');

  await enableAirplaneMode(page);
  await clickButton(page, 'Request data deletion');
  await clickButton(page, /^Request$/);
  await captureText(page, 'We couldn’t reach Sheaf', 'more-deletion-failed');
});
