import { createTestApiClient } from '../../dev/testing/createTestApiClient';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import {
  createApiErrorResponse,
  createHtmlResponse,
  NETWORK_FAILURE,
  NO_RESPONSE,
} from '../../dev/testing/responses';
import { TEST_LOGINS } from '../../dev/testLogins';
import { DownloadError } from '../services/DownloadError';
import { zCommodityList, zUser } from './generated/schemas';
import { REQUEST_TIMEOUT_MS } from './httpClient';
import { PENDING_LOGOUTS_KEY, TOKENS_KEY } from './tokenStorage';

const REFRESH_ROUTE = 'POST /auth/refresh';
const LOGOUT_ROUTE = 'POST /auth/logout';

const INCONCLUSIVE_RESPONSES = [
  ['a timeout', NO_RESPONSE],
  ['a network failure', NETWORK_FAILURE],
  ['a server error', createApiErrorResponse(500, 'internal')],
  ['a rate limit', createApiErrorResponse(429, 'rate_limited')],
  ['a gateway error', createHtmlResponse(502)],
  ["a captive portal's 200", createHtmlResponse(200)],
  ["a captive portal's 401", createHtmlResponse(401)],
];

let apiClient;
let server;
let services;
let onSessionExpired;

const requestUser = () => apiClient.request({ url: '/me', schema: zUser });
const expireAccessTokens = () => server.state.accessTokens.clear();
const listStoredKeys = () => services.secureStorage.getAllKeys();
const listRoutes = () => server.getRequests().map(({ route }) => route);

beforeEach(async () => {
  jest.useFakeTimers();
  ({ apiClient, server, services } = await createTestApiClient());
  onSessionExpired = jest.fn();
  apiClient.subscribe({ onSessionExpired });
});

describe('token refresh', () => {
  beforeEach(() => expireAccessTokens());

  test('simultaneous 401s cause one refresh', async () => {
    const responses = await Promise.all([
      requestUser(),
      requestUser(),
      requestUser(),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  test('a 401 that arrives after the refresh reuses its result', async () => {
    const releaseResponse = server.delayRoute('GET /commodities');
    const slowResult = apiClient.request({
      url: '/commodities',
      schema: zCommodityList,
    });
    await requestUser();

    releaseResponse();

    expect((await slowResult).status).toBe(200);
    expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  test('the next refresh uses the rotated refresh token', async () => {
    await requestUser();
    expireAccessTokens();
    await requestUser();

    expect(
      server.getRequests(REFRESH_ROUTE).map(({ body }) => body.refreshToken),
    ).toEqual(['refresh-1', 'refresh-2']);
  });

  test('a download shares the refresh of a request', async () => {
    const download = async accessToken => {
      if (!server.state.accessTokens.has(accessToken)) {
        throw new DownloadError({ status: 401 });
      }
      return 'file';
    };

    const [file] = await Promise.all([
      apiClient.runWithAccessToken(download),
      requestUser(),
    ]);

    expect(file).toBe('file');
    expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  test('a request is repeated only once', async () => {
    server.overrideRoute(
      'GET /me',
      createApiErrorResponse(401, 'unauthenticated'),
    );

    await expect(requestUser()).rejects.toMatchObject({
      kind: 'unauthenticated',
    });

    expect(listRoutes()).toEqual(['GET /me', REFRESH_ROUTE, 'GET /me']);
  });

  test('a rejected refresh expires the session and removes the tokens', async () => {
    server.state.refreshTokens.clear();

    await expect(requestUser()).rejects.toMatchObject({
      kind: 'unauthenticated',
    });

    expect(onSessionExpired).toHaveBeenCalledTimes(1);
    expect(await listStoredKeys()).toEqual([]);
  });

  test.each(INCONCLUSIVE_RESPONSES)(
    'the session survives %s',
    async (_name, response) => {
      const restoreRoute = server.overrideRoute(REFRESH_ROUTE, response);
      const result = requestUser().catch(error => error);
      await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
      expect(await result).toBeInstanceOf(Error);

      restoreRoute();

      expect((await requestUser()).status).toBe(200);
      expect(onSessionExpired).not.toHaveBeenCalled();
    },
  );

  test('the session survives unreadable encrypted storage', async () => {
    jest
      .spyOn(services.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('keychain is locked'));
    await expect(requestUser()).rejects.toThrow('keychain is locked');

    expect((await requestUser()).status).toBe(200);
  });

  test('a refresh that completes after the sign-out stores no tokens', async () => {
    const releaseResponse = server.delayRoute(REFRESH_ROUTE);
    const result = requestUser().catch(error => error);
    await flushAsyncWork();

    await apiClient.endSession();
    releaseResponse();

    expect(await result).toMatchObject({ kind: 'aborted' });
    expect(await listStoredKeys()).not.toContain(TOKENS_KEY);
  });

  test("a late rejection does not expire the next user's session", async () => {
    server.state.refreshTokens.clear();
    const releaseResponse = server.delayRoute(REFRESH_ROUTE);
    const result = requestUser().catch(error => error);
    await flushAsyncWork();

    await apiClient.startSession(TEST_LOGINS.wheatAndCocoa);
    releaseResponse();
    await result;

    expect(onSessionExpired).not.toHaveBeenCalled();
    expect((await requestUser()).data.email).toBe(
      TEST_LOGINS.wheatAndCocoa.email,
    );
  });
});

describe('after endSession', () => {
  beforeEach(() => apiClient.endSession());

  test('a request fails without reaching the network', async () => {
    await expect(requestUser()).rejects.toMatchObject({
      kind: 'unauthenticated',
    });

    expect(listRoutes()).toEqual([]);
  });

  test('concurrent calls send the logout once and leave no tokens', async () => {
    await Promise.all([
      apiClient.sendPendingLogouts(),
      apiClient.sendPendingLogouts(),
    ]);

    expect(listRoutes()).toEqual([LOGOUT_ROUTE]);
    expect(await listStoredKeys()).toEqual([]);
  });

  test('the logout refreshes an expired access token', async () => {
    expireAccessTokens();

    await apiClient.sendPendingLogouts();

    expect(listRoutes()).toEqual([LOGOUT_ROUTE, REFRESH_ROUTE, LOGOUT_ROUTE]);
    expect(await listStoredKeys()).toEqual([]);
  });

  test('the logout of a session that the server has ended is dropped', async () => {
    server.faults.unauthenticated = true;

    await apiClient.sendPendingLogouts();

    expect(await listStoredKeys()).toEqual([]);
  });

  test.each(INCONCLUSIVE_RESPONSES)(
    'the logout stays queued after %s',
    async (_name, response) => {
      server.overrideRoute(LOGOUT_ROUTE, response);

      const result = apiClient.sendPendingLogouts();
      await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
      await result;

      expect(await listStoredKeys()).toEqual([PENDING_LOGOUTS_KEY]);
    },
  );

  test('each queued logout uses its own token, not the current one', async () => {
    await apiClient.startSession(TEST_LOGINS.wheatAndCocoa);
    await apiClient.endSession();
    await apiClient.startSession(TEST_LOGINS.noSeasonal);

    await apiClient.sendPendingLogouts();

    expect(
      server
        .getRequests(LOGOUT_ROUTE)
        .map(({ headers }) => headers.authorization),
    ).toEqual(['Bearer access-1', 'Bearer access-2']);
    expect(await listStoredKeys()).toEqual([TOKENS_KEY]);
  });
});
