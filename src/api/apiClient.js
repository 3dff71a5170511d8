import { ApiError, ERROR_KIND } from './ApiError';
import { createAuthRequests } from './authRequests';
import { readEventStream } from './eventStream';
import { createHttpClient, STATUS_NOT_MODIFIED } from './httpClient';
import { parseJson, parseResponseBody } from './parsing';
import { createSessionManager } from './sessionManager';
import { createTokenStorage } from './tokenStorage';

const parseResponseData = ({ status, config, data: text }, schema) => {
  if (status === STATUS_NOT_MODIFIED && config.headers['If-None-Match']) {
    return null;
  }
  if (schema) {
    return parseResponseBody(schema, parseJson(text));
  }
  if (text) {
    throw new ApiError(
      ERROR_KIND.invalidResponse,
      `expected an empty body, received ${text.length} characters`,
    );
  }
  return null;
};

const createApiClient = ({ config, secureStorage }) => {
  const httpClient = createHttpClient(config.apiBaseUrl);
  const listeners = new Set();

  const notifyListeners = (callbackName, value) =>
    listeners.forEach(listener => listener[callbackName]?.(value));

  const trackReachability = async promise => {
    try {
      const result = await promise;
      notifyListeners('onReachabilityChange', true);
      return result;
    } catch (error) {
      if (error.kind === ERROR_KIND.network) {
        notifyListeners('onReachabilityChange', false);
      } else if (error.code) {
        notifyListeners('onReachabilityChange', true);
      }
      throw error;
    }
  };

  const requestPublic = ({ schema, ...requestConfig }) =>
    trackReachability(
      httpClient.send(requestConfig).then(response => ({
        status: response.status,
        headers: response.headers,
        data: parseResponseData(response, schema),
      })),
    );

  const sessionManager = createSessionManager({
    authRequests: createAuthRequests(requestPublic),
    tokenStorage: createTokenStorage(secureStorage),
    onUserReceived: user => notifyListeners('onUserReceived', user),
    onSessionExpired: () => notifyListeners('onSessionExpired'),
  });

  return {
    ...sessionManager,

    /** Returns the absolute URL of a path on the server. */
    resolveUrl: httpClient.resolveUrl,

    /** Like `request`, without the access token. */
    requestPublic,

    /**
     * Takes an axios request config and the zod `schema` of the response body,
     * which is omitted for an empty body. Resolves with
     * `{status, headers, data}` and rejects with an `ApiError`.
     */
    request: options =>
      sessionManager.runWithAccessToken(accessToken =>
        requestPublic({ ...options, accessToken }),
      ),

    /** Runs `readEventStream` until `signal` aborts or the session ends. */
    streamEvents: ({ signal, ...options }) =>
      sessionManager.runWithAccessToken((accessToken, sessionSignal) =>
        trackReachability(
          readEventStream(httpClient.send, {
            ...options,
            accessToken,
            signals: signal ? [signal, sessionSignal] : [sessionSignal],
          }),
        ),
      ),

    /**
     * @param {object} listener
     * @param {(isReachable: boolean) => void} [listener.onReachabilityChange]
     * @param {(user: object) => void} [listener.onUserReceived]
     * @param {() => void} [listener.onSessionExpired]
     * @returns {() => void} Removes the listener.
     */
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

const clientsBySecureStorage = new WeakMap();

/**
 * Returns the one client of a token storage, so that the UI and background
 * tasks share a single token refresh.
 */
export const getApiClient = ({ config, secureStorage }) => {
  if (!clientsBySecureStorage.has(secureStorage)) {
    clientsBySecureStorage.set(
      secureStorage,
      createApiClient({ config, secureStorage }),
    );
  }
  return clientsBySecureStorage.get(secureStorage);
};
