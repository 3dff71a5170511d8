import { screen } from '@testing-library/react-native';
import { createFakeLinking } from '../../dev/fakes/linking';
import { TEST_LOGINS } from '../../dev/testLogins';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import {
  openTab,
  pressButton,
  submitCredentials,
} from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { createApiErrorResponse } from '../../dev/testing/responses';
import { launchWithLock, resolvePrompt, suspendApp } from '../lock/lockSteps';

const WHEAT_URL = 'sheaf://forecasts/WHEAT';
const login = TEST_LOGINS.wheatAndCocoa;

const openUrl = (app, url) =>
  flushAsyncWork(() => app.services.linking.emitUrl(url));

const tapNotification = (app, ...script) =>
  flushAsyncWork(() => app.services.push.emitOpen(...script));

const queryHeading = name =>
  screen.queryAllByRole('heading', { name })[0] ?? null;

describe('deep links', () => {
  test('a forecast link opens from a cold start, above the list', async () => {
    await renderApp({
      login,
      services: { linking: createFakeLinking(WHEAT_URL) },
    });
    expect(queryHeading('Wheat')).toBeOnTheScreen();
    await pressButton('Back');
    expect(queryHeading('Forecasts')).toBeOnTheScreen();
  });

  test('a briefing link opens in a tab that was never shown, above the list', async () => {
    const app = await renderApp({ login });
    await openUrl(app, `sheaf://briefings/${app.server.state.briefings[0].id}`);
    expect(queryHeading('Overview')).toBeOnTheScreen();
    await pressButton('Back');
    expect(queryHeading('Briefings')).toBeOnTheScreen();
  });

  test('a link opens over another forecast, and a second time', async () => {
    const app = await renderApp({ login });
    await openUrl(app, WHEAT_URL);
    await openUrl(app, 'sheaf://forecasts/COCOA');
    expect(queryHeading('Cocoa')).toBeOnTheScreen();
    await openUrl(app, WHEAT_URL);
    expect(queryHeading('Wheat')).toBeOnTheScreen();
  });

  test('a link waits through sign-in', async () => {
    await openUrl(await renderApp({ login: null }), WHEAT_URL);
    await submitCredentials(login);
    expect(queryHeading('Wheat')).toBeOnTheScreen();
  });

  test('a link waits through the lock', async () => {
    const app = await launchWithLock({ login });
    await suspendApp(app, 61_000);
    app.server.clearRequests();
    await openUrl(app, WHEAT_URL);
    expect(app.server.getRequests()).toEqual([]);
    await resolvePrompt(app, 'success');
    expect(queryHeading('Wheat')).toBeOnTheScreen();
  });

  test('a forecast outside the user’s access says so', async () => {
    await openUrl(await renderApp({ login }), 'sheaf://forecasts/CORN');
    expect(screen.getByText('Not included in your access.')).toBeOnTheScreen();
  });

  test('a briefing outside the user’s access says so', async () => {
    const briefingId = '3f2b8c1e-5d4a-4b6f-9a7c-1e2d3c4b5a69';
    const app = await renderApp({ login });
    app.server.overrideRoute(
      `GET /briefings/${briefingId}`,
      createApiErrorResponse(403, 'not_entitled'),
    );
    await openUrl(app, `sheaf://briefings/${briefingId}`);
    expect(screen.getByText('Not included in your access.')).toBeOnTheScreen();
  });

  test('an invalid link shows an error and stays on the screen', async () => {
    await openUrl(await renderApp({ login }), 'sheaf://briefings/3f2b');
    expect(screen.getByText(/couldn’t open that link/)).toBeOnTheScreen();
    expect(queryHeading('Forecasts')).toBeOnTheScreen();
  });
});

describe('notification taps', () => {
  test.each([
    ['forecast', 'Wheat'],
    ['forecastBatch', 'Forecasts'],
    ['briefing', 'Overview'],
  ])(
    'a %s tap opens the screen with heading %s',
    async (scriptName, heading) => {
      const app = await renderApp({ login });
      await openUrl(app, 'sheaf://forecasts/COCOA');
      await openTab('More');
      await tapNotification(app, scriptName, {
        briefingId: app.server.state.briefings[0].id,
      });
      expect(queryHeading(heading)).toBeOnTheScreen();
    },
  );

  test('a tap opens its item from a cold start', async () => {
    await renderApp({
      login,
      beforeLaunch: ({ services }) => services.push.emitOpen('forecast'),
    });
    expect(queryHeading('Wheat')).toBeOnTheScreen();
  });
});
