import fc from 'fast-check';
import * as z from 'zod';
import { createTestApiClient } from '../../dev/testing/createTestApiClient';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import {
  createApiErrorResponse,
  createEventStreamResponse,
  NETWORK_FAILURE,
  NO_RESPONSE,
} from '../../dev/testing/responses';
import { zAssistantDeltaEvent } from './generated/schemas';

const ROUTE = 'POST /assistant/ask';
const DELTA_EVENT = ['delta', { text: 'Corn' }];
const DONE_EVENT = ['done', {}];

let apiClient;
let server;

/** `outcome` resolves with 'completed' or with the error. */
const openStream = (response, options) => {
  const texts = [];
  server.overrideRoute(ROUTE, response);
  const outcome = apiClient
    .streamEvents({
      method: 'post',
      url: '/assistant/ask',
      data: { question: 'corn', requestId: 'request-1' },
      eventSchemas: { delta: zAssistantDeltaEvent, done: z.object({}) },
      finalEventName: 'done',
      onEvent: ({ name, data }) => name === 'delta' && texts.push(data.text),
      ...options,
    })
    .then(
      () => 'completed',
      error => error,
    );
  return { texts, outcome };
};

const openStalledStream = async options => {
  const stream = openStream(
    createEventStreamResponse([DELTA_EVENT, DELTA_EVENT], 'stall'),
    options,
  );
  await flushAsyncWork();
  return stream;
};

const isConnectionOpen = () => server.getRequests(ROUTE).at(-1).isOpen();

beforeEach(async () => {
  jest.useFakeTimers();
  ({ apiClient, server } = await createTestApiClient());
});

describe('events', () => {
  test('delivers each event without a throttling delay', async () => {
    const { texts } = await openStalledStream();

    expect(texts).toEqual(['Corn', 'Corn']);
  });

  test('text survives any chunk boundaries', async () => {
    const expectedTexts = [' 231.40 €/t ', '🌾\n\nnext', 'data: é'];
    const response = createEventStreamResponse([
      ...expectedTexts.map(text => ['delta', { text }]),
      DONE_EVENT,
    ]);
    const body = response.chunks.join('');

    await fc.assert(
      fc.asyncProperty(
        fc.subarray([...Array(body.length).keys()]),
        async boundaries => {
          const chunks = [0, ...boundaries].map((start, index) =>
            body.slice(start, boundaries[index]),
          );
          const { texts, outcome } = openStream({ ...response, chunks });

          expect(await outcome).toBe('completed');
          expect(texts).toEqual(expectedTexts);
        },
      ),
      { seed: 1 },
    );
  });

  test('ignores comments and unknown events', async () => {
    const response = createEventStreamResponse([
      ['constructor', {}],
      DELTA_EVENT,
      DONE_EVENT,
    ]);
    const { texts, outcome } = openStream({
      ...response,
      chunks: [': keep-alive\n\n', ...response.chunks],
    });

    expect(await outcome).toBe('completed');
    expect(texts).toEqual(['Corn']);
  });

  test('completes at the final event, whatever follows it', async () => {
    const response = createEventStreamResponse(
      [DONE_EVENT, DELTA_EVENT],
      'cut',
    );
    const { texts, outcome } = openStream({
      ...response,
      chunks: [response.chunks.join('')],
    });

    expect(await outcome).toBe('completed');
    expect(texts).toEqual([]);
  });

  test('without a final event, completes when the server closes', async () => {
    const { outcome } = openStream(createEventStreamResponse([DELTA_EVENT]), {
      finalEventName: undefined,
    });

    expect(await outcome).toBe('completed');
  });

  test('refreshes an expired token and reconnects', async () => {
    server.state.accessTokens.clear();

    const { outcome } = openStream((_request, callStub) => callStub());

    expect(await outcome).toBe('completed');
    expect(server.getRequests(ROUTE)).toHaveLength(2);
  });
});

describe('failures', () => {
  test.each([
    [
      'a cut connection',
      createEventStreamResponse([DELTA_EVENT], 'cut'),
      { kind: 'interrupted' },
    ],
    [
      'a close before the final event',
      createEventStreamResponse([DELTA_EVENT]),
      { kind: 'interrupted' },
    ],
    ['an unreachable server', NETWORK_FAILURE, { kind: 'network' }],
    [
      'invalid event data',
      createEventStreamResponse([['delta', { text: 1 }], DONE_EVENT]),
      { kind: 'invalid_response' },
    ],
    [
      'an error event',
      createEventStreamResponse([
        ['error', { code: 'internal', message: 'failed' }],
      ]),
      { kind: 'server', code: 'internal' },
    ],
    [
      'an error response',
      createApiErrorResponse(429, 'rate_limited'),
      { kind: 'rate_limited', retryAt: expect.any(Number) },
    ],
  ])('rejects for %s', async (_name, response, expectedError) => {
    expect(await openStream(response).outcome).toMatchObject(expectedError);
  });

  test('rejects with the error that onEvent throws', async () => {
    const error = new Error('listener failed');

    const { outcome } = await openStalledStream({
      onEvent: () => {
        throw error;
      },
    });

    expect(await outcome).toBe(error);
  });
});

describe('idle timeout', () => {
  test('closes the connection after 60 s without data', async () => {
    const { outcome } = openStream(NO_RESPONSE);

    await jest.advanceTimersByTimeAsync(59_999);
    expect(isConnectionOpen()).toBe(true);
    await jest.advanceTimersByTimeAsync(1);

    expect(await outcome).toMatchObject({ kind: 'timeout' });
    expect(isConnectionOpen()).toBe(false);
  });

  test('restarts with every chunk', async () => {
    const response = createEventStreamResponse([
      DELTA_EVENT,
      DELTA_EVENT,
      DONE_EVENT,
    ]);
    const chunks = response.chunks.map(
      (chunk, index) =>
        new Promise(resolve =>
          setTimeout(resolve, (index + 1) * 59_000, chunk),
        ),
    );
    const { outcome } = openStream({ ...response, chunks });

    await jest.advanceTimersByTimeAsync(3 * 59_000);

    expect(await outcome).toBe('completed');
  });
});

describe('abort', () => {
  test('the signal closes the connection', async () => {
    const controller = new AbortController();
    const { outcome } = await openStalledStream({ signal: controller.signal });

    controller.abort();

    expect(await outcome).toMatchObject({ kind: 'aborted' });
    expect(isConnectionOpen()).toBe(false);
  });

  test('an aborted signal prevents the request', async () => {
    const { outcome } = openStream(NO_RESPONSE, {
      signal: AbortSignal.abort(),
    });

    expect(await outcome).toMatchObject({ kind: 'aborted' });
    expect(server.getRequests()).toEqual([]);
  });

  test('the end of the session closes the connection', async () => {
    const { outcome } = await openStalledStream();

    await apiClient.endSession();

    expect(await outcome).toMatchObject({ kind: 'aborted' });
    expect(isConnectionOpen()).toBe(false);
  });
});
