import { screen } from '@testing-library/react-native';
import { pressButton, submitCredentials } from '../../dev/testing/interactions';
import { TEST_LOGINS } from '../../dev/testLogins';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { renderApp } from '../../dev/testing/renderApp';
import {
  launchWithLock,
  queryLockScreen,
  resolvePrompt,
  suspendApp,
} from './lockSteps';

const launchLocked = async () => (await launchWithLock()).relaunch();

const signOutAndIn = async app => {
  await pressButton('Sign out');
  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  await pressButton('Sign out');
  await submitCredentials(TEST_LOGINS.everything);
};

describe('locking', () => {
  test('locks and prompts on a cold start', async () => {
    const app = await launchLocked();
    expect(queryLockScreen()).toBeVisible();
    expect(app.services.deviceAuth.getPromptCount()).toBe(1);
  });

  test('delays the first prompt until the app is active', async () => {
    const app = await (
      await launchWithLock()
    ).relaunch({
      beforeLaunch: ({ services }) => services.appState.setState('inactive'),
    });
    expect(app.services.deviceAuth.getPromptCount()).toBe(0);
    await app.setAppState('active');
    expect(app.services.deviceAuth.getPromptCount()).toBe(1);
  });

  test.each([
    [60_000, false],
    [61_000, true],
    [-1_000, true],
  ])(
    'after %i ms in the background, locked is %s',
    async (durationMs, isLocked) => {
      await suspendApp(await launchWithLock(), durationMs);
      expect(queryLockScreen() !== null).toBe(isLocked);
    },
  );

  test('locks if the clock is set back to within the timeout', async () => {
    const app = await launchWithLock();
    await app.setAppState('background');
    await flushAsyncWork(() => jest.advanceTimersByTime(120_000));
    jest.setSystemTime(Date.now() - 110_000);
    await app.setAppState('active');
    expect(queryLockScreen()).toBeVisible();
  });

  test('does not add up separate background periods', async () => {
    const app = await launchWithLock();
    await suspendApp(app, 40_000);
    await suspendApp(app, 40_000);
    expect(queryLockScreen()).toBeNull();
  });

  test('never locks while the setting is off', async () => {
    await suspendApp(await renderApp(), 120_000);
    expect(queryLockScreen()).toBeNull();
  });
});

describe('prompt', () => {
  test('cancelling stays locked, and Unlock prompts again', async () => {
    const app = await launchLocked();
    await resolvePrompt(app, 'cancelled');
    expect(queryLockScreen()).toBeVisible();
    await pressButton('Unlock');
    await resolvePrompt(app, 'success');
    expect(queryLockScreen()).toBeNull();
  });

  test('a failure stays locked and says so', async () => {
    await resolvePrompt(await launchLocked(), 'failed');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t confirm/);
  });

  test('its own inactive to active change does not prompt again', async () => {
    const app = await launchLocked();
    await app.setAppState('inactive');
    await resolvePrompt(app, 'cancelled');
    await app.setAppState('active');
    expect(app.services.deviceAuth.getPromptCount()).toBe(1);
  });

  test('does not open twice', async () => {
    const app = await launchLocked();
    await suspendApp(app, 90_000);
    await pressButton('Unlock');
    expect(app.services.deviceAuth.getPromptCount()).toBe(1);
  });

  test('a slow passcode entry that backgrounds the app does not lock again', async () => {
    const app = await launchLocked();
    await app.setAppState('background');
    jest.setSystemTime(Date.now() + 90_000);
    await resolvePrompt(app, 'success');
    await app.setAppState('active');
    expect(queryLockScreen()).toBeNull();
  });

  test('falls back to the passcode when biometrics become unavailable', async () => {
    const app = await launchWithLock();
    app.services.deviceAuth.setMethod('passcode');
    await suspendApp(app, 61_000);
    await resolvePrompt(app, 'success');
    expect(screen.getByText('Your phone’s passcode')).toBeVisible();
  });
});

describe('content', () => {
  test.each([
    ['dialog', /Request data deletion/, 'Request data deletion?'],
    ['sheet', /Appearance/, 'Dark'],
  ])(
    'hides an open %s and returns to it',
    async (_kind, rowName, overlayText) => {
      const app = await launchWithLock();
      await pressButton(rowName);

      await suspendApp(app, 61_000);
      expect(screen.queryByText(overlayText)).toBeNull();
      expect(screen.queryAllByRole('tab')).toEqual([]);
      expect(screen.getAllByRole('button')).toHaveLength(2);

      await resolvePrompt(app, 'success');
      expect(screen.getByText(overlayText)).toBeOnTheScreen();
    },
  );

  test('dismisses the system share sheet', async () => {
    const app = await launchWithLock();
    await suspendApp(app, 61_000);
    expect(app.services.privacyScreen.getShareSheetDismissCount()).toBe(1);
  });

  test.each([
    [true, launchWithLock],
    [false, renderApp],
  ])(
    'covers the app switcher if the setting is on (%s)',
    async (isCovered, launchApp) => {
      const app = await launchApp();
      await app.setAppState('inactive');
      expect(screen.queryByTestId('privacy-cover') !== null).toBe(isCovered);
      expect(app.services.privacyScreen.isAppSwitcherHidden()).toBe(isCovered);
      await app.setAppState('active');
      expect(screen.queryByTestId('privacy-cover')).toBeNull();
    },
  );
});

describe('session', () => {
  const launchWithoutKeychainItem = async () =>
    (await launchWithLock()).relaunch({
      beforeLaunch: ({ services }) => {
        services.deviceAuth.setOutcome('success');
        services.deviceAuth.setEnrolled(false);
      },
    });

  test('signing out and in unlocks, and keeps the setting', async () => {
    const app = await launchLocked();
    await resolvePrompt(app, 'cancelled');
    await signOutAndIn(app);
    expect(queryLockScreen()).toBeNull();
    await app.relaunch();
    expect(queryLockScreen()).toBeVisible();
  });

  test('a missing keychain item never unlocks', async () => {
    await launchWithoutKeychainItem();
    expect(queryLockScreen()).toBeVisible();
    expect(screen.getByRole('alert')).toHaveTextContent(
      /screen lock has changed/,
    );
  });

  test('signing out with a missing keychain item turns the setting off', async () => {
    const app = await launchWithoutKeychainItem();
    await signOutAndIn(app);
    await app.relaunch();
    expect(screen.getByRole('tab', { name: 'More' })).toBeVisible();
  });
});
