import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const dashboardStateSchema = z.object({ dismissedBannerKeys: z.array(z.string()).default([]) });

export const dashboardSlice = createSlice({
  name: 'dashboard',
  initialState: dashboardStateSchema.parse({}),
  reducers: {
    dismissBanner(state, action: PayloadAction<string>) {
      state.dismissedBannerKeys.push(action.payload);
    },
  },
  selectors: {
    selectDismissedBannerKeys: (state) => state.dismissedBannerKeys,
  },
});

export const { dismissBanner } = dashboardSlice.actions;
export const { selectDismissedBannerKeys } = dashboardSlice.selectors;
