import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { WORK_CATEGORIES } from '@/features/drives/drive';

export const TRACKING_MODES = ['work', 'personal', 'off'] as const;
export type TrackingMode = (typeof TRACKING_MODES)[number];

export const START_SPEED_OPTIONS_MPH = [5, 10, 15, 20] as const;
export const STOP_DELAY_OPTIONS_MINUTES = [2, 3, 5, 10, 15] as const;

export const trackingSettingsSchema = z.object({
  mode: z.enum(TRACKING_MODES).default('work'),
  workCategory: z.enum(WORK_CATEGORIES).default('otherBusiness'),
  isAutoTrackingEnabled: z.boolean().default(true),
  startSpeedMph: z.literal(START_SPEED_OPTIONS_MPH).default(10),
  stopDelayMinutes: z.literal(STOP_DELAY_OPTIONS_MINUTES).default(5),
});
export type TrackingSettings = z.infer<typeof trackingSettingsSchema>;

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState: trackingSettingsSchema.parse({}),
  reducers: {
    /** Only stores the values. `changeTrackingSettings` also applies them. */
    storeTrackingSettings(state, action: PayloadAction<Partial<TrackingSettings>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectTrackingSettings: (state): TrackingSettings => state,
    selectTrackingMode: (state) => state.mode,
  },
});

export const { storeTrackingSettings } = trackingSlice.actions;
export const { selectTrackingSettings, selectTrackingMode } = trackingSlice.selectors;
