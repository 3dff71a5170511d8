/* eslint-env jest */
import { createTestDevice } from './createTestDevice';
import { closeAllConnections } from './FakeXMLHttpRequest';
import { flushAsyncWork } from './flushAsyncWork';

const UPTIME_AT_LAUNCH_MS = 1000;

/** With real timers, a list or a chart would update at an arbitrary point of a test. */
const ensureFakeTimers = () => {
  if (!Object.hasOwn(setTimeout, 'clock')) {
    jest.useFakeTimers();
  }
};

/**
 * The fake `performance.now()` starts at 0, where @native-html/render takes its
 * first render for a repeated one and warns. `Date.now()` keeps its value.
 */
const advanceUptime = () => {
  const now = Date.now();
  jest.advanceTimersByTime(
    Math.max(UPTIME_AT_LAUNCH_MS - performance.now(), 0),
  );
  jest.setSystemTime(now);
};

/**
 * Calls `mount(services)`, which returns at least `{store, unmount}`, on a new
 * test device, and resolves when the start-up requests have been answered.
 *
 * `options` are those of `createTestDevice`, plus `beforeLaunch({server,
 * services})`. `relaunch` takes `services` and `beforeLaunch`.
 */
export const launchOnDevice = async (
  mount,
  { beforeLaunch, ...options } = {},
) => {
  ensureFakeTimers();
  advanceUptime();
  const { server, createServices } = await createTestDevice(options);

  const launch = async launchOptions => {
    const services = createServices(launchOptions.services);
    await launchOptions.beforeLaunch?.({ server, services });
    const mounted = await mount(services);

    return {
      ...mounted,
      server,
      services,
      setAirplaneMode: isEnabled =>
        flushAsyncWork(() => {
          server.setReachable(!isEnabled);
          services.network.setReachability(!isEnabled);
        }),
      setAppState: state =>
        flushAsyncWork(() => services.appState.setState(state)),
      relaunch: async (relaunchOptions = {}) => {
        mounted.unmount();
        await flushAsyncWork(closeAllConnections);
        return launch(relaunchOptions);
      },
    };
  };

  return launch({ beforeLaunch });
};
