import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { createFormatter } from '@/i18n/formatter';
import { LANGUAGES } from '@/i18n/languages';
import { DISTANCE_UNITS } from '@/units/distance';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const preferencesSchema = z.object({
  language: z.enum(LANGUAGES).default('en'),
  distanceUnit: z.enum(DISTANCE_UNITS).default('mi'),
  theme: z.enum(THEME_PREFERENCES).default('system'),
  isCrashReportingEnabled: z.boolean().default(true),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    updatePreferences: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectPreferences: (state) => state,
    selectIsCrashReportingEnabled: (state) => state.isCrashReportingEnabled,
    selectLanguage: (state) => state.language,
    selectDistanceUnit: (state) => state.distanceUnit,
    selectThemePreference: (state) => state.theme,
  },
});

export const { updatePreferences } = preferencesSlice.actions;
export const {
  selectPreferences,
  selectIsCrashReportingEnabled,
  selectLanguage,
  selectDistanceUnit,
  selectThemePreference,
} = preferencesSlice.selectors;
export const selectFormatter = createSelector([selectLanguage, selectDistanceUnit], createFormatter);
