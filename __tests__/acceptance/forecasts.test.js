import { screen } from '@testing-library/react-native';

import { pressButton } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { TEST_LOGINS } from '../../dev/testLogins';
import { listRowNames } from '../forecasts/forecastSteps';

const login = TEST_LOGINS.wheatAndCocoa;

it('acceptance check 1: non-entitled commodities are hidden', async () => {
  await renderApp({ login });

  expect(listRowNames()).toEqual(['Wheat', 'Cocoa']);
});

it('acceptance check 2: fan chart renders correctly', async () => {
  await renderApp({ login });

  await pressButton(/^Wheat,/);

  expect(screen.getAllByTestId(/^chart-band-/)).toHaveLength(2);
  expect(screen.getByTestId('chart-line-median')).toBeVisible();
  expect(screen.getAllByTestId('driver-bar')).toHaveLength(3);
});

it('acceptance check 3: invalid bands hide the forecast', async () => {
  const { services } = await renderApp({
    login,
    beforeLaunch: ({ server }) => {
      server.faults.unorderedBands = true;
    },
  });

  expect(listRowNames()).toEqual(['Cocoa']);
  expect(services.crashReporter.getEvents()).toMatchObject([
    { name: 'invalid_forecast', data: { commodityCode: 'WHEAT' } },
  ]);
});
