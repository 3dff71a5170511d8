import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  // `null` is unknown, which does not count as offline.
  initialState: { isNetworkReachable: null, isServerReachable: null },
  reducers: {
    networkReachabilityChanged: (connectivity, { payload }) => {
      connectivity.isNetworkReachable = payload;
    },
    serverReachabilityChanged: (connectivity, { payload }) => {
      connectivity.isServerReachable = payload;
    },
  },
  selectors: {
    selectIsNetworkDown: ({ isNetworkReachable }) =>
      isNetworkReachable === false,
    selectIsServerDown: ({ isServerReachable }) => isServerReachable === false,
  },
});

export const { networkReachabilityChanged, serverReachabilityChanged } =
  connectivitySlice.actions;

export const { selectIsNetworkDown, selectIsServerDown } =
  connectivitySlice.selectors;

export const selectIsOffline = state =>
  selectIsNetworkDown(state) || selectIsServerDown(state);
