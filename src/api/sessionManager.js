import { ApiError, ERROR_KIND } from './ApiError';
import { isCredentialRejection } from './authRequests';
import { createTaskQueue } from './taskQueue';

const STATUS_UNAUTHORIZED = 401;

const createSessionScope = () => ({
  controller: new AbortController(),
  refreshPromise: null,
});

const throwIfEnded = scope => {
  if (scope.controller.signal.aborted) {
    throw new ApiError(ERROR_KIND.aborted, 'session ended during the request');
  }
};

/** Settles like `promise`, unless the session of `scope` ends first. */
const awaitInScope = (scope, promise) =>
  promise.finally(() => throwIfEnded(scope));

/** Owns the tokens: sign-in, the single refresh, and the deferred logout. */
export const createSessionManager = ({
  authRequests,
  tokenStorage,
  onUserReceived,
  onSessionExpired,
}) => {
  const enqueueLogouts = createTaskQueue();
  let currentScope = createSessionScope();

  const replaceScope = () => {
    const endedScope = currentScope;
    currentScope = createSessionScope();
    endedScope.controller.abort();
  };

  const discardTokens = () => {
    replaceScope();
    return tokenStorage.removeTokens();
  };

  const loadTokens = async scope => {
    const tokens = await awaitInScope(scope, tokenStorage.getTokens());
    if (!tokens) {
      onSessionExpired();
      throw new ApiError(ERROR_KIND.unauthenticated, 'no tokens are stored');
    }
    return tokens;
  };

  const rotateTokens = async (scope, tokens) => {
    try {
      const session = await authRequests.postRefresh(tokens);
      throwIfEnded(scope);
      await awaitInScope(scope, tokenStorage.setTokens(session));
      onUserReceived(session.user);
      return session;
    } catch (error) {
      throwIfEnded(scope);
      if (isCredentialRejection(error)) {
        onSessionExpired();
        await discardTokens();
      }
      throw error;
    }
  };

  const replaceRejectedTokens = async (scope, rejectedTokens) => {
    const tokens = await loadTokens(scope);
    const isAlreadyRotated =
      tokens.refreshToken !== rejectedTokens.refreshToken;
    return isAlreadyRotated ? tokens : rotateTokens(scope, tokens);
  };

  const refreshOnce = (scope, rejectedTokens) => {
    scope.refreshPromise ??= replaceRejectedTokens(
      scope,
      rejectedTokens,
    ).finally(() => {
      scope.refreshPromise = null;
    });
    return scope.refreshPromise;
  };

  /**
   * Runs `call`, and once more with a refreshed token if it rejects with
   * `status` 401. Concurrent calls share one refresh. `sessionSignal` aborts
   * when the session ends, and the result is then an `aborted` error.
   *
   * @template T
   * @param {(accessToken: string, sessionSignal: AbortSignal) => Promise<T>} call
   * @returns {Promise<T>}
   */
  const runWithAccessToken = async call => {
    const scope = currentScope;
    const runCall = ({ accessToken }) =>
      awaitInScope(scope, call(accessToken, scope.controller.signal));

    const tokens = await loadTokens(scope);
    try {
      return await runCall(tokens);
    } catch (error) {
      if (error.status !== STATUS_UNAUTHORIZED) {
        throw error;
      }
      return runCall(await refreshOnce(scope, tokens));
    }
  };

  /** Signs in, stores the tokens and resolves with the user. */
  const startSession = async credentials => {
    const session = await authRequests.postLogin(credentials);
    replaceScope();
    await tokenStorage.setTokens(session);
    return session.user;
  };

  /** Ends the session on the device. `sendPendingLogouts` tells the server. */
  const endSession = () => {
    replaceScope();
    return tokenStorage.moveTokensToPendingLogouts();
  };

  /** A logout that does not reach the server stays queued for the next call. */
  const sendPendingLogouts = () =>
    enqueueLogouts(async () => {
      for (const tokens of await tokenStorage.getPendingLogouts()) {
        try {
          await authRequests.revokeSession(tokens);
        } catch {
          return;
        }
        await tokenStorage.removePendingLogout(tokens);
      }
    });

  /** Resolves with `undefined` if no tokens are stored. */
  const getTokenOwnerId = async () => (await tokenStorage.getTokens())?.userId;

  return {
    runWithAccessToken,
    startSession,
    endSession,
    sendPendingLogouts,
    getTokenOwnerId,
    discardTokens,
  };
};
