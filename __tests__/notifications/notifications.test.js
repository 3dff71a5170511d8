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

const queryPrompt = () => screen.queryByRole('button', { name: 'Notify me' });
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
  let briefing;
  const { server, services } = await renderApp({
    login,
    beforeLaunch: app => {
      app.services.push.setPermission('denied');
      [briefing] = app.server.state.briefings.splice(0);
    },
  });
  server.state.briefings.push(briefing);
  await flushAsyncWork(() => services.push.emitReceive('briefing'));
  expect(
    screen.getByRole('tab', { name: 'Briefings, 1 unread' }),
  ).toBeVisible();
});

describe('permission prompt', () => {
  test('opens the system dialog only when the user accepts', async () => {
    const { push } = (await launchOnTab('Briefings')).services;
    expect(push.getPermissionRequestCount()).toBe(0);
    await pressButton('Notify me');
    expect(push.getPermissionRequestCount()).toBe(1);
    expect(queryPrompt()).toBeNull();
  });

  test('stays dismissed after a relaunch', async () => {
    const app = await launchOnTab('Briefings');
    await pressButton('Not now');
    await app.relaunch();
    await openTab('Briefings');
    expect(queryPrompt()).toBeNull();
  });

  test('disappears when the switch obtains the permission', async () => {
    await launchOnTab('Briefings');
    await openTab('More');
    await pressSwitch();
    expect(getSwitch()).toBeChecked();
    await openTab('Briefings');
    expect(queryPrompt()).toBeNull();
  });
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
