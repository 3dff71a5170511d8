import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';

const MAX_READ_BRIEFING_COUNT = 520;

export const readStateSchema = z.object({
  forecastIdByCommodity: z.record(z.string(), z.string()).catch({}),
  briefingIds: z.array(z.string()).catch([]),
});

export const readStateSlice = createSlice({
  name: 'readState',
  initialState: readStateSchema.parse({}),
  reducers: {
    forecastRead: (readState, { payload: { commodityCode, id } }) => {
      readState.forecastIdByCommodity[commodityCode] = id;
    },
    briefingRead: (readState, { payload: briefingId }) => {
      if (!readState.briefingIds.includes(briefingId)) {
        readState.briefingIds = [...readState.briefingIds, briefingId].slice(
          -MAX_READ_BRIEFING_COUNT,
        );
      }
    },
  },
  selectors: {
    selectIsForecastUnread: (readState, { commodityCode, id }) =>
      readState.forecastIdByCommodity[commodityCode] !== id,
    selectIsBriefingUnread: (readState, briefingId) =>
      !readState.briefingIds.includes(briefingId),
  },
});

export const { forecastRead, briefingRead } = readStateSlice.actions;
export const { selectIsForecastUnread, selectIsBriefingUnread } =
  readStateSlice.selectors;
