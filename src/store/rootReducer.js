import { combineSlices } from '@reduxjs/toolkit';
import { userDataCleared } from './actions';
import { baseApi } from './baseApi';
import { assistantSlice } from './slices/assistantSlice';
import { connectivitySlice } from './slices/connectivitySlice';
import { invalidForecastsSlice } from './slices/invalidForecastsSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { readStateSlice } from './slices/readStateSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';

const combinedReducer = combineSlices(
  assistantSlice,
  baseApi,
  connectivitySlice,
  invalidForecastsSlice,
  preferencesSlice,
  readStateSlice,
  sessionSlice,
  settingsSlice,
);

/** Lists the slices to keep, so that a new slice is cleared by default. */
const omitUserData = ({ connectivity, session, settings }) => ({
  connectivity,
  session,
  settings,
});

export const rootReducer = (state, action) =>
  combinedReducer(
    userDataCleared.match(action) ? omitUserData(state) : state,
    action,
  );
