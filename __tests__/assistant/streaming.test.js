import { screen } from '@testing-library/react-native';
import { Text, VirtualizedList } from 'react-native';

import { emitReducedMotion } from '../../dev/testing/emitReducedMotion';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { pressButton } from '../../dev/testing/interactions';
import {
  createApiErrorResponse,
  NO_RESPONSE,
} from '../../dev/testing/responses';
import { STREAM_IDLE_TIMEOUT_MS } from '../../src/api/eventStream';
import { REVEAL_INTERVAL_MS } from '../../src/store/assistant/textPacer';
import {
  advanceTime,
  ASK_ROUTE,
  askQuestion,
  getAnswerText,
  getButton,
  getServerUser,
  listAskBodies,
  listQuestions,
  openAssistant,
  queryButton,
  startOpenAnswer,
} from './assistantSteps';

let app;

const enableMotion = () => flushAsyncWork(() => emitReducedMotion(false));

const isStreamOpen = () => app.server.getRequests(ASK_ROUTE)[0].isOpen();

beforeEach(async () => {
  emitReducedMotion(true);
  app = await openAssistant();
});

test('an indicator shows until the first text arrives', async () => {
  const sendDelta = await startOpenAnswer(app);
  expect(screen.getByLabelText('Preparing the answer')).toBeOnTheScreen();

  await sendDelta('Corn');

  expect(screen.queryByLabelText('Preparing the answer')).toBeNull();
});

test('a bold marker that is split across deltas never shows', async () => {
  const sendDelta = await startOpenAnswer(app);

  for (const text of ['Up *', '*2.4', '%*', '* by July']) {
    await sendDelta(text);
    expect(getAnswerText()).not.toHaveTextContent(/\*/);
  }

  expect(getAnswerText()).toHaveTextContent('Up 2.4% by July');
});

test('a delta re-renders only the text of the last message', async () => {
  await askQuestion();
  const sendDelta = await startOpenAnswer(app);
  await sendDelta('Corn is ');
  const renderSpies = [VirtualizedList, Text].map(({ prototype }) =>
    jest.spyOn(prototype, 'render'),
  );

  await sendDelta('forecast');

  const renderCounts = renderSpies.map(({ mock }) => mock.calls.length);
  renderSpies.forEach(spy => spy.mockRestore());
  expect(renderCounts).toEqual([0, 1]);
});

describe('Stop', () => {
  test('closes the stream and keeps the text so far', async () => {
    const sendDelta = await startOpenAnswer(app);
    await sendDelta('Corn is ');

    await pressButton('Stop');
    await sendDelta('forecast');

    expect(isStreamOpen()).toBe(false);
    expect(getAnswerText()).toHaveTextContent('Corn is');
    expect(screen.getByText('You stopped this answer.')).toBeOnTheScreen();
  });

  test('ends the reveal of an answer that has fully arrived', async () => {
    await enableMotion();
    await askQuestion();
    await advanceTime(REVEAL_INTERVAL_MS);

    await pressButton('Stop');
    await advanceTime(1000);

    expect(getAnswerText()).toHaveTextContent('Corn is');
    expect(app.services.crashReporter.getErrors()).toEqual([]);
  });

  test('can be followed by Retry', async () => {
    await startOpenAnswer(app);
    await pressButton('Stop');

    await pressButton('Retry');

    expect(screen.getByTestId('answer-chart')).toBeOnTheScreen();
  });
});

describe('a cut stream', () => {
  const askWithCutStream = async () => {
    app.server.faults.cutStream = true;
    await askQuestion();
    app.server.faults.cutStream = false;
  };

  test('shows all the text that arrived, and the failure', async () => {
    await enableMotion();

    await askWithCutStream();

    expect(getAnswerText()).toHaveTextContent(
      /^Corn is forecast at [\d.]+ EUR\/t$/,
    );
    expect(screen.getByRole('alert')).toHaveTextContent(/connection dropped/);
  });

  test('is retried with the same requestId and no duplicate', async () => {
    await askWithCutStream();

    await pressButton('Retry');

    const [first, second] = listAskBodies(app);
    expect(second.requestId).toBe(first.requestId);
    expect(listQuestions()).toEqual(['chart corn path']);
    expect(getAnswerText()).toHaveTextContent(/^Corn(?!.*Corn).+up most\.$/);
    expect(getServerUser(app).conversations[0].messages).toHaveLength(2);
  });

  test('moves to the end of the thread when it is retried later', async () => {
    await askWithCutStream();
    await askQuestion('and wheat?');

    await pressButton('Retry');

    expect(listQuestions()).toEqual(['and wheat?', 'chart corn path']);
  });

  test('offers Retry only once the phone is online', async () => {
    await startOpenAnswer(app);
    await app.setAirplaneMode(true);
    expect(queryButton('Retry')).toBeNull();

    await app.setAirplaneMode(false);

    expect(getButton('Retry')).toBeEnabled();
  });
});

describe('the idle timeout', () => {
  test('fails an answer 60 s after its last delta', async () => {
    const sendDelta = await startOpenAnswer(app);
    await advanceTime(STREAM_IDLE_TIMEOUT_MS - 1);
    await sendDelta('Corn');
    await advanceTime(STREAM_IDLE_TIMEOUT_MS - 1);
    expect(getButton('Stop')).toBeOnTheScreen();

    await advanceTime(1);

    expect(screen.getByRole('alert')).toHaveTextContent(/taking too long/);
    expect(isStreamOpen()).toBe(false);
  });

  test('fails a request that gets no response', async () => {
    app.server.overrideRoute(ASK_ROUTE, NO_RESPONSE);
    await askQuestion();

    await advanceTime(STREAM_IDLE_TIMEOUT_MS);

    expect(getButton('Retry')).toBeEnabled();
  });
});

test.each([
  [400, 'invalid_request', /couldn’t read that question/],
  [403, 'not_entitled', 'Not included in your access.'],
  [500, 'internal', /Something went wrong/],
])(
  'status %i is explained under the question',
  async (status, code, expectedText) => {
    app.server.overrideRoute(ASK_ROUTE, createApiErrorResponse(status, code));

    await askQuestion();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    expect(listQuestions()).toEqual(['chart corn path']);
  },
);

test('an expired access token is refreshed without a failure', async () => {
  app.server.state.accessTokens.clear();

  await askQuestion();

  expect(screen.getByTestId('answer-chart')).toBeOnTheScreen();
});

test('New conversation closes the stream, whose text reaches no later answer', async () => {
  const sendOldDelta = await startOpenAnswer(app);
  await sendOldDelta('Old ');
  await pressButton('New conversation');
  const sendNewDelta = await startOpenAnswer(app);

  await sendOldDelta('text');
  await sendNewDelta('New text');

  expect(isStreamOpen()).toBe(false);
  expect(getAnswerText()).toHaveTextContent('New text');
});
