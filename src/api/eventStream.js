import { createParser } from 'eventsource-parser';
import { ApiError, ERROR_KIND, errorBodySchema } from './ApiError';
import { parseJson, parseResponseBody } from './parsing';

export const STREAM_IDLE_TIMEOUT_MS = 60_000;

const STATUS_OK = 200;
const ERROR_EVENT_NAME = 'error';

const createInterruptedError = () =>
  new ApiError(ERROR_KIND.interrupted, 'event stream ended prematurely');

/**
 * Returns a function that takes the whole response text received so far and
 * passes each newly completed event to `onEvent`. It throws for an `error`
 * event and for data that fails its schema.
 */
const createEventDecoder = (eventSchemas, onEvent) => {
  let consumedLength = 0;
  const parser = createParser({
    onEvent: ({ event: name, data: text }) => {
      if (name === ERROR_EVENT_NAME) {
        const body = parseResponseBody(errorBodySchema, parseJson(text));
        throw new ApiError(ERROR_KIND.server, body.message, body);
      }
      if (Object.hasOwn(eventSchemas, name)) {
        const data = parseResponseBody(eventSchemas[name], parseJson(text));
        onEvent({ name, data });
      }
    },
  });

  return responseText => {
    const chunk = responseText.slice(consumedLength);
    consumedLength = responseText.length;
    parser.feed(chunk);
  };
};

/**
 * Reads server-sent events. Resolves after the event `finalEventName` or, if
 * there is none, when the server closes the stream. Other options go to `send`.
 *
 * @param {Function} send The HTTP client's `send`.
 * @param {object} options
 * @param {Record<string, import('zod').ZodType>} options.eventSchemas
 *   Schemas by event name. Other events are ignored.
 * @param {(event: {name: string, data: any}) => void} options.onEvent
 * @param {string} [options.finalEventName]
 * @param {AbortSignal[]} options.signals Each of them aborts the stream.
 */
export const readEventStream = (
  send,
  { eventSchemas, onEvent, finalEventName, signals, ...config },
) =>
  new Promise((resolve, reject) => {
    const connection = new AbortController();
    let idleTimer;
    let xhr = null;

    const closeStream = error => {
      clearTimeout(idleTimer);
      signals.forEach(signal =>
        signal.removeEventListener('abort', abortStream),
      );
      xhr?.removeEventListener('progress', handleProgress);
      connection.abort();
      if (error) {
        reject(error);
      } else {
        resolve();
      }
    };

    const abortStream = () =>
      closeStream(new ApiError(ERROR_KIND.aborted, 'event stream was aborted'));

    const restartIdleTimer = () => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => {
        const message = `no stream data for ${STREAM_IDLE_TIMEOUT_MS} ms`;
        closeStream(new ApiError(ERROR_KIND.timeout, message));
      }, STREAM_IDLE_TIMEOUT_MS);
    };

    const decodeEvents = createEventDecoder(eventSchemas, event => {
      if (connection.signal.aborted) {
        return;
      }
      onEvent(event);
      if (event.name === finalEventName) {
        closeStream();
      }
    });

    const consumeText = responseText => {
      try {
        decodeEvents(responseText);
      } catch (error) {
        closeStream(error);
      }
    };

    const handleProgress = () => {
      restartIdleTimer();
      if (xhr.status === STATUS_OK) {
        consumeText(xhr.responseText);
      }
    };

    // axios throttles this callback to three calls a second, so it only serves
    // to obtain the XMLHttpRequest for an unthrottled listener.
    const attachProgressListener = ({ event }) => {
      if (!xhr && !connection.signal.aborted) {
        xhr = event.target;
        xhr.addEventListener('progress', handleProgress);
        handleProgress();
      }
    };

    if (signals.some(signal => signal.aborted)) {
      abortStream();
      return;
    }
    signals.forEach(signal => signal.addEventListener('abort', abortStream));
    restartIdleTimer();

    send({
      ...config,
      headers: { Accept: 'text/event-stream' },
      timeout: 0,
      signal: connection.signal,
      onDownloadProgress: attachProgressListener,
    }).then(
      response => {
        consumeText(response.data);
        closeStream(finalEventName ? createInterruptedError() : null);
      },
      error => {
        const wasCut =
          xhr !== null && error.kind === ERROR_KIND.network && !error.status;
        closeStream(wasCut ? createInterruptedError() : error);
      },
    );
  });
