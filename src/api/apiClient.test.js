import { createTestApiClient } from '../../dev/testing/createTestApiClient';
import {
  createApiErrorResponse,
  createHtmlResponse,
  createJsonResponse,
  NETWORK_FAILURE,
  NO_RESPONSE,
} from '../../dev/testing/responses';
import { TEST_LOGINS } from '../../dev/testLogins';
import { getApiClient } from './apiClient';
import { zUser } from './generated/schemas';

let apiClient;
let server;
let services;

const requestUser = options =>
  apiClient.request({ url: '/me', schema: zUser, ...options });

const captureError = response => {
  server.overrideRoute('GET /me', response);
  return requestUser().catch(error => error);
};

beforeEach(async () => {
  jest.useFakeTimers();
  ({ apiClient, server, services } = await createTestApiClient());
});

describe('requests', () => {
  test('resolves with the validated body', async () => {
    const { data } = await requestUser();

    expect(data.email).toBe(TEST_LOGINS.everything.email);
  });

  test('sends no token with a public request', async () => {
    await apiClient.requestPublic({ url: '/healthz' });

    expect(server.getRequests()[0].headers).not.toHaveProperty('authorization');
  });

  test.each(['https://other.test/file', '//other.test/file', '@other.test'])(
    'resolves the URL %s on its own server',
    url => {
      expect(new URL(apiClient.resolveUrl(url)).origin).toBe(server.baseUrl);
    },
  );

  test('returns one client per token storage', () => {
    expect(getApiClient({ ...services })).toBe(apiClient);
  });
});

describe('errors', () => {
  test.each([
    [400, 'invalid_request', 'invalid_request'],
    [403, 'not_entitled', 'not_entitled'],
    [404, 'not_found', 'not_found'],
    [409, 'conflict', 'conflict'],
    [413, 'payload_too_large', 'invalid_request'],
    [422, 'insufficient_history', 'invalid_request'],
    [422, 'code_of_a_newer_server', 'invalid_request'],
    [429, 'rate_limited', 'rate_limited'],
    [500, 'internal', 'server'],
    [503, 'unavailable', 'server'],
  ])('maps status %i with code %s to kind %s', async (status, code, kind) => {
    const error = await captureError(createApiErrorResponse(status, code));

    expect(error).toMatchObject({ kind, status, code });
  });

  test("keeps the server's details", async () => {
    const details = [{ field: 'price', message: 'must be positive' }];

    const error = await captureError(
      createApiErrorResponse(422, 'validation_failed', details),
    );

    expect(error.details).toEqual(details);
  });

  test('converts Retry-After to a time', async () => {
    const body = { code: 'rate_limited', message: 'limit reached' };

    const error = await captureError(
      createJsonResponse(body, 429, { 'retry-after': '90' }),
    );

    expect(error.retryAt).toBe(Date.now() + 90_000);
  });

  test('names the field that fails the schema', async () => {
    const error = await captureError(createJsonResponse({ id: 7 }));

    expect(error).toMatchObject({
      kind: 'invalid_response',
      message: expect.stringMatching(/^id: /),
    });
  });

  test.each([
    [200, 'invalid_response'],
    [403, 'invalid_response'],
    [404, 'invalid_response'],
    [502, 'network'],
    [511, 'network'],
  ])('maps an HTML page with status %i to kind %s', async (status, kind) => {
    expect(await captureError(createHtmlResponse(status))).toMatchObject({
      kind,
    });
  });

  test('rejects a 304 for an unconditional request', async () => {
    expect(await captureError({ status: 304 })).toMatchObject({
      kind: 'invalid_response',
    });
  });

  test('rejects a body where none is expected', async () => {
    server.overrideRoute('DELETE /budgets/WHEAT', createHtmlResponse(200));

    await expect(
      apiClient.request({ method: 'delete', url: '/budgets/WHEAT' }),
    ).rejects.toMatchObject({ kind: 'invalid_response' });
  });

  test('times out after 20 s', async () => {
    const result = captureError(NO_RESPONSE);

    await jest.advanceTimersByTimeAsync(19_999);
    expect(server.getRequests()[0].isOpen()).toBe(true);
    await jest.advanceTimersByTimeAsync(1);

    expect(await result).toMatchObject({ kind: 'timeout' });
  });

  test("treats Android's network error after 20 s as a timeout", async () => {
    const error = await captureError(() => {
      jest.setSystemTime(Date.now() + 20_000);
      return NETWORK_FAILURE;
    });

    expect(error.kind).toBe('timeout');
  });

  test('rejects with kind aborted when the signal aborts', async () => {
    const controller = new AbortController();
    server.overrideRoute('GET /me', () => {
      controller.abort();
      return NO_RESPONSE;
    });

    await expect(
      requestUser({ signal: controller.signal }),
    ).rejects.toMatchObject({ kind: 'aborted' });
  });

  test('keeps the request, and so the token, out of an error', async () => {
    const error = await captureError(NETWORK_FAILURE);

    expect(JSON.stringify({ ...error })).not.toContain('Bearer');
  });
});

describe('reachability', () => {
  test.each([
    ['a valid response', (_request, callStub) => callStub(), [true]],
    ['an API error', createApiErrorResponse(500, 'internal'), [true]],
    ['a network failure', NETWORK_FAILURE, [false]],
    ['a gateway error', createHtmlResponse(502), [false]],
    ['a captive portal', createHtmlResponse(200), []],
  ])('after %s', async (_name, response, expectedReports) => {
    const reports = [];
    apiClient.subscribe({
      onReachabilityChange: isReachable => reports.push(isReachable),
    });

    await captureError(response);

    expect(reports).toEqual(expectedReports);
  });
});
