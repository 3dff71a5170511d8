import { screen } from '@testing-library/react-native';
import { TEST_LOGINS } from '../../dev/testLogins';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import {
  openTab,
  pressButton,
  pressControl,
  submitCredentials,
} from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { signOut } from '../../src/store/sessionThunks';

const login = TEST_LOGINS.wheatAndCocoa;

const getSwitch = () => screen.getByRole('switch', { name: /Notifications/ });
const pressSwitch = () => pressControl('switch', /Notifications/);

const launchOnTab = async (tabName, permission = 'undetermined') => {
  const app = await renderApp({
    login,
    beforeLaunch: ({ services }) => services.push.setPermission(permission),
  });
  await openTab(tabName);
  return app;
};

test('registers at sign-in and unregisters at sign-out', async () => {
  const { services, store } = await renderApp({ login: null });
  await submitCredentials(login);
  expect(services.push.isRegistered()).toBe(true);
  await flushAsyncWork(() => store.dispatch(signOut()));
  expect(services.push.isRegistered()).toBe(false);
});

test('without permission, a publication appears as an unread dot', async () => {
  const { server, services } = await launchOnTab('Forecasts', 'denied');
  await pressButton(/^Wheat/);
  await pressButton('Back');
  const queryUnreadRow = () =>
    screen.queryByRole('button', { name: /^Wheat.*unread/i });
  expect(queryUnreadRow()).toBeNull();

  const forecast = server.state.forecasts.find(
    ({ commodityCode }) => commodityCode === 'WHEAT',
  );
  forecast.id = services.createUuid();
  await flushAsyncWork(() => services.push.emitReceive('forecast'));
  expect(queryUnreadRow()).toBeOnTheScreen();
});

describe('switch', () => {
  test('turning it off unregisters the device', async () => {
    const app = await launchOnTab('More', 'granted');
    await pressSwitch();
    expect(getSwitch()).not.toBeChecked();
    expect(app.services.push.isRegistered()).toBe(false);
  });

  test('after a refusal it stays off and opens the phone’s settings', async () => {
    const { push, linking } = (await launchOnTab('More')).services;
    push.setPermissionResponse('denied');
    await pressSwitch();
    expect(getSwitch()).not.toBeChecked();
    expect(getSwitch()).toHaveTextContent(/phone’s settings/);
    await pressSwitch();
    expect(linking.getSettingsOpenCount()).toBe(1);
  });
});

test('permission is offered on the Briefings tab, not requested at launch', async () => {
  const { push } = (await launchOnTab('Briefings')).services;
  expect(screen.getByRole('button', { name: 'Notify me' })).toBeOnTheScreen();
  expect(push.getPermissionRequestCount()).toBe(0);
});
