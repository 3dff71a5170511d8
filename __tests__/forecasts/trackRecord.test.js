import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../dev/testing/interactions';
import { createApiErrorResponse } from '../../dev/testing/responses';
import {
  freezeClock,
  openWheatForecast,
  pullToRefresh,
  transformResponse,
} from './forecastSteps';

const ACCURACY_ROUTE = 'GET /commodities/WHEAT/forecast-accuracy';
const WORSE_MESSAGE = /assuming no change would have been closer/;

const openWithAccuracy = (horizonFields, accuracyFields) =>
  openWheatForecast({
    prepareServer: server =>
      transformResponse(server, ACCURACY_ROUTE, accuracy => ({
        ...accuracy,
        horizons: accuracy.horizons.map(horizon => ({
          ...horizon,
          ...horizonFields,
        })),
        ...accuracyFields,
      })),
  });

const openPastForecast = async () => {
  await pressButton('See past forecasts');
  await pressButton('16 Oct 2026');
};

beforeEach(() => {
  freezeClock();
});

describe('card', () => {
  it('shows the coverage and both errors', async () => {
    await openWheatForecast();
    [
      '40 forecasts, 12 weeks ahead',
      '32 of 40',
      '3.5% off',
      'no-change guess: 5.0%',
    ].forEach(text => expect(screen.getByText(text)).toBeVisible());
    expect(screen.queryByText(WORSE_MESSAGE)).toBeNull();
  });

  it('follows the selected horizon', async () => {
    await openWheatForecast();
    await pressControl('radio', '26 weeks');
    expect(screen.getByText('26 forecasts, 26 weeks ahead')).toBeVisible();
  });

  it('says so if mapePct exceeds naiveMapePct', async () => {
    await openWithAccuracy({ mapePct: 6.2 });
    expect(screen.getByText(WORSE_MESSAGE)).toBeVisible();
  });

  it.each([
    [7, 1],
    [8, 0],
  ])(
    'shows for %d outcomes %d "too few" messages',
    async (outcomeCount, messageCount) => {
      await openWithAccuracy({ outcomeCount });
      expect(screen.queryAllByText('Too few outcomes to judge')).toHaveLength(
        messageCount,
      );
    },
  );

  it('has no link to past forecasts without outcomes', async () => {
    await openWithAccuracy({}, { horizons: [] });
    expect(
      screen.getByText(/^No forecast has reached its date yet/),
    ).toBeVisible();
    expect(screen.queryByText('See past forecasts')).toBeNull();
  });

  it('counts back-filled and withdrawn forecasts', async () => {
    await openWithAccuracy({}, { backfilledCount: 12, withdrawnCount: 1 });
    expect(
      screen.getByText(
        /^12 forecasts .*back-filled.* 1 withdrawn forecast is not counted/,
      ),
    ).toBeVisible();
  });

  it('fails on its own, and loads on Retry', async () => {
    let restoreRoute;
    await openWheatForecast({
      prepareServer: server => {
        restoreRoute = server.overrideRoute(
          ACCURACY_ROUTE,
          createApiErrorResponse(500, 'internal'),
        );
      },
    });
    expect(screen.getByTestId('fan-chart')).toBeVisible();

    restoreRoute();
    await pressButton('Retry');
    expect(screen.getByText('32 of 40')).toBeVisible();
  });
});

describe('screen', () => {
  it('draws past medians over actual prices and lists the newest forecast first', async () => {
    await openWheatForecast();
    await pressButton('See past forecasts');
    expect(screen.getByTestId('chart-legend')).toHaveTextContent(
      'Actual pricePast medianP10–P90',
    );
    expect(screen.getAllByTestId('outcome-row')[0]).toHaveTextContent(
      /^16 Oct 2026Median 216\.72 · actual 215\.00Inside/,
    );
  });

  it('explains a commodity whose last outcomes were withdrawn', async () => {
    const { server } = await openWheatForecast();
    await pressButton('See past forecasts');
    transformResponse(server, ACCURACY_ROUTE, accuracy => ({
      ...accuracy,
      horizons: [],
    }));
    await pullToRefresh('track-record');
    expect(screen.getByText('No track record yet')).toBeVisible();
  });
});

describe('past forecast', () => {
  it('is marked as superseded and shows actual prices instead of the budget', async () => {
    await openWheatForecast();
    await openPastForecast();
    expect(
      screen.getByText('Superseded. This is the forecast of 16 Oct 2026.'),
    ).toBeVisible();
    expect(screen.getByTestId('chart-line-actuals')).toBeVisible();
    expect(
      screen.getByLabelText(
        'Date 8 Jan, Median 216.72, Actual 215.00, P10–P90 Inside',
      ),
    ).toBeVisible();
    expect(screen.queryByText('Your budget price')).toBeNull();
  });

  it('links to the latest forecast', async () => {
    await openWheatForecast();
    await pressButton('Open the forecast of 1 Jan');
    await pressButton('See latest');
    expect(screen.getByText('Last price, 8 Jan')).toBeVisible();
  });

  it('is reported as unavailable if it was withdrawn', async () => {
    const { server } = await openWheatForecast();
    const { previousForecastId } = server.state.forecasts[0].revision;
    server.overrideRoute(
      `GET /forecasts/${previousForecastId}`,
      createApiErrorResponse(404, 'not_found'),
    );
    await pressButton('Open the forecast of 1 Jan');
    expect(screen.getByText('No longer available')).toBeVisible();
  });

  it('opens through the track record after an offline relaunch', async () => {
    const app = await openWheatForecast();
    await openPastForecast();
    await app.setAirplaneMode(true);
    await app.relaunch();

    await pressButton(/^Wheat,/);
    await openPastForecast();
    expect(screen.getByTestId('chart-line-actuals')).toBeVisible();
    expect(screen.getByText(/^Offline – data as of/)).toBeVisible();
  });
});
