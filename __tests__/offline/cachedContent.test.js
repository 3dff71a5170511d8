import { screen } from '@testing-library/react-native';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { pressButton } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { TEST_LOGINS } from '../../dev/testLogins';
import { PROBE_INTERVAL_MS } from '../../src/store/synchronization';

const LOADED_AT = new Date(2027, 0, 4, 9, 30);
const BANNER_TEXT = /^Offline/;

let app;

const relaunchOfflineAt = async date => {
  await app.setAirplaneMode(true);
  jest.setSystemTime(date);
  app = await app.relaunch();
};

const changeWheatPrice = () => {
  app.server.state.forecasts[0].lastPrice = 251.25;
};

beforeEach(async () => {
  jest.useFakeTimers({ now: LOADED_AT });
  app = await renderApp({ login: TEST_LOGINS.wheatAndCocoa });
});

test('a cold start shows the cached forecasts without waiting for a request', async () => {
  app.server.faults.timeout = true;

  await app.relaunch();

  expect(screen.getAllByTestId('forecast-row')).toHaveLength(2);
});

test('a forecast that was never opened is readable offline', async () => {
  await relaunchOfflineAt(LOADED_AT);

  await pressButton(/^Cocoa/);

  expect(screen.getByTestId('fan-chart')).toBeOnTheScreen();
});

describe('the banner', () => {
  test.each([
    ['the time on the same day', new Date(2027, 0, 4, 23, 59), '09:30'],
    ['the date on a later day', new Date(2027, 0, 5, 0, 1), '4 Jan, 09:30'],
  ])('gives %s', async (_name, date, expectedTime) => {
    await relaunchOfflineAt(date);

    expect(
      screen.getByText(`Offline – data as of ${expectedTime}.`),
    ).toBeOnTheScreen();
  });

  test('gains the date when midnight passes on an open screen', async () => {
    await relaunchOfflineAt(new Date(2027, 0, 4, 23, 59, 30));

    await flushAsyncWork(() => jest.advanceTimersByTimeAsync(60_000));

    expect(
      screen.getByText('Offline – data as of 4 Jan, 09:30.'),
    ).toBeOnTheScreen();
  });

  test('is hidden while reachability is unknown', async () => {
    app.server.faults.timeout = true;

    await app.relaunch({
      beforeLaunch: ({ services }) => services.network.setReachability(null),
    });

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  test('shows while only the server is unreachable', async () => {
    app.server.setReachable(false);
    await app.relaunch();
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();

    app.server.setReachable(true);
    await flushAsyncWork(() =>
      jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS),
    );

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});

test('reconnecting shows the new data', async () => {
  await relaunchOfflineAt(LOADED_AT);
  changeWheatPrice();

  await app.setAirplaneMode(false);

  expect(screen.getByText('251.25')).toBeOnTheScreen();
  expect(screen.queryByText(/data as of/)).toBeNull();
});

test('returning to the foreground shows the new data', async () => {
  await app.setAppState('background');
  changeWheatPrice();

  await app.setAppState('active');

  expect(screen.getByText('251.25')).toBeOnTheScreen();
});
