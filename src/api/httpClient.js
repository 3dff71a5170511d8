import axios from 'axios';
import { ApiError, createResponseError, ERROR_KIND } from './ApiError';
import { parseJson } from './parsing';

export const REQUEST_TIMEOUT_MS = 20_000;
export const STATUS_NOT_MODIFIED = 304;

const normalizeError = (error, elapsedMs) => {
  if (axios.isCancel(error)) {
    return new ApiError(ERROR_KIND.aborted, 'request was aborted');
  }
  if (!axios.isAxiosError(error)) {
    return error;
  }
  if (error.response) {
    const { status, headers, data } = error.response;
    return createResponseError({ status, headers, body: parseJson(data) });
  }
  // React Native on Android reports an exceeded timeout as a network error.
  const { timeout } = error.config;
  const hasTimedOut =
    error.code === axios.AxiosError.ETIMEDOUT ||
    (timeout > 0 && elapsedMs >= timeout);
  return hasTimedOut
    ? new ApiError(ERROR_KIND.timeout, `no response within ${timeout} ms`)
    : new ApiError(ERROR_KIND.network, error.message);
};

/**
 * Wraps the app's one axios instance. `send` takes an axios request config,
 * resolves with the body as text, and rejects with an `ApiError`.
 */
export const createHttpClient = baseUrl => {
  const instance = axios.create({
    baseURL: baseUrl,
    // A URL from a response must never take the access token to another host.
    allowAbsoluteUrls: false,
    adapter: 'xhr',
    responseType: 'text',
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: status => status < 300 || status === STATUS_NOT_MODIFIED,
  });

  const send = async ({ accessToken, headers, ...config }) => {
    const startedAt = Date.now();
    try {
      return await instance.request({
        ...config,
        headers: {
          ...headers,
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        },
      });
    } catch (error) {
      throw normalizeError(error, Date.now() - startedAt);
    }
  };

  return { send, resolveUrl: path => instance.getUri({ url: path }) };
};
