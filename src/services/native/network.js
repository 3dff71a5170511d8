import NetInfo from '@react-native-community/netinfo';

export const createNetwork = apiBaseUrl => {
  // The defaults are a HEAD request to Google on iOS and the system's own
  // verdict on Android; neither says whether our server is reachable.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/healthz`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // NetInfo reports an unknown connection as unreachable.
        listener(
          isConnected === null
            ? null
            : isConnected && (isInternetReachable ?? null),
        ),
      ),
  };
};
