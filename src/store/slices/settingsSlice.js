import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';

export const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  isAppLockEnabled: z.boolean().catch(false),
  areNotificationsEnabled: z.boolean().catch(true),
  isNotificationPromptDismissed: z.boolean().catch(false),
});

/** Settings of the device. They outlast a sign-out. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    settingChanged: (settings, { payload: { name, value } }) => {
      settings[name] = value;
    },
  },
  selectors: {
    selectSetting: (settings, name) => settings[name],
  },
});

export const { settingChanged } = settingsSlice.actions;
export const { selectSetting } = settingsSlice.selectors;
