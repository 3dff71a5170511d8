import { screen } from '@testing-library/react-native';

import { STUB_RESET_CODE } from '../../dev/stub-server/routes/account';
import { fillField, pressButton } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { NETWORK_FAILURE } from '../../dev/testing/responses';
import { TEST_LOGINS } from '../../dev/testLogins';

const { email } = TEST_LOGINS.wheatAndCocoa;
const NEW_PASSWORD = 'a new password';
const REQUEST_ROUTE = 'POST /auth/password-reset';
const CONFIRM_ROUTE = 'POST /auth/password-reset/confirm';

let server;

beforeEach(async () => {
  ({ server } = await renderApp({ login: null }));
  await fillField('Email', email);
});

const submitPassword = async ({
  code = STUB_RESET_CODE,
  password = NEW_PASSWORD,
} = {}) => {
  await fillField('Code', code);
  await fillField('New password', password);
  await pressButton('Save password');
};

describe('forgot password', () => {
  beforeEach(() => pressButton('Forgot password'));

  it('requests a code for the email typed on the sign-in screen', async () => {
    await pressButton('Send code');

    expect(server.getRequests(REQUEST_ROUTE)[0].body).toEqual({ email });
    expect(screen.getByText('Check your email')).toBeVisible();
  });

  it('stays on the form if the request fails', async () => {
    server.overrideRoute(REQUEST_ROUTE, NETWORK_FAILURE);

    await pressButton('Send code');

    expect(screen.getByText(/Check your connection/)).toBeVisible();
    expect(screen.queryByText('Check your email')).toBeNull();
  });

  it('opens the code form without replacing an existing code', async () => {
    await pressButton('I already have a code');

    expect(screen.getByLabelText('Code')).toBeVisible();
    expect(server.getRequests(REQUEST_ROUTE)).toHaveLength(0);
  });
});

describe('set password', () => {
  beforeEach(() => pressButton('I have an invitation code'));

  it('saves the password and signs in', async () => {
    await submitPassword({ code: ` ${STUB_RESET_CODE} ` });

    expect(server.getRequests(CONFIRM_ROUTE)[0].body).toEqual({
      email,
      code: STUB_RESET_CODE,
      password: NEW_PASSWORD,
    });
    expect(screen.getByRole('tab', { name: 'More' })).toBeVisible();
  });

  it('keeps the password if the code is rejected', async () => {
    await submitPassword({ code: '00000000' });

    expect(screen.getByText(/This code is wrong or has expired/)).toBeVisible();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(
      NEW_PASSWORD,
    );
  });

  it.each([
    [
      'a code with letters',
      { code: 'abc' },
      'Enter the digits from the email.',
    ],
    [
      'a password of 7 characters',
      { password: '1234567' },
      'Use at least 8 characters.',
    ],
    [
      'a password of 75 bytes',
      { password: '€'.repeat(25) },
      'This password is too long.',
    ],
  ])(
    'rejects %s without a request',
    async (_description, values, expectedMessage) => {
      await submitPassword(values);

      expect(screen.getByText(expectedMessage)).toBeVisible();
      expect(server.getRequests(CONFIRM_ROUTE)).toHaveLength(0);
    },
  );

  it('confirms the saved password if the following sign-in fails', async () => {
    server.overrideRoute('POST /auth/login', NETWORK_FAILURE);

    await submitPassword();

    expect(screen.getByText(/Your password is saved/)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  it('sends a new code', async () => {
    await pressButton('Send a new code');

    expect(server.getRequests(REQUEST_ROUTE)[0].body).toEqual({ email });
    expect(screen.getByText(/a new code is on its way/)).toBeVisible();
  });

  it('requires the email for a new code', async () => {
    await fillField('Email', '');

    await pressButton('Send a new code');

    expect(screen.getByText('Enter your email.')).toBeVisible();
    expect(server.getRequests(REQUEST_ROUTE)).toHaveLength(0);
  });
});
