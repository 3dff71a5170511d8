import { screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  submitCredentials,
} from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { TEST_LOGINS } from '../../dev/testLogins';

it('acceptance check 9: locked tools are gated', async () => {
  await renderApp({ login: TEST_LOGINS.noSeasonal });

  await openTab('More');

  const seasonalRow = screen.getByRole('button', { name: 'Seasonal Analysis' });
  expect(seasonalRow).toHaveTextContent(/Locked/);
  expect(seasonalRow).toHaveTextContent(/Not included in your access\./);
  expect(
    screen.getByRole('button', { name: 'Reaction Lab' }),
  ).not.toHaveTextContent(/Locked/);
});

it('acceptance check 10: wrong password is rejected', async () => {
  await renderApp({ login: null });

  await submitCredentials({
    ...TEST_LOGINS.everything,
    password: 'wrong-password',
  });

  expect(screen.getByText('Email or password incorrect.')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
});

it('acceptance check 11: deletion request is recorded', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });
  const { server } = await renderApp();
  await openTab('More');

  await pressButton('Request data deletion');
  await pressButton('Request');
  expect(screen.getByText('Requested on 9 January 2027.')).toBeVisible();

  await pressButton('Request data deletion');
  expect(screen.queryByText('Request data deletion?')).toBeNull();
  expect(server.getRequests('POST /me/deletion')).toHaveLength(1);
});
