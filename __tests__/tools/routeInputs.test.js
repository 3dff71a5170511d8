import { pressButton } from '../../dev/testing/interactions';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import StackNavigator from '../../src/navigation/StackNavigator';
import { routes as reactionRoutes } from '../../src/screens/reaction/routes';
import { routes as seasonalRoutes } from '../../src/screens/seasonal/routes';
import { listRequestBodies } from './toolSteps';

const renderRoute = ([route], initialParams) =>
  renderWithProviders(
    <StackNavigator routes={[{ ...route, initialParams }]} />,
    {
      preferences: {
        reactionInputs: { shockPct: 5 },
        seasonalInputs: { years: 6 },
      },
    },
  );

it('starts Reaction Lab with the route’s inputs, and lets them be changed', async () => {
  const params = { commodityCode: 'CORN', driver: 'Stocks', shockPct: -10 };
  const app = await renderRoute(reactionRoutes, params);

  await pressButton('Energy costs');

  expect(listRequestBodies(app, '/reaction')).toEqual([
    params,
    { ...params, driver: 'Energy costs' },
  ]);
});

it.each([
  [12, 12],
  [undefined, 6],
])('resolves the route’s years of %p to %d', async (years, expectedYears) => {
  const app = await renderRoute(seasonalRoutes, {
    commodityCode: 'CORN',
    years,
  });

  expect(listRequestBodies(app, '/seasonal')).toEqual([
    { commodityCode: 'CORN', years: expectedYears },
  ]);
});
