import * as schemas from '../../src/api/generated/schemas';
import { TEST_LOGINS } from '../testLogins';
import { createStubApi } from './createStubApi';
import { createId } from './fixtures/ids';

const QUESTION = {
  question: 'chart corn path',
  requestId: createId('message', 0),
};

const EVENT_SCHEMAS = {
  start: schemas.zAssistantStartEvent,
  delta: schemas.zAssistantDeltaEvent,
  chart: schemas.zChartSpec,
  done: schemas.zAssistantDoneEvent,
};

const createClient = (login = TEST_LOGINS.everything) => {
  const api = createStubApi();
  const headers = {
    authorization: `Bearer ${api.createSession(login).accessToken}`,
  };
  const sendRequest = (signature, body) => {
    const [method, url] = signature.split(' ');
    return api.handleRequest({
      method,
      url,
      headers,
      body: JSON.stringify(body),
    });
  };
  return { faults: api.faults, sendRequest };
};

const parseBody = response => JSON.parse(response.chunks.join(''));

test.each([
  ['POST /auth/login', 'zSession', TEST_LOGINS.everything],
  ['GET /me', 'zUser', null],
  ['POST /me/deletion', 'zUser', null],
  ['GET /commodities', 'zCommodityList', null],
  ['GET /commodities/WHEAT/forecast-accuracy', 'zForecastAccuracy', null],
  ['GET /forecasts', 'zForecastList', null],
  [`GET /forecasts/${createId('forecast', 5)}`, 'zForecast', null],
  ['GET /budgets', 'zBudgetList', null],
  ['PUT /budgets/WHEAT', 'zBudget', { price: 230 }],
  [
    'POST /reaction',
    'zReactionResult',
    { commodityCode: 'WHEAT', driver: 'Stocks', shockPct: 20, volume: 5 },
  ],
  ['POST /seasonal', 'zSeasonalResult', { commodityCode: 'WHEAT', years: 10 }],
  ['GET /briefings', 'zBriefingList', null],
  [`GET /briefings/${createId('briefing', 0)}`, 'zBriefing', null],
  ['GET /key-dates', 'zKeyDateList', null],
  ['GET /news', 'zNewsList', null],
  [
    'PUT /devices',
    'zDeviceRegistration',
    { pushToken: 'token', platform: 'ios' },
  ],
  ['GET /notifications', 'zNotificationList', null],
])('answers %s with a valid %s', (signature, schemaName, body) => {
  const response = createClient().sendRequest(signature, body);

  expect(
    schemas[schemaName].safeParse(parseBody(response)).error,
  ).toBeUndefined();
});

test('streams assistant events that pass their schemas', () => {
  const { chunks } = createClient().sendRequest(
    'POST /assistant/ask',
    QUESTION,
  );

  const validEventNames = chunks
    .map(chunk => /^event:(.+)\ndata:(.+)/.exec(chunk))
    .filter(
      ([, name, data]) =>
        EVENT_SCHEMAS[name].safeParse(JSON.parse(data)).success,
    )
    .map(([, name]) => name);

  expect(validEventNames).toEqual([
    'start',
    ...Array(5).fill('delta'),
    'chart',
    'done',
  ]);
});

test.each([
  ['unauthenticated', { status: 401 }],
  ['notEntitled', { status: 403 }],
  ['rateLimited', { status: 429 }],
  ['timeout', { status: 0, ending: 'stall' }],
  ['stalledStream', { status: 200, ending: 'stall' }],
  ['cutStream', { status: 200, ending: 'cut' }],
])('applies the %s fault', (faultName, expectedResponse) => {
  const { faults, sendRequest } = createClient();
  faults[faultName] = true;

  expect(sendRequest('POST /assistant/ask', QUESTION)).toMatchObject(
    expectedResponse,
  );
});

test('refuses a commodity outside the entitlements', () => {
  const { sendRequest } = createClient(TEST_LOGINS.wheatAndCocoa);

  expect(sendRequest('GET /news?commodity=CORN').status).toBe(403);
});
