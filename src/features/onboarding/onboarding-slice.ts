import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const ONBOARDING_STEPS = [
  'language',
  'vehicle',
  'location',
  'notifications',
  'offerReading',
  'targets',
] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export const onboardingStateSchema = z.object({
  step: z.enum(ONBOARDING_STEPS).default('language'),
  isComplete: z.boolean().default(false),
});

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: onboardingStateSchema.parse({}),
  reducers: {
    setOnboardingStep(state, action: PayloadAction<OnboardingStep>) {
      state.step = action.payload;
    },
    completeOnboarding(state) {
      state.isComplete = true;
    },
  },
  selectors: {
    selectOnboardingStep: (state) => state.step,
    selectIsOnboardingComplete: (state) => state.isComplete,
  },
});

export const { setOnboardingStep, completeOnboarding } = onboardingSlice.actions;
export const { selectOnboardingStep, selectIsOnboardingComplete } = onboardingSlice.selectors;
