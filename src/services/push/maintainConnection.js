/** React Native keeps a stream's whole text in memory, so it is reopened. */
export const MAX_CONNECTION_AGE_MS = 10 * 60_000;
export const MIN_RETRY_DELAY_MS = 2_000;
export const MAX_RETRY_DELAY_MS = 60_000;

/** Randomised, so that phones do not all reconnect together after an outage. */
const computeRetryDelay = failureCount =>
  Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) *
  (0.5 + Math.random() / 2);

/**
 * Keeps one call of `connect(abortController)` running while the app is in the
 * foreground and the server is not known to be unreachable. `connect` resolves
 * when its connection has ended.
 * @returns {() => void} closes the connection for good
 */
export const maintainConnection = ({ appState, network, connect }) => {
  let isReachable = null;
  let failureCount = 0;
  let activeController = null;
  let timer;

  const closeConnection = () => {
    clearTimeout(timer);
    activeController?.abort();
    activeController = null;
  };

  const openConnection = async () => {
    closeConnection();
    const controller = new AbortController();
    const openedAt = Date.now();
    activeController = controller;
    timer = setTimeout(openConnection, MAX_CONNECTION_AGE_MS);

    await connect(controller);
    if (Date.now() - openedAt > MAX_RETRY_DELAY_MS) {
      failureCount = 0;
    }
    if (activeController === controller) {
      clearTimeout(timer);
      timer = setTimeout(openConnection, computeRetryDelay(failureCount));
      failureCount += 1;
    }
  };

  const updateConnection = () => {
    if (appState.getState() === 'background' || isReachable === false) {
      closeConnection();
    } else if (!activeController) {
      openConnection();
    }
  };

  const unsubscribeAppState = appState.subscribe(updateConnection);
  const unsubscribeNetwork = network.subscribe(reachability => {
    isReachable = reachability;
    updateConnection();
  });
  updateConnection();

  return () => {
    unsubscribeAppState();
    unsubscribeNetwork();
    closeConnection();
  };
};
