import { createListenerMiddleware } from '@reduxjs/toolkit';
import {
  zAssistantDeltaEvent,
  zAssistantDoneEvent,
  zAssistantStartEvent,
} from '../../api/generated/schemas';
import { chartOrNullSchema } from '../../api/schemas';
import { reportRequestError } from '../baseApi';
import {
  answerCompleted,
  answerFailed,
  answerStarted,
  answerTextAppended,
  selectPendingAnswer,
  selectThread,
} from '../slices/assistantSlice';
import { createTextPacer } from './textPacer';

const EVENT_SCHEMAS = {
  // The app does not use the interpretation, so a new intent must not fail it.
  start: zAssistantStartEvent.omit({ interpretation: true }),
  delta: zAssistantDeltaEvent,
  chart: chartOrNullSchema,
  done: zAssistantDoneEvent,
};

const createAskRequest = (state, { decimalSeparator, groupingSeparator }) => {
  const { question, requestId } = selectPendingAnswer(state);
  const { conversationId, contextCommodityCode } = selectThread(state);
  return {
    question,
    requestId,
    conversationId: conversationId ?? undefined,
    contextCommodityCode: contextCommodityCode ?? undefined,
    numberFormat: { decimalSeparator, groupingSeparator },
  };
};

/** Dispatches nothing after `signal` aborts. */
const streamAnswer = async (isPaced, { dispatch, getState, signal, extra }) => {
  const { apiClient, services } = extra;
  const emitText = text => dispatch(answerTextAppended(text));
  const pacer = createTextPacer(emitText);
  signal.addEventListener('abort', pacer.clearBuffer);

  // The chart, sources and suggestions appear after the last word.
  const completion = {};
  const eventHandlers = {
    start: event => dispatch(answerStarted(event)),
    delta: ({ text }) => (isPaced ? pacer.appendText(text) : emitText(text)),
    chart: chart => Object.assign(completion, { chart }),
    done: event => Object.assign(completion, event),
  };

  try {
    await apiClient.streamEvents({
      method: 'post',
      url: '/assistant/ask',
      data: createAskRequest(getState(), services.locale),
      eventSchemas: EVENT_SCHEMAS,
      finalEventName: 'done',
      onEvent: ({ name, data }) => eventHandlers[name](data),
      signal,
    });
    await pacer.waitUntilDrained();
    if (!signal.aborted) {
      dispatch(answerCompleted(completion));
    }
  } catch (error) {
    if (!signal.aborted) {
      pacer.flushBuffer();
      dispatch(answerFailed(reportRequestError(error, services.crashReporter)));
    }
  }
};

/**
 * Keeps one stream open for the pending answer. Any action that ends or removes
 * that answer (Stop, another conversation, sign-out, revocation) closes it.
 */
export const createAnswerMiddleware = ({ apiClient, services }) => {
  const { middleware, startListening } = createListenerMiddleware({
    extra: { apiClient, services },
    onError: error => services.crashReporter.captureError(error),
  });
  startListening({
    predicate: (_action, state, previousState) =>
      selectPendingAnswer(state)?.id !== selectPendingAnswer(previousState)?.id,
    effect: async (action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      if (selectPendingAnswer(listenerApi.getState())) {
        await streamAnswer(action.payload.isPaced, listenerApi);
      }
    },
  });
  return middleware;
};
