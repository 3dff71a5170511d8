import { launchStore } from '../../../dev/testing/launchStore';
import {
  createApiErrorResponse,
  createJsonResponse,
} from '../../../dev/testing/responses';

const LIST_ROUTE = 'GET /forecasts';

const listCodes = app =>
  app
    .getQuery('listForecasts')
    .data.items.map(({ commodityCode }) => commodityCode);

const launchWithUnorderedBands = () =>
  launchStore({
    beforeLaunch: ({ server }) => {
      server.faults.unorderedBands = true;
    },
  });

const launchWithEtag = () =>
  launchStore({
    beforeLaunch: ({ server }) =>
      server.overrideRoute(LIST_ROUTE, ({ headers }, callStub) =>
        headers['if-none-match'] === '"v1"'
          ? { status: 304 }
          : { ...callStub(), headers: { etag: '"v1"' } },
      ),
  });

describe('listForecasts', () => {
  test('sends the ETag of the stored list after a relaunch', async () => {
    const app = await (await launchWithEtag()).relaunch();

    expect(
      app.server
        .getRequests(LIST_ROUTE)
        .map(({ headers }) => headers['if-none-match']),
    ).toEqual([undefined, '"v1"']);
  });

  test('a 304 keeps the data and renews its time', async () => {
    const app = await launchWithEtag();
    const { data } = app.getQuery('listForecasts');
    jest.advanceTimersByTime(5000);

    const result = await app.fetchQuery('listForecasts');

    expect(result.data).toBe(data);
    expect(result.fulfilledTimeStamp).toBe(Date.now());
  });

  test('hides only the forecast with unordered bands', async () => {
    const codes = listCodes(await launchWithUnorderedBands());

    expect(codes).toHaveLength(14);
    expect(codes).not.toContain('WHEAT');
  });

  test('hides only the forecast with a malformed field', async () => {
    const app = await launchStore({
      beforeLaunch: ({ server }) => {
        server.state.forecasts[0].lastPrice = 'n/a';
      },
    });

    expect(listCodes(app)).toHaveLength(14);
  });

  test('reports a hidden forecast once, across refetches and launches', async () => {
    const app = await launchWithUnorderedBands();
    await app.fetchQuery('listForecasts');
    const relaunchedApp = await app.relaunch();

    expect(app.services.crashReporter.getEvents()).toEqual([
      {
        name: 'invalid_forecast',
        data: {
          forecastId: app.server.state.forecasts[0].id,
          commodityCode: 'WHEAT',
          reason: expect.stringMatching(/^bands\.0: p25 .* exceeds p50/),
        },
      },
    ]);
    expect(relaunchedApp.services.crashReporter.getEvents()).toEqual([]);
  });

  test('keeps the previous list after an invalid response, and reports it', async () => {
    const app = await launchStore();
    app.server.overrideRoute(LIST_ROUTE, createJsonResponse({ items: null }));

    const { error } = await app.fetchQuery('listForecasts');

    expect(error.kind).toBe('invalid_response');
    expect(listCodes(app)).toHaveLength(15);
    expect(app.services.crashReporter.getErrors()).toHaveLength(1);
  });
});

describe('getForecast', () => {
  test('fails for unordered bands', async () => {
    const app = await launchStore();
    const [forecast] = app.server.state.forecasts;
    forecast.bands[3].p90 = 0.01;

    const { data, error } = await app.fetchQuery('getForecast', forecast.id);

    expect(data).toBeUndefined();
    expect(error.kind).toBe('invalid_response');
  });

  test.each([
    [404, 'not_found'],
    [403, 'not_entitled'],
  ])('a %i removes the stored forecast', async (status, code) => {
    let app = await launchStore();
    const [{ id }] = app.server.state.forecasts;
    await app.fetchQuery('getForecast', id);
    app.server.overrideRoute(
      `GET /forecasts/${id}`,
      createApiErrorResponse(status, code),
    );

    await app.fetchQuery('getForecast', id);
    expect(app.getQuery('getForecast', id)).toMatchObject({
      data: null,
      error: { code },
    });

    app = await app.relaunch();
    expect(app.getQuery('getForecast', id).data).toBeUndefined();
  });

  test('keeps an id from a link inside its path segment', async () => {
    const app = await launchStore();
    app.server.clearRequests();

    await app.fetchQuery('getForecast', '../me?x');

    expect(app.server.getRequests()[0].route).toBe(
      'GET /forecasts/..%2Fme%3Fx',
    );
  });
});
