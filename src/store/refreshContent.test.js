import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { launchStore } from '../../dev/testing/launchStore';
import { publishYearOfContent } from '../../dev/testing/publishYearOfContent';
import { forecastsApi } from './endpoints/forecasts';
import { refreshContent } from './refreshContent';

const LIST_ROUTES = [
  'GET /me',
  'GET /commodities',
  'GET /forecasts',
  'GET /budgets',
  'GET /briefings',
  'GET /news',
  'GET /key-dates',
];

const listRoutes = ({ server }) =>
  server.getRequests().map(({ route }) => route);

const listRoutesOfRefresh = async app => {
  app.server.clearRequests();
  await app.dispatchAndFlush(refreshContent());
  return listRoutes(app);
};

test('prefetches every list and the four newest briefings, once each', async () => {
  const app = await launchStore({ beforeLaunch: publishYearOfContent });

  expect(listRoutes(app)).toEqual([
    ...LIST_ROUTES,
    ...app.server.state.briefings
      .slice(0, 4)
      .map(({ id }) => `GET /briefings/${id}`),
  ]);
});

test('reloads a briefing only if it was corrected', async () => {
  const app = await launchStore();
  const briefing = app.server.state.briefings[1];
  briefing.contentVersion = 'b2';

  expect(await listRoutesOfRefresh(app)).toEqual([
    ...LIST_ROUTES,
    `GET /briefings/${briefing.id}`,
  ]);
});

test('reloads a query that a screen shows', async () => {
  const app = await launchStore();
  await app.dispatchAndFlush(
    forecastsApi.endpoints.getForecastAccuracy.initiate('CORN'),
  );

  expect(await listRoutesOfRefresh(app)).toContain(
    'GET /commodities/CORN/forecast-accuracy',
  );
});

test('keeps a query that no screen shows, without reloading it', async () => {
  const app = await launchStore();
  await app.fetchQuery('getForecastAccuracy', 'CORN');

  expect(await listRoutesOfRefresh(app)).toEqual(LIST_ROUTES);
  expect(app.getQuery('getForecastAccuracy', 'CORN').data.commodityCode).toBe(
    'CORN',
  );
});

test.each([
  [5, 5],
  [6, 1],
])(
  'reloads an unshown list of %i pages with %i',
  async (pageCount, expectedPageCount) => {
    const app = await launchStore({ beforeLaunch: publishYearOfContent });
    for (let index = 1; index < pageCount; index += 1) {
      await app.fetchQuery('listNews', undefined, { direction: 'forward' });
    }

    await app.dispatchAndFlush(refreshContent());

    expect(app.getQuery('listNews').data.pages).toHaveLength(expectedPageCount);
  },
);

test('loads a publication that follows a request in flight', async () => {
  const app = await launchStore();
  const releaseResponse = app.server.delayRoute('GET /forecasts');
  app.store.dispatch(refreshContent());
  await flushAsyncWork();
  app.server.state.forecasts[0].lastPrice = 251;

  app.store.dispatch(refreshContent());
  await flushAsyncWork(releaseResponse);

  expect(app.getQuery('listForecasts').data.items[0].lastPrice).toBe(251);
});

test('sends nothing while signed out', async () => {
  expect(await listRoutesOfRefresh(await launchStore({ login: null }))).toEqual(
    [],
  );
});
