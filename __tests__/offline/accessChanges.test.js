import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  submitCredentials,
} from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { NO_RESPONSE } from '../../dev/testing/responses';
import { TEST_LOGINS } from '../../dev/testLogins';

const login = TEST_LOGINS.wheatAndCocoa;

let app;

const queryForecastRows = () =>
  screen.queryAllByTestId('forecast-row', { includeHiddenElements: true });

const returnToForeground = async () => {
  await app.setAppState('background');
  await app.setAppState('active');
};

beforeEach(async () => {
  app = await renderApp({ login });
});

test('an expired access token is refreshed without leaving the screen', async () => {
  await openTab('More');
  app.server.state.accessTokens.clear();

  await returnToForeground();

  expect(app.server.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(screen.getByText(login.displayName)).toBeOnTheScreen();
});

describe('after a rejected refresh', () => {
  beforeEach(async () => {
    app.server.state.accessTokens.clear();
    app.server.state.refreshTokens.clear();
    await returnToForeground();
    app.server.overrideRoute('GET /forecasts', NO_RESPONSE);
  });

  test('Sign-in replaces the content', () => {
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(queryForecastRows()).toEqual([]);
  });

  test.each([
    ['the same user', 2, login],
    ['another user', 0, TEST_LOGINS.everything],
  ])('%s sees %i cached forecasts', async (_name, expectedCount, nextLogin) => {
    await submitCredentials(nextLogin);

    expect(screen.getByRole('tab', { name: 'Forecasts' })).toBeOnTheScreen();
    expect(queryForecastRows()).toHaveLength(expectedCount);
  });
});

test('a revocation replaces the forecast on screen', async () => {
  await pressButton(/^Cocoa/);
  app.server.getUser(login).entitlements = ['WHEAT'];

  await returnToForeground();

  expect(screen.getByText('Not included in your access.')).toBeOnTheScreen();
  expect(screen.queryByTestId('fan-chart')).toBeNull();
});
