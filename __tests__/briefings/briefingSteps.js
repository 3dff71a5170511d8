import { fireEvent, screen } from '@testing-library/react-native';

import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { openTab } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { TEST_LOGINS } from '../../dev/testLogins';
import { freezeClock } from '../forecasts/forecastSteps';

/** Launches the app in week 1 of 2027 and opens the tab `name`. */
export const launchOnTab = async (name, { prepareServer, ...options } = {}) => {
  freezeClock();
  const app = await renderApp({
    login: TEST_LOGINS.wheatAndCocoa,
    beforeLaunch: ({ server }) => prepareServer?.(server),
    ...options,
  });
  await openTab(name);
  return app;
};

export const openLatestBriefing = async () => {
  fireEvent.press(screen.getAllByTestId('briefing-card')[0]);
  await flushAsyncWork();
};

export const launchOnBriefing = async options => {
  const app = await launchOnTab('Briefings', options);
  await openLatestBriefing();
  return app;
};

export const reachListEnd = async testId => {
  fireEvent(screen.getByTestId(testId), 'endReached');
  await flushAsyncWork();
};

/** Includes the items that virtualization has not rendered. */
export const listItemIds = testId =>
  screen.getByTestId(testId).props.data.map(({ id }) => id);
