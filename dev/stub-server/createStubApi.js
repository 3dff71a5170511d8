import {
  SAMPLE_COMMODITIES,
  createCommodityInput,
} from '../sample-data/commodities.js';
import { TEST_LOGINS } from '../testLogins.js';
import {
  createNewsItems,
  createPublishedBriefings,
} from './fixtures/content.js';
import { createLatestForecasts } from './fixtures/forecasts.js';
import { createId } from './fixtures/ids.js';
import { StubError, createErrorResponse, requireEntity } from './responses.js';
import { accountRoutes, issueSession, publicRoutes } from './routes/account.js';
import { assistantRoutes } from './routes/assistant.js';
import { contentRoutes } from './routes/content.js';
import { marketRoutes } from './routes/market.js';

export const FAULT_NAMES = [
  'unauthenticated',
  'notEntitled',
  'rateLimited',
  'timeout',
  'unorderedBands',
  'stalledStream',
  'cutStream',
  'invalidChart',
];

const ROUTES = Object.entries({
  ...publicRoutes,
  ...accountRoutes,
  ...marketRoutes,
  ...contentRoutes,
  ...assistantRoutes,
}).map(([signature, handler]) => ({
  pattern: new RegExp(`^${signature.replace(':id', '([^/]+)')}$`),
  isPublic: signature in publicRoutes,
  handler,
}));

const createState = now => ({
  now,
  users: Object.values(TEST_LOGINS).map((login, index) => ({
    ...login,
    id: createId('user', index),
    entitlements: [...login.entitlements],
    isDisabled: false,
    deletionRequestedAt: null,
    budgets: {},
    conversations: [],
    device: null,
  })),
  commodities: SAMPLE_COMMODITIES.map(commodity => ({
    code: commodity.code,
    ...createCommodityInput(commodity),
  })),
  forecasts: createLatestForecasts(now),
  briefings: createPublishedBriefings(now),
  news: createNewsItems(now),
  notifications: [],
  exchanges: {},
  accessTokens: new Map(),
  refreshTokens: new Map(),
  issuedTokenCount: 0,
  createdEntityCount: 0,
});

const authorizeUser = (user, faults) => {
  if (!user || faults.unauthenticated) {
    throw new StubError(401, 'unauthenticated', 'access token is not valid');
  }
  if (faults.notEntitled) {
    throw new StubError(403, 'not_entitled', 'entitlement is missing');
  }
  if (faults.rateLimited) {
    throw new StubError(429, 'rate_limited', 'limit reached');
  }
};

/**
 * Creates the stand-in API without a transport. `state` and `faults` are
 * mutable. A response's `ending` is 'end', 'stall' (the connection stays open)
 * or 'cut'; its `status` is 0 if no headers are sent.
 */
export const createStubApi = ({ now = Date.now() } = {}) => {
  const state = createState(Number(now));
  const faults = Object.fromEntries(FAULT_NAMES.map(name => [name, false]));

  const routeRequest = ({ method, url, headers = {}, body }) => {
    if (faults.timeout) {
      return { status: 0, ending: 'stall' };
    }
    const [path, search] = url.split('?');
    const signature = `${method} ${path}`;
    const route = requireEntity(
      ROUTES.find(({ pattern }) => pattern.test(signature)),
    );
    const accessToken = headers.authorization?.replace('Bearer ', '');
    const user = state.accessTokens.get(accessToken);
    if (!route.isPublic) {
      authorizeUser(user, faults);
    }
    return route.handler({
      state,
      faults,
      user,
      accessToken,
      id: route.pattern.exec(signature)[1],
      query: Object.fromEntries(new URLSearchParams(search)),
      body: body ? JSON.parse(body) : undefined,
    });
  };

  const handleRequest = request => {
    const defaults = { headers: {}, chunks: [], ending: 'end' };
    try {
      return { ...defaults, ...routeRequest(request) };
    } catch (error) {
      if (!(error instanceof StubError)) {
        throw error;
      }
      return { ...defaults, ...createErrorResponse(error) };
    }
  };

  const getUser = login =>
    state.users.find(({ email }) => email === login.email);

  return {
    state,
    faults,
    handleRequest,
    getUser,
    createSession: login => issueSession(state, getUser(login)),
  };
};
