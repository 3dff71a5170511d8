import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';
import { describeSchemaError } from '../../api/parsing';
import { forecastSchema } from '../../api/schemas';

const MAX_REPORTED_ID_COUNT = 100;

export const invalidForecastsSchema = z.object({
  reportedIds: z.array(z.string()).catch([]),
});

export const invalidForecastsSlice = createSlice({
  name: 'invalidForecasts',
  initialState: invalidForecastsSchema.parse({}),
  reducers: {
    forecastReported: (state, { payload: id }) => {
      state.reportedIds = [...state.reportedIds, id].slice(
        -MAX_REPORTED_ID_COUNT,
      );
    },
  },
  selectors: {
    selectIsReported: (state, id) => state.reportedIds.includes(id),
  },
});

const { forecastReported } = invalidForecastsSlice.actions;
const { selectIsReported } = invalidForecastsSlice.selectors;

/** Returns the parsed forecast, or `undefined` after reporting it once. */
export const validateForecast =
  candidate =>
  (dispatch, getState, { services }) => {
    const { data: forecast, error } = forecastSchema.safeParse(candidate);
    if (error && !selectIsReported(getState(), candidate.id)) {
      dispatch(forecastReported(candidate.id));
      services.crashReporter.captureEvent('invalid_forecast', {
        forecastId: candidate.id,
        commodityCode: candidate.commodityCode,
        reason: describeSchemaError(error),
      });
    }
    return forecast;
  };
