import { screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  pressControl,
} from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { TEST_LOGINS } from '../../dev/testLogins';
import { darkColors, lightColors } from '../../src/theme';

const login = TEST_LOGINS.wheatAndCocoa;

let app;

beforeEach(async () => {
  app = await renderApp({
    login,
    services: { config: { appVersion: '2.3.4' } },
  });
  await openTab('More');
});

it('shows the profile and the version', () => {
  [login.displayName, login.company, login.email, 'Sheaf 2.3.4'].forEach(
    text => {
      expect(screen.getByText(text)).toBeVisible();
    },
  );
});

it('lists only the entitled markets', async () => {
  await pressButton('2 markets · no tools');

  expect(screen.getByText('Wheat')).toBeOnTheScreen();
  expect(screen.getByText('Cocoa')).toBeOnTheScreen();
  expect(screen.queryByText('Corn')).toBeNull();
});

it('shows the disclaimer', async () => {
  await pressButton('Disclaimer');

  expect(
    screen.getByText('Market analysis, not investment advice.'),
  ).toBeOnTheScreen();
});

it('keeps the chosen appearance after a relaunch', async () => {
  expect(screen.getByText('Appearance')).toHaveStyle({
    color: lightColors.text,
  });
  await pressButton('Appearance');
  await pressControl('radio', 'Dark');

  await app.relaunch();
  await openTab('More');

  expect(screen.getByText('Appearance')).toHaveStyle({
    color: darkColors.text,
  });
});

describe('sign out', () => {
  beforeEach(() => pressButton('Sign out'));

  it('warns that the conversations will be deleted', () => {
    expect(
      screen.getByText(/conversations from this sign-in will be deleted/),
    ).toBeOnTheScreen();
  });

  it('keeps the session on Cancel', async () => {
    await pressButton('Cancel');

    expect(screen.getByText(login.displayName)).toBeVisible();
    expect(app.server.getRequests('POST /auth/logout')).toHaveLength(0);
  });

  it('returns to an empty sign-in form', async () => {
    await pressButton('Sign out');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
    expect(app.server.getRequests('POST /auth/logout')).toHaveLength(1);
  });
});

describe('data deletion', () => {
  beforeEach(() => pressButton('Request data deletion'));

  it('sends nothing on Cancel', async () => {
    await pressButton('Cancel');

    expect(app.server.getRequests('POST /me/deletion')).toHaveLength(0);
  });

  it('stays available after a failed request', async () => {
    await app.setAirplaneMode(true);

    await pressButton('Request');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Check your connection/,
    );
    expect(
      screen.getByRole('button', { name: 'Request data deletion' }),
    ).toBeEnabled();
  });

  it('shows the date of a request from another device', async () => {
    app.server.getUser(login).deletionRequestedAt = new Date(
      2026,
      10,
      3,
      12,
    ).toISOString();

    await pressButton('Request');

    expect(screen.getByText('Requested on 3 November 2026.')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
