import { PassThrough } from 'node:stream';
import { screen } from '@testing-library/react-native';

import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import {
  fillField,
  openTab,
  pressButton,
} from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { createEventStreamResponse } from '../../dev/testing/responses';
import { TEST_LOGINS } from '../../dev/testLogins';

export const ASK_ROUTE = 'POST /assistant/ask';

export const getButton = name => screen.getByRole('button', { name });

export const queryButton = name => screen.queryByRole('button', { name });

export const getInput = () => screen.getByLabelText('Your question');

export const getAnswerText = () => screen.getByTestId('answer-text');

export const listQuestions = () =>
  screen.queryAllByLabelText(/^You asked:/).map(text => text.props.children);

export const listAskBodies = ({ server }) =>
  server.getRequests(ASK_ROUTE).map(({ body }) => body);

export const getServerUser = ({ server }) =>
  server.getUser(TEST_LOGINS.everything);

export const openAssistant = async options => {
  const app = await renderApp(options);
  await openTab('Assistant');
  return app;
};

export const typeQuestion = text => fillField('Your question', text);

export const askQuestion = async (question = 'chart corn path') => {
  await typeQuestion(question);
  await pressButton('Send');
};

export const advanceTime = durationMs =>
  flushAsyncWork(() => jest.advanceTimersByTime(durationMs));

export const returnToForeground = async app => {
  await app.setAppState('background');
  await app.setAppState('active');
};

/** Serves the stub's answers with `fields` replaced in the event `eventName`. */
export const overrideEvent = ({ server }, eventName, fields) =>
  server.overrideRoute(ASK_ROUTE, (_request, callStub) =>
    createEventStreamResponse(
      callStub().chunks.map(chunk => {
        const [, name, data] = /^event:(.+)\ndata:(.+)/.exec(chunk);
        return [
          name,
          { ...JSON.parse(data), ...(name === eventName && fields) },
        ];
      }),
    ),
  );

/** Asks a question whose answer stays open, and returns a function that sends one delta. */
export const startOpenAnswer = async ({ server }) => {
  const chunks = new PassThrough({ objectMode: true });
  const restoreRoute = server.overrideRoute(ASK_ROUTE, (_request, callStub) => {
    const response = callStub();
    chunks.write(response.chunks[0]);
    return { ...response, chunks };
  });
  await askQuestion();
  restoreRoute();
  return text =>
    flushAsyncWork(() =>
      chunks.write(createEventStreamResponse([['delta', { text }]]).chunks[0]),
    );
};
