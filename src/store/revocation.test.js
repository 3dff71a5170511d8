import { addConversation } from '../../dev/testing/addConversation';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { launchStore } from '../../dev/testing/launchStore';
import { readStoredValues } from '../../dev/testing/readStoredValues';
import { NO_RESPONSE } from '../../dev/testing/responses';
import { TEST_LOGINS } from '../../dev/testLogins';
import { toolsApi } from './endpoints/tools';
import { flattenPages } from './pagination';
import { refetchQuery } from './refreshContent';
import { signIn } from './sessionThunks';
import { selectHasEntitlement, sessionExpired } from './slices/sessionSlice';

const login = TEST_LOGINS.everything;
const CONTENT_PATHS = [
  'commodities',
  'forecasts',
  'budgets',
  'briefings',
  'news',
  'key-dates',
];

let app;

const revokeOnServer = revokedCode => {
  const user = app.server.getUser(login);
  user.entitlements = user.entitlements.filter(code => code !== revokedCode);
};

/** Proves that the purge does not depend on the refetch that follows it. */
const stallContentRoutes = () =>
  CONTENT_PATHS.forEach(path =>
    app.server.overrideRoute(`GET /${path}`, NO_RESPONSE),
  );

const revokeAndContact = async revokedCode => {
  revokeOnServer(revokedCode);
  stallContentRoutes();
  await app.fetchQuery('getCurrentUser');
};

const findCocoaMentions = async () =>
  JSON.stringify([
    app.store.getState().api.queries,
    await readStoredValues(app),
  ]).match(/.{60}cocoa.{60}/gi);

beforeEach(async () => {
  app = await launchStore({
    preferences: {
      favouriteCodes: ['COCOA'],
      seasonalInputs: { commodityCode: 'COCOA', years: 5 },
    },
  });
  const cocoaForecast = app.server.state.forecasts.find(
    ({ commodityCode }) => commodityCode === 'COCOA',
  );
  await app.fetchQuery('getForecast', cocoaForecast.id);
  await app.fetchQuery('getForecastAccuracy', 'COCOA');
  await app.fetchQuery('getForecastAccuracy', 'WHEAT');
  await app.fetchQuery('listNews', { commodityCode: 'COCOA' });
  await app.fetchQuery('getConversation', addConversation(app.server).id);
  await app.fetchQuery('listConversations');
  await app.runMutation('saveBudget', { commodityCode: 'COCOA', price: 5000 });
  await app.services.files.writeText('briefings/week.pdf', '%PDF');
});

describe('a revoked commodity', () => {
  test('disappears from the cache and from storage', async () => {
    expect(await findCocoaMentions()).not.toBeNull();

    await revokeAndContact('COCOA');

    expect(await findCocoaMentions()).toBeNull();
  });

  test('removes the PDFs', async () => {
    await revokeAndContact('COCOA');

    expect(await app.services.files.list()).toEqual([]);
  });

  test('leaves the other commodities readable', async () => {
    await revokeAndContact('COCOA');

    expect(app.getQuery('listForecasts').data.items).toHaveLength(14);
    expect(
      app.getQuery('getForecastAccuracy', 'WHEAT').data.commodityCode,
    ).toBe('WHEAT');
  });

  test('loses only its tag on a news item with another commodity', async () => {
    await revokeAndContact('CORN');

    expect(flattenPages(app.getQuery('listNews').data)).toContainEqual(
      expect.objectContaining({
        headline: 'Planting survey matches expectations',
        commodityCodes: ['WHEAT'],
      }),
    );
  });

  test('is not restored by a response in flight', async () => {
    const releaseResponse = app.server.delayRoute('GET /forecasts');
    app.store.dispatch(refetchQuery('listForecasts'));
    await flushAsyncWork();

    await revokeAndContact('COCOA');
    releaseResponse();
    await flushAsyncWork(stallContentRoutes);

    expect(await findCocoaMentions()).toBeNull();
  });

  test('is purged when the user signs in to a locked cache', async () => {
    app.store.dispatch(sessionExpired());
    app = await app.relaunch();
    revokeOnServer('COCOA');
    stallContentRoutes();

    await app.dispatchAndFlush(signIn(login));

    expect(await findCocoaMentions()).toBeNull();
  });

  test('makes the briefings load again without its section', async () => {
    revokeOnServer('COCOA');

    await app.fetchQuery('getCurrentUser');

    const { data } = app.getQuery(
      'getBriefing',
      app.server.state.briefings[0].id,
    );
    expect(data.commodityCodes).toEqual(['WHEAT', 'CORN']);
  });
});

describe('the contact that reveals a revocation', () => {
  test.each([
    ['a 403', () => app.fetchQuery('getForecastAccuracy', 'COCOA')],
    ['a changed forecast list', () => app.fetchQuery('listForecasts')],
    [
      'a token refresh',
      () => {
        app.server.state.accessTokens.clear();
        return app.fetchQuery('listKeyDates');
      },
    ],
    [
      'any response after 10 s',
      () => {
        jest.advanceTimersByTime(10_000);
        return app.fetchQuery('listKeyDates');
      },
    ],
  ])('can be %s', async (_name, contactServer) => {
    revokeOnServer('COCOA');

    await contactServer();

    expect(app.select(selectHasEntitlement, 'COCOA')).toBe(false);
  });
});

test('a revoked tool loses its result, and the PDFs stay', async () => {
  const inputs = { commodityCode: 'WHEAT', years: 5 };
  const { data } = await app.dispatchAndFlush(
    toolsApi.endpoints.computeSeasonal.initiate(inputs),
  );
  expect(data.years).toBe(5);

  await revokeAndContact('seasonal');

  expect(app.getQuery('computeSeasonal', inputs).data).toBeUndefined();
  expect(await app.services.files.list()).toHaveLength(1);
});

test('a granted commodity loads its content', async () => {
  revokeOnServer('COCOA');
  await app.fetchQuery('getCurrentUser');
  app.server.getUser(login).entitlements.push('COCOA');

  await app.fetchQuery('getCurrentUser');

  expect(app.getQuery('listForecasts').data.items).toHaveLength(15);
});
