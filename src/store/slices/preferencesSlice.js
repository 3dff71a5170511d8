import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';
import {
  zReactionRequest,
  zSeasonalRequest,
} from '../../api/generated/schemas';
import { entitlementsRevoked } from '../actions';

const reactionInputsSchema = zReactionRequest.omit({ volume: true }).extend({
  volumeByCommodity: z.record(z.string(), zReactionRequest.shape.volume),
});

const seasonalInputsSchema = zSeasonalRequest.extend({
  showsPrices: z.boolean(),
  showsTrend: z.boolean(),
});

/** `null` means that the user has not chosen, and the screen's default applies. */
export const preferencesSchema = z.object({
  favouriteCodes: z.array(z.string()).catch([]),
  forecastSort: z.string().nullable().catch(null),
  horizonWeeks: z.int().nullable().catch(null),
  reactionInputs: reactionInputsSchema.partial().nullable().catch(null),
  seasonalInputs: seasonalInputsSchema.partial().nullable().catch(null),
});

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    preferenceChanged: (preferences, { payload: { name, value } }) => {
      preferences[name] = value;
    },
    toolInputsChanged: (preferences, { payload: { name, changes } }) => {
      preferences[name] = { ...preferences[name], ...changes };
    },
    favouriteToggled: (preferences, { payload: commodityCode }) => {
      const { favouriteCodes } = preferences;
      preferences.favouriteCodes = favouriteCodes.includes(commodityCode)
        ? favouriteCodes.filter(code => code !== commodityCode)
        : [...favouriteCodes, commodityCode];
    },
  },
  extraReducers: builder => {
    builder.addCase(entitlementsRevoked, (preferences, { payload: codes }) => {
      preferences.favouriteCodes = preferences.favouriteCodes.filter(
        code => !codes.includes(code),
      );
      const { reactionInputs, seasonalInputs } = preferences;
      codes.forEach(code => delete reactionInputs?.volumeByCommodity?.[code]);
      if (codes.includes(reactionInputs?.commodityCode)) {
        delete reactionInputs.commodityCode;
        delete reactionInputs.driver;
      }
      if (codes.includes(seasonalInputs?.commodityCode)) {
        delete seasonalInputs.commodityCode;
      }
    });
  },
  selectors: {
    selectPreference: (preferences, name) => preferences[name],
  },
});

export const { preferenceChanged, toolInputsChanged, favouriteToggled } =
  preferencesSlice.actions;
export const { selectPreference } = preferencesSlice.selectors;
