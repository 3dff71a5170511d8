import { createFakeAppState } from '../../../dev/fakes/appState';
import { createFakeNetwork } from '../../../dev/fakes/network';
import {
  maintainConnection,
  MAX_CONNECTION_AGE_MS,
  MAX_RETRY_DELAY_MS,
  MIN_RETRY_DELAY_MS,
} from './maintainConnection';

const startConnections = () => {
  const appState = createFakeAppState();
  const network = createFakeNetwork();
  const connections = [];
  const stop = maintainConnection({
    appState,
    network,
    connect: ({ signal }) =>
      new Promise(end => {
        connections.push({ signal, end, openedAt: Date.now() });
        signal.addEventListener('abort', end);
      }),
  });
  const getOpenStates = () => connections.map(({ signal }) => !signal.aborted);
  /** Ends the current connection and returns the delay until the next one. */
  const measureRetryDelay = async () => {
    const endedAt = Date.now();
    connections.at(-1).end();
    await jest.advanceTimersToNextTimerAsync();
    return connections.at(-1).openedAt - endedAt;
  };
  return { appState, network, stop, getOpenStates, measureRetryDelay };
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => Math.random.mockRestore());

test('disconnects in the background and reconnects in the foreground', async () => {
  const { appState, getOpenStates } = startConnections();
  appState.setState('background');
  await jest.advanceTimersByTimeAsync(MAX_CONNECTION_AGE_MS);
  expect(getOpenStates()).toEqual([false]);
  appState.setState('active');
  expect(getOpenStates()).toEqual([false, true]);
});

test('stays connected while a system dialog deactivates the app', () => {
  const { appState, getOpenStates } = startConnections();
  appState.setState('inactive');
  appState.setState('active');
  expect(getOpenStates()).toEqual([true]);
});

test('reconnects at once when the server becomes reachable', () => {
  const { network, getOpenStates } = startConnections();
  network.setReachability(false);
  network.setReachability(true);
  expect(getOpenStates()).toEqual([false, true]);
});

test('replaces a connection at MAX_CONNECTION_AGE_MS', async () => {
  const { getOpenStates } = startConnections();
  await jest.advanceTimersByTimeAsync(
    MAX_CONNECTION_AGE_MS + MAX_RETRY_DELAY_MS,
  );
  expect(getOpenStates()).toEqual([false, true]);
});

test('doubles the retry delay up to MAX_RETRY_DELAY_MS', async () => {
  const { measureRetryDelay } = startConnections();
  for (const expectedSeconds of [2, 4, 8, 16, 32, 60, 60]) {
    expect(await measureRetryDelay()).toBe(expectedSeconds * 1000);
  }
});

test('resets the retry delay after a long-lived connection', async () => {
  const { measureRetryDelay } = startConnections();
  await measureRetryDelay();
  await jest.advanceTimersByTimeAsync(2 * MAX_RETRY_DELAY_MS);
  expect(await measureRetryDelay()).toBe(MIN_RETRY_DELAY_MS);
});

test('never reconnects after it is stopped', async () => {
  const { appState, stop, getOpenStates } = startConnections();
  stop();
  appState.setState('active');
  await jest.advanceTimersByTimeAsync(MAX_CONNECTION_AGE_MS);
  expect(getOpenStates()).toEqual([false]);
});
