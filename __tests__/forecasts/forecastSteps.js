import { screen } from '@testing-library/react-native';

import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { pressButton } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { createJsonResponse } from '../../dev/testing/responses';
import { TEST_LOGINS } from '../../dev/testLogins';

/** The stub's latest forecasts are then dated 8 January 2027. */
export const freezeClock = () =>
  jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00:00Z') });

export const listRowNames = () =>
  screen
    .queryAllByTestId('forecast-row')
    .map(row => row.props.accessibilityLabel.split(',')[0]);

export const pullToRefresh = testId =>
  flushAsyncWork(() => {
    screen.getByTestId(testId).props.refreshControl.props.onRefresh();
  });

/** Serves the stub's JSON for `route` after passing it through `transformBody`. */
export const transformResponse = (server, route, transformBody) =>
  server.overrideRoute(route, (_request, callStub) =>
    createJsonResponse(transformBody(JSON.parse(callStub().chunks.join('')))),
  );

/** Launches the app and opens wheat's forecast, with `forecastFields` replaced. */
export const openWheatForecast = async ({
  forecastFields,
  prepareServer,
  ...options
} = {}) => {
  const app = await renderApp({
    login: TEST_LOGINS.wheatAndCocoa,
    beforeLaunch: ({ server }) => {
      Object.assign(server.state.forecasts[0], forecastFields);
      prepareServer?.(server);
    },
    ...options,
  });
  await pressButton(/^Wheat,/);
  return app;
};
