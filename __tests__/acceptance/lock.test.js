import { screen } from '@testing-library/react-native';
import { openTab } from '../../dev/testing/interactions';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
  launchWithLock,
  queryLockScreen,
  resolvePrompt,
  suspendApp,
} from '../lock/lockSteps';

test('acceptance check 6: app lock appears', async () => {
  const app = await launchWithLock({ login: TEST_LOGINS.wheatAndCocoa });
  await openTab('Forecasts');
  const content = screen.getByText('Wheat');

  await suspendApp(app, 2 * 60_000);
  expect(app.services.deviceAuth.hasPendingPrompt()).toBe(true);
  expect(queryLockScreen()).toBeVisible();
  expect(content).not.toBeVisible();

  await resolvePrompt(app, 'success');
  expect(queryLockScreen()).toBeNull();
  expect(content).toBeVisible();
});
