import { screen } from '@testing-library/react-native';

import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { pressButton } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import {
  createApiErrorResponse,
  NO_RESPONSE,
} from '../../dev/testing/responses';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
  getResult,
  launchTool,
  listRequestBodies,
  openTool,
  selectCommodity,
} from './toolSteps';

const getPicker = () => screen.getByRole('button', { name: /^Commodity,/ });

const revokeEntitlement = ({ server }, revokedCode) => {
  const user = server.getUser(TEST_LOGINS.everything);
  user.entitlements = user.entitlements.filter(code => code !== revokedCode);
};

describe.each([
  {
    name: 'Reaction Lab',
    tileName: 'Reaction Lab',
    path: '/reaction',
    preferenceName: 'reactionInputs',
    chartId: 'reaction-chart',
    sliderId: 'shock-slider',
    assumption: /All else is unchanged/,
  },
  {
    name: 'Seasonal Analysis',
    tileName: /^Seasonal/,
    path: '/seasonal',
    preferenceName: 'seasonalInputs',
    chartId: 'seasonal-chart',
    sliderId: 'years-slider',
    assumption: /The long-term trend is removed first/,
  },
])(
  '$name',
  ({ name, tileName, path, preferenceName, chartId, sliderId, assumption }) => {
    const route = `POST ${path}`;
    const getChart = () => screen.getByTestId(chartId);

    it('opens from a forecast with that commodity, and remembers it', async () => {
      const app = await renderApp({
        preferences: { [preferenceName]: { commodityCode: 'BEEF' } },
      });
      await pressButton(/^Corn,/);
      await pressButton(tileName);
      expect(listRequestBodies(app, path)).toMatchObject([
        { commodityCode: 'CORN' },
      ]);

      await app.relaunch();
      await openTool(name);
      expect(getChart()).toHaveAccessibleName(/Corn/);
    });

    it('replaces a remembered commodity that no longer exists', async () => {
      const app = await launchTool(name, {
        preferences: { [preferenceName]: { commodityCode: 'BARLEY' } },
      });

      expect(listRequestBodies(app, path)).toMatchObject([
        { commodityCode: 'WHEAT' },
      ]);
    });

    it('dims the previous result under its own commodity until the next arrives', async () => {
      const app = await launchTool(name, {
        preferences: { seasonalInputs: { showsPrices: true } },
      });
      const releaseResponse = app.server.delayRoute(route);

      await selectCommodity('Pork');
      expect(getResult()).toBeBusy();
      expect(getResult()).toHaveTextContent(/EUR\/t/);
      expect(getChart()).toHaveAccessibleName(/Wheat/);

      await flushAsyncWork(releaseResponse);
      expect(getResult()).not.toBeBusy();
      expect(getResult()).toHaveTextContent(/EUR\/kg/);
    });

    it('ignores a response that arrives after a newer one', async () => {
      const app = await launchTool(name);
      const releaseResponse = app.server.delayRoute(route);
      await selectCommodity('Pork');
      app.server.overrideRoute(route, (_request, callStub) => callStub());
      await selectCommodity('Beef');

      await flushAsyncWork(releaseResponse);

      expect(getChart()).toHaveAccessibleName(/Beef/);
      expect(getResult()).not.toBeBusy();
    });

    it('shows a recent result again without a request', async () => {
      const app = await launchTool(name);
      await selectCommodity('Pork');
      await selectCommodity('Wheat');

      expect(getChart()).toHaveAccessibleName(/Wheat/);
      expect(listRequestBodies(app, path)).toHaveLength(2);
    });

    it('replaces the previous result with an error that can be retried', async () => {
      const app = await launchTool(name);
      const restoreRoute = app.server.overrideRoute(
        route,
        createApiErrorResponse(500, 'internal'),
      );

      await selectCommodity('Pork');
      expect(screen.getByText('Something went wrong')).toBeVisible();
      expect(screen.queryByTestId(chartId)).toBeNull();

      restoreRoute();
      await pressButton('Retry');
      expect(getChart()).toHaveAccessibleName(/Pork/);
    });

    it('offers Retry after a timeout', async () => {
      await launchTool(name, {
        beforeLaunch: ({ server }) => server.overrideRoute(route, NO_RESPONSE),
      });
      expect(screen.getByLabelText('Loading')).toBeVisible();

      await flushAsyncWork(() => jest.advanceTimersByTime(20_000));

      expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
    });

    it('is disabled with the reason while offline, and resumes', async () => {
      const app = await launchTool(name);

      await app.setAirplaneMode(true);
      expect(screen.getByText(/needs a connection/)).toBeVisible();
      expect(getPicker()).toBeDisabled();
      expect(screen.getByTestId(sliderId)).toBeDisabled();
      expect(screen.queryByTestId(chartId)).toBeNull();

      await app.setAirplaneMode(false);
      expect(getPicker()).toBeEnabled();
      expect(getChart()).toBeVisible();
    });

    it('is gated when the server refuses a revoked commodity', async () => {
      const app = await launchTool(name);
      revokeEntitlement(app, 'PORK');

      await selectCommodity('Pork');
      expect(screen.getByText('Not included in your access.')).toBeVisible();
      expect(screen.queryByTestId(chartId)).toBeNull();

      await pressButton('Back');
      await pressButton(name);
      expect(getChart()).toHaveAccessibleName(/Wheat/);
    });

    it('has the disclaimer and a method sheet', async () => {
      await launchTool(name);
      expect(
        screen.getByText('Market analysis, not investment advice.'),
      ).toBeVisible();

      await pressButton('How it works');
      expect(screen.getByText(assumption)).toBeOnTheScreen();
    });
  },
);
