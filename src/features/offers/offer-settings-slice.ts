import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { GIG_PLATFORMS, type GigPlatform } from '@/services/offer-reader';
import { offerCriteriaSchema, type OfferCriteria } from './offer';

export const DEFAULT_CRITERIA: OfferCriteria = {
  minPerMileCents: 100,
  minPerHourCents: 2000,
  carCostPerMileCents: 30,
};

const NO_PLATFORMS: GigPlatform[] = [];

export const offerSettingsSchema = z.object({
  criteria: offerCriteriaSchema.default(DEFAULT_CRITERIA),
  enabledPlatforms: z.array(z.enum(GIG_PLATFORMS)).default([...GIG_PLATFORMS]),
  hasReaderConsent: z.boolean().default(false),
});

export const offerSettingsSlice = createSlice({
  name: 'offerSettings',
  initialState: offerSettingsSchema.parse({}),
  reducers: {
    updateCriteria(state, action: PayloadAction<Partial<OfferCriteria>>) {
      Object.assign(state.criteria, action.payload);
    },
    setPlatformEnabled(state, { payload }: PayloadAction<{ platform: GigPlatform; isEnabled: boolean }>) {
      state.enabledPlatforms = GIG_PLATFORMS.filter((platform) =>
        platform === payload.platform ? payload.isEnabled : state.enabledPlatforms.includes(platform),
      );
    },
    grantReaderConsent(state) {
      state.hasReaderConsent = true;
    },
  },
  selectors: {
    selectCriteria: (state) => state.criteria,
    selectEnabledPlatforms: (state) => state.enabledPlatforms,
    selectHasReaderConsent: (state) => state.hasReaderConsent,
    /** Nothing is read before consent, even if the service was switched on in system settings. */
    selectReadablePlatforms: (state) => (state.hasReaderConsent ? state.enabledPlatforms : NO_PLATFORMS),
  },
});

export const { updateCriteria, setPlatformEnabled, grantReaderConsent } = offerSettingsSlice.actions;
export const { selectCriteria, selectEnabledPlatforms, selectHasReaderConsent, selectReadablePlatforms } =
  offerSettingsSlice.selectors;
