import { screen } from '@testing-library/react-native';

import { pressButton } from '../../dev/testing/interactions';
import {
  freezeClock,
  openWheatForecast,
  transformResponse,
} from './forecastSteps';

const DAY_MS = 86_400_000;

const resumeNextDay = async app => {
  await app.setAppState('background');
  jest.setSystemTime(Date.now() + DAY_MS);
  await app.setAppState('active');
};

beforeEach(() => {
  freezeClock();
});

it('adds the date to a news item that stays on screen overnight', async () => {
  const publishedAt = new Date().toISOString();
  const app = await openWheatForecast({
    prepareServer: server =>
      transformResponse(server, 'GET /news', page => ({
        ...page,
        items: page.items.map(item => ({ ...item, publishedAt })),
      })),
  });

  await resumeNextDay(app);

  expect(screen.getAllByTestId('news-card')[0]).toHaveTextContent(
    /· \d Jan, \d\d:\d\d/,
  );
});

it('marks a forecast cached as the latest as superseded once the list omits it', async () => {
  const app = await openWheatForecast();
  const { previousForecastId } = app.server.state.forecasts[0].revision;
  transformResponse(
    app.server,
    `GET /forecasts/${previousForecastId}`,
    forecast => ({ ...forecast, isSuperseded: false }),
  );
  await pressButton('Open the forecast of 1 Jan');
  await pressButton('Back');
  await resumeNextDay(app);
  await app.setAirplaneMode(true);

  await pressButton('Open the forecast of 1 Jan');

  expect(
    screen.getByText('Superseded. This is the forecast of 1 Jan.'),
  ).toBeVisible();
});
