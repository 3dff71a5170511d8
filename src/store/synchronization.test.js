import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { launchStore } from '../../dev/testing/launchStore';
import { NETWORK_FAILURE, NO_RESPONSE } from '../../dev/testing/responses';
import { REQUEST_TIMEOUT_MS } from '../api/httpClient';
import { selectIsOffline } from './slices/connectivitySlice';
import { PROBE_INTERVAL_MS } from './synchronization';

const countRefreshes = app => app.server.getRequests('GET /key-dates').length;

const advanceTime = durationMs =>
  flushAsyncWork(() => jest.advanceTimersByTimeAsync(durationMs));

const launchWithServerDown = async () => {
  const app = await launchStore({
    beforeLaunch: ({ server }) => server.setReachable(false),
  });
  app.server.clearRequests();
  return app;
};

describe('offline state', () => {
  test.each([
    [false, true],
    [true, false],
    [null, false],
  ])(
    'network reachability %p gives isOffline %p',
    async (reachability, expected) => {
      const app = await launchStore();

      app.services.network.setReachability(reachability);

      expect(app.select(selectIsOffline)).toBe(expected);
    },
  );

  test('an unreachable server is offline', async () => {
    expect((await launchWithServerDown()).select(selectIsOffline)).toBe(true);
  });

  test('a slow server is not offline', async () => {
    const app = await launchStore({
      beforeLaunch: ({ server }) =>
        server.overrideRoute('GET /forecasts', NO_RESPONSE),
    });

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(app.getQuery('listForecasts').error.kind).toBe('timeout');
    expect(app.select(selectIsOffline)).toBe(false);
  });
});

describe('recovery', () => {
  test('reconnecting refreshes once', async () => {
    const app = await launchWithServerDown();
    await app.setAirplaneMode(true);

    await app.setAirplaneMode(false);

    expect(app.select(selectIsOffline)).toBe(false);
    expect(countRefreshes(app)).toBe(1);
  });

  test('a probe detects that the server is back, and then stops', async () => {
    const app = await launchWithServerDown();
    await advanceTime(PROBE_INTERVAL_MS);

    app.server.setReachable(true);
    await advanceTime(10 * PROBE_INTERVAL_MS);

    expect(app.select(selectIsOffline)).toBe(false);
    expect(countRefreshes(app)).toBe(1);
    expect(app.server.getRequests('GET /healthz')).toHaveLength(2);
  });

  test('any successful request triggers the refresh', async () => {
    const app = await launchWithServerDown();
    app.server.setReachable(true);

    await app.fetchQuery('getForecastAccuracy', 'CORN');

    expect(countRefreshes(app)).toBe(1);
  });

  test.each([
    ['in the background', app => app.setAppState('background')],
    ['without a network', app => app.setAirplaneMode(true)],
  ])('no probe is sent %s', async (_name, changeState) => {
    const app = await launchWithServerDown();
    await changeState(app);

    await advanceTime(3 * PROBE_INTERVAL_MS);

    expect(app.server.getRequests()).toEqual([]);
  });

  test('one failing route among working ones causes no refresh loop', async () => {
    const app = await launchStore({
      beforeLaunch: ({ server }) =>
        server.overrideRoute('GET /budgets', NETWORK_FAILURE),
    });

    expect(countRefreshes(app)).toBe(1);
  });
});

describe('app state', () => {
  test.each([
    [['inactive', 'background', 'inactive', 'active'], 1],
    [['inactive', 'active'], 0],
  ])('the sequence %j refreshes %i times', async (states, expectedCount) => {
    const app = await launchStore();
    app.server.clearRequests();

    for (const state of states) {
      await app.setAppState(state);
    }

    expect(countRefreshes(app)).toBe(expectedCount);
  });
});
