import { fetchContent, refreshContent } from './refreshContent';
import { sendPendingLogouts } from './sessionThunks';
import {
  networkReachabilityChanged,
  selectIsNetworkDown,
  selectIsServerDown,
  serverReachabilityChanged,
} from './slices/connectivitySlice';
import { sessionExpired, userReceived } from './slices/sessionSlice';

export const PROBE_INTERVAL_MS = 5000;

/**
 * Connects the store to the network, the app state and the API client, and
 * synchronizes with the server now, on reconnecting and on returning to the
 * foreground. Returns a function that stops it.
 */
export const startSynchronization = ({ store, apiClient, services }) => {
  const { dispatch, getState } = store;
  const { appState, network } = services;
  let probeTimer;
  let runningCount = 0;
  let wasInBackground = appState.getState() === 'background';

  const synchronize = async contentThunk => {
    runningCount += 1;
    await Promise.all([dispatch(sendPendingLogouts()), dispatch(contentThunk)]);
    runningCount -= 1;
  };

  const probeServer = () => {
    if (appState.getState() === 'active' && !selectIsNetworkDown(getState())) {
      // The outcome arrives through `onReachabilityChange`.
      apiClient
        .requestPublic({ url: '/healthz', timeout: PROBE_INTERVAL_MS })
        .catch(() => {});
    }
  };

  const handleServerReachability = isReachable => {
    const wasReachable = !selectIsServerDown(getState());
    if (isReachable === wasReachable) {
      return;
    }
    dispatch(serverReachabilityChanged(isReachable));
    clearInterval(probeTimer);
    if (!isReachable) {
      probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
    } else if (runningCount === 0) {
      // The condition keeps one failing route among working ones from looping.
      synchronize(fetchContent());
    }
  };

  const handleNetworkReachability = isReachable => {
    const wasDown = selectIsNetworkDown(getState());
    dispatch(networkReachabilityChanged(isReachable));
    if (wasDown && isReachable !== false) {
      synchronize(refreshContent());
    }
  };

  const handleAppState = state => {
    if (state === 'background') {
      wasInBackground = true;
    } else if (state === 'active' && wasInBackground) {
      wasInBackground = false;
      synchronize(refreshContent());
    }
  };

  const unsubscribers = [
    apiClient.subscribe({
      onReachabilityChange: handleServerReachability,
      onUserReceived: user => dispatch(userReceived(user)),
      onSessionExpired: () => dispatch(sessionExpired()),
    }),
    network.subscribe(handleNetworkReachability),
    appState.subscribe(handleAppState),
  ];
  synchronize(fetchContent());

  return () => {
    clearInterval(probeTimer);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
};
