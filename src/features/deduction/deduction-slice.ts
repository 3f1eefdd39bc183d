import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { deductionRateSchema, type DeductionRate, type RatesByYear } from './deduction-rates';

export const deductionSettingsSchema = z.object({
  customRates: z.record(z.string().regex(/^\d{4}$/), z.array(deductionRateSchema).min(1)).default({}),
});

export const deductionSlice = createSlice({
  name: 'deduction',
  initialState: deductionSettingsSchema.parse({}),
  reducers: {
    setYearRates(state, { payload }: PayloadAction<{ year: string; rates: DeductionRate[] }>) {
      state.customRates[payload.year] = payload.rates;
    },
  },
  selectors: {
    selectCustomRates: (state): RatesByYear => state.customRates,
  },
});

export const { setYearRates } = deductionSlice.actions;
export const { selectCustomRates } = deductionSlice.selectors;
