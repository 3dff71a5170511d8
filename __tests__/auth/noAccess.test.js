import { screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  submitCredentials,
} from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { TEST_LOGINS } from '../../dev/testLogins';

const login = TEST_LOGINS.noAccess;

it('shows no tabs to an account without entitlements', async () => {
  await renderApp({ login: null });

  await submitCredentials(login);

  expect(screen.getByText('No active access')).toBeVisible();
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
});

it('signs out', async () => {
  await renderApp({ login });

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

it('reports unchanged access', async () => {
  await renderApp({ login });

  await pressButton('Check again');

  expect(screen.getByText('Your access hasn’t changed yet.')).toBeVisible();
});

it('opens the tabs once an entitlement is granted', async () => {
  const { server } = await renderApp({ login });
  server.getUser(login).entitlements = ['WHEAT'];

  await pressButton('Check again');

  expect(screen.getByRole('tab', { name: 'More' })).toBeVisible();
  expect(screen.queryByText('Your access hasn’t changed yet.')).toBeNull();
});

it('replaces the tabs and an open dialog when all entitlements are revoked', async () => {
  const app = await renderApp();
  await openTab('More');
  await pressButton('Request data deletion');
  app.server.getUser(TEST_LOGINS.everything).entitlements = [];

  await app.setAppState('background');
  await app.setAppState('active');

  expect(screen.getByText('No active access')).toBeVisible();
  expect(screen.queryByText('Request data deletion?')).toBeNull();
});
