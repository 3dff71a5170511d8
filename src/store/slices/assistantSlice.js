import { createSlice, nanoid } from '@reduxjs/toolkit';
import { ERROR_KIND } from '../../api/ApiError';
import { entitlementsRevoked } from '../actions';
import { conversationsApi } from '../endpoints/conversations';

export const MESSAGE_STATUS = {
  sending: 'sending',
  streaming: 'streaming',
  done: 'done',
  failed: 'failed',
  /** Exists on the device only: the user ended the answer early. */
  stopped: 'stopped',
};

const { deleteConversation, getConversation } = conversationsApi.endpoints;

const EMPTY_THREAD = {
  conversationId: null,
  title: null,
  /** Whether `getConversation` provides the messages that precede `messages`. */
  isFromHistory: false,
  contextCommodityCode: null,
  /** Why the app closed the previous thread: `accessChanged` or `deleted`. */
  resetReason: null,
  messages: [],
};

const createMessage = fields => ({
  id: nanoid(),
  text: '',
  chart: null,
  sources: [],
  suggestions: [],
  ...fields,
});

export const isPendingMessage = message =>
  message?.status === MESSAGE_STATUS.sending ||
  message?.status === MESSAGE_STATUS.streaming;

const getPendingAnswer = ({ thread }) => {
  const message = thread.messages.at(-1);
  return isPendingMessage(message) ? message : null;
};

const replaceThread = (assistant, fields) => {
  assistant.thread = { ...EMPTY_THREAD, ...fields };
  assistant.streamedText = '';
};

const omitRequest = (messages, requestId) =>
  messages.filter(message => message.requestId !== requestId);

const settleAnswer = (assistant, fields) => {
  const text = assistant.streamedText;
  assistant.streamedText = '';
  return Object.assign(getPendingAnswer(assistant), { text, ...fields });
};

/** Moves a refused question back to the draft, unless that would overwrite one. */
const restoreDraft = (assistant, { question, requestId }) => {
  if (!assistant.draft.trim()) {
    const { thread } = assistant;
    assistant.draft = question;
    thread.messages = omitRequest(thread.messages, requestId);
  }
};

export const assistantSlice = createSlice({
  name: 'assistant',
  initialState: {
    thread: EMPTY_THREAD,
    /** The pending answer's text. It is outside `thread`, so that a delta does not re-render the list. */
    streamedText: '',
    draft: '',
    /** `{remainingCount}` after an answer, `{retryAt}` after a refusal. */
    quota: null,
  },
  reducers: {
    draftChanged: (assistant, { payload: draft }) => {
      assistant.draft = draft;
    },
    conversationStarted: (assistant, { payload: commodityCode = null }) =>
      replaceThread(assistant, { contextCommodityCode: commodityCode }),
    conversationOpened: (assistant, { payload: { id, title } }) => {
      if (id !== assistant.thread.conversationId) {
        replaceThread(assistant, {
          conversationId: id,
          title,
          isFromHistory: true,
        });
      }
    },
    /** A repeated `requestId` replaces the messages of its earlier attempt. */
    questionAsked: {
      prepare: ({ question, requestId, isPaced }) => ({
        payload: {
          requestId,
          isPaced,
          messages: [
            createMessage({
              role: 'user',
              status: MESSAGE_STATUS.done,
              requestId,
              text: question,
            }),
            createMessage({
              role: 'assistant',
              status: MESSAGE_STATUS.sending,
              requestId,
              question,
            }),
          ],
        },
      }),
      reducer: (assistant, { payload: { requestId, messages } }) => {
        if (!getPendingAnswer(assistant)) {
          const { thread } = assistant;
          thread.messages = [
            ...omitRequest(thread.messages, requestId),
            ...messages,
          ];
          thread.resetReason = null;
        }
      },
    },
    answerStarted: (assistant, { payload: event }) => {
      assistant.thread.conversationId ??= event.conversationId;
      assistant.thread.title ??= event.conversationTitle;
      Object.assign(getPendingAnswer(assistant), {
        status: MESSAGE_STATUS.streaming,
        interpretationLabel: event.interpretationLabel,
      });
    },
    answerTextAppended: (assistant, { payload: text }) => {
      assistant.streamedText += text;
    },
    answerCompleted: (assistant, { payload }) => {
      const { remainingQuestionCount, ...fields } = payload;
      settleAnswer(assistant, { ...fields, status: MESSAGE_STATUS.done });
      assistant.quota = { remainingCount: remainingQuestionCount };
    },
    answerStopped: assistant => {
      if (getPendingAnswer(assistant)) {
        settleAnswer(assistant, { status: MESSAGE_STATUS.stopped });
      }
    },
    answerFailed: (assistant, { payload: error }) => {
      const answer = settleAnswer(assistant, {
        status: MESSAGE_STATUS.failed,
        error,
      });
      if (error.kind === ERROR_KIND.rateLimited && error.retryAt) {
        assistant.quota = { retryAt: error.retryAt };
        restoreDraft(assistant, answer);
      } else if (error.kind === ERROR_KIND.notFound) {
        replaceThread(assistant, {
          resetReason: 'deleted',
          messages: assistant.thread.messages.slice(-2),
        });
        restoreDraft(assistant, answer);
      }
    },
    quotaExpired: assistant => {
      assistant.quota = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(entitlementsRevoked, assistant => {
        const { conversationId } = assistant.thread;
        replaceThread(assistant, {
          resetReason: conversationId && 'accessChanged',
        });
      })
      .addMatcher(deleteConversation.matchFulfilled, (assistant, { meta }) => {
        if (meta.arg.originalArgs === assistant.thread.conversationId) {
          replaceThread(assistant);
        }
      })
      .addMatcher(
        getConversation.matchRejected,
        (assistant, { meta, payload }) => {
          if (
            payload?.kind === ERROR_KIND.notFound &&
            meta.arg.originalArgs === assistant.thread.conversationId
          ) {
            replaceThread(assistant, { resetReason: 'deleted' });
          }
        },
      ),
  selectors: {
    selectThread: assistant => assistant.thread,
    selectPendingAnswer: getPendingAnswer,
    selectIsAnswering: assistant => getPendingAnswer(assistant) !== null,
    selectStreamedText: assistant => assistant.streamedText,
    selectDraft: assistant => assistant.draft,
    selectQuota: assistant => assistant.quota,
  },
});

export const {
  draftChanged,
  conversationStarted,
  conversationOpened,
  questionAsked,
  answerStarted,
  answerTextAppended,
  answerCompleted,
  answerStopped,
  answerFailed,
  quotaExpired,
} = assistantSlice.actions;

export const {
  selectThread,
  selectPendingAnswer,
  selectIsAnswering,
  selectStreamedText,
  selectDraft,
  selectQuota,
} = assistantSlice.selectors;
