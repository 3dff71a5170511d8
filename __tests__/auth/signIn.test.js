import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import {
  fillField,
  pressButton,
  submitCredentials,
} from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { createApiErrorResponse } from '../../dev/testing/responses';
import { TEST_LOGINS } from '../../dev/testLogins';

const LOGIN = TEST_LOGINS.wheatAndCocoa;

it('opens the tabs after a sign-in', async () => {
  await renderApp({ login: null });
  expect(
    screen.getByText('Accounts are issued by your provider.'),
  ).toBeVisible();

  await submitCredentials(LOGIN);

  expect(screen.getByRole('tab', { name: 'Forecasts' })).toBeSelected();
});

it('trims the email but not the password', async () => {
  const { server } = await renderApp({ login: null });

  await submitCredentials({ email: ` ${LOGIN.email} `, password: ' secret ' });

  expect(server.getRequests('POST /auth/login')[0].body).toEqual({
    email: LOGIN.email,
    password: ' secret ',
  });
});

it.each([
  [{ email: '' }, 'Enter your email.'],
  [{ email: 'buyer' }, 'Enter an email like name@example.com.'],
  [{ password: '' }, 'Enter your password.'],
])('rejects %j without a request', async (values, expectedMessage) => {
  const { server } = await renderApp({ login: null });

  await submitCredentials({ ...LOGIN, ...values });

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(server.getRequests('POST /auth/login')).toHaveLength(0);
});

it('clears the credentials error on the next edit', async () => {
  await renderApp({ login: null });
  await submitCredentials({ ...LOGIN, password: 'wrong-password' });

  await fillField('Password', 's');

  expect(screen.queryByText('Email or password incorrect.')).toBeNull();
});

it('keeps the input if the server is unreachable', async () => {
  const app = await renderApp({ login: null });
  await app.setAirplaneMode(true);

  await submitCredentials(LOGIN);

  expect(screen.getByText(/Check your connection/)).toBeVisible();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(LOGIN.password);
});

it('shows the minute from which a throttled sign-in is accepted', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });
  const { server } = await renderApp({ login: null });
  const response = createApiErrorResponse(429, 'rate_limited');
  server.overrideRoute('POST /auth/login', {
    ...response,
    headers: { ...response.headers, 'retry-after': '610' },
  });

  await submitCredentials(LOGIN);

  expect(
    screen.getByText('Too many attempts. Try again from 12:11.'),
  ).toBeVisible();
});

it('ignores the return key during a sign-in', async () => {
  const { server } = await renderApp({ login: null });
  const releaseResponse = server.delayRoute('POST /auth/login');
  await submitCredentials(LOGIN);

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await flushAsyncWork(releaseResponse);

  expect(server.getRequests('POST /auth/login')).toHaveLength(1);
});

it('shows the password on request', async () => {
  await renderApp({ login: null });
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

it('identifies both fields to password managers', async () => {
  await renderApp({ login: null });

  expect(screen.getByLabelText('Email')).toHaveProp('autoComplete', 'username');
  expect(screen.getByLabelText('Password')).toHaveProp(
    'autoComplete',
    'current-password',
  );
});

it('collapses the header while the keyboard is open', async () => {
  const tagline = 'Forecasts and briefings for your markets';
  const keyboardEvent = { endCoordinates: { screenY: 500, height: 344 } };
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  });
  await renderApp({ login: null });

  await flushAsyncWork(() =>
    DeviceEventEmitter.emit('keyboardWillShow', keyboardEvent),
  );
  expect(screen.queryByText(tagline)).toBeNull();

  await flushAsyncWork(() =>
    DeviceEventEmitter.emit('keyboardWillHide', keyboardEvent),
  );
  expect(screen.getByText(tagline)).toBeVisible();
});

it('explains an expired session and keeps its email', async () => {
  const app = await renderApp({ login: LOGIN });
  app.server.faults.unauthenticated = true;

  await app.relaunch();

  expect(screen.getByText(/Your session has ended/)).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(LOGIN.email);
});
