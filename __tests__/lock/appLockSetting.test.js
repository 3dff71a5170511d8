import { screen } from '@testing-library/react-native';
import { openTab, pressControl } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { launchWithLock } from './lockSteps';

const getLockSwitch = () => screen.getByRole('switch', { name: /App lock/ });

const openSettings = async configureDeviceAuth => {
  const app = await renderApp({
    beforeLaunch: ({ services }) => configureDeviceAuth(services.deviceAuth),
  });
  await openTab('More');
  return app;
};

test.each([
  ['success', true, false],
  ['cancelled', false, false],
  ['failed', false, true],
])(
  'one prompt with outcome %s sets the lock to %s',
  async (outcome, isEnabled, showsError) => {
    const app = await openSettings(deviceAuth =>
      deviceAuth.setOutcome(outcome),
    );
    await pressControl('switch', /App lock/);
    expect(app.services.deviceAuth.getPromptCount()).toBe(1);
    expect(
      screen.getByRole('switch', { name: /App lock/, checked: isEnabled }),
    ).toBeEnabled();
    expect(screen.queryByText(/couldn’t confirm/) !== null).toBe(showsError);
  },
);

test('is disabled with an explanation until the phone has a screen lock', async () => {
  const app = await openSettings(deviceAuth => deviceAuth.setMethod('none'));
  expect(getLockSwitch()).toBeDisabled();
  expect(getLockSwitch()).toHaveTextContent(/Set a screen lock/);

  await app.setAppState('background');
  app.services.deviceAuth.setMethod('face');
  await app.setAppState('active');
  expect(getLockSwitch()).toBeEnabled();
});

test('turning the lock off removes the keychain item', async () => {
  const app = await launchWithLock();
  await pressControl('switch', /App lock/);
  expect(getLockSwitch()).not.toBeChecked();
  expect(app.services.deviceAuth.isEnrolled()).toBe(false);
});
