import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const trackingSettingsSchema = z.object({});

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState: trackingSettingsSchema.parse({}),
  reducers: {},
});
