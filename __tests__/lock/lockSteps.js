/* eslint-env jest */
import { screen } from '@testing-library/react-native';
import { openTab, pressControl } from '../../dev/testing/interactions';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { renderApp } from '../../dev/testing/renderApp';

/** Launches the app and turns the lock on. Later prompts stay open. */
export const launchWithLock = async options => {
  const app = await renderApp(options);
  await openTab('More');
  await pressControl('switch', /App lock/);
  app.services.deviceAuth.setOutcome('pending');
  return app;
};

/** Moves only the wall clock, as on a sleeping phone. */
export const suspendApp = async (app, durationMs) => {
  await app.setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await app.setAppState('active');
};

export const resolvePrompt = (app, outcome) =>
  flushAsyncWork(() => app.services.deviceAuth.resolvePrompt(outcome));

export const queryLockScreen = () => screen.queryByText('Sheaf is locked');
