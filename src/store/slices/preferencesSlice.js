import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';
import { entitlementsRevoked } from '../actions';

const TOOL_INPUT_NAMES = ['reactionInputs', 'seasonalInputs'];

const toolInputsSchema = z
  .looseObject({ commodityCode: z.string().optional() })
  .nullable()
  .catch(null);

/** `null` means that the user has not chosen, and the screen's default applies. */
export const preferencesSchema = z.object({
  favouriteCodes: z.array(z.string()).catch([]),
  forecastSort: z.string().nullable().catch(null),
  horizonWeeks: z.int().nullable().catch(null),
  reactionInputs: toolInputsSchema,
  seasonalInputs: toolInputsSchema,
});

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    preferenceChanged: (preferences, { payload: { name, value } }) => {
      preferences[name] = value;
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
      TOOL_INPUT_NAMES.forEach(name => {
        if (codes.includes(preferences[name]?.commodityCode)) {
          preferences[name] = null;
        }
      });
    });
  },
  selectors: {
    selectPreference: (preferences, name) => preferences[name],
  },
});

export const { preferenceChanged, favouriteToggled } = preferencesSlice.actions;
export const { selectPreference } = preferencesSlice.selectors;
