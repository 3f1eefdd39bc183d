import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  areYearRatesValid,
  deductionRateSchema,
  type DeductionRate,
  type RatesByYear,
} from './deduction-rates';

export const deductionSettingsSchema = z.object({
  customRates: z
    .record(z.string().regex(/^\d{4}$/), z.array(deductionRateSchema))
    .refine(
      (ratesByYear) => Object.entries(ratesByYear).every(([year, rates]) => areYearRatesValid(year, rates)),
      'customRates must start each year on January 1, with at most one later change in that year',
    )
    .default({}),
});

export const deductionSlice = createSlice({
  name: 'deduction',
  initialState: deductionSettingsSchema.parse({}),
  reducers: {
    setYearRates(state, { payload }: PayloadAction<{ year: string; rates: DeductionRate[] }>) {
      state.customRates[payload.year] = payload.rates;
    },
    resetYearRates(state, { payload: year }: PayloadAction<string>) {
      delete state.customRates[year];
    },
  },
  selectors: {
    selectCustomRates: (state): RatesByYear => state.customRates,
  },
});

export const { resetYearRates, setYearRates } = deductionSlice.actions;
export const { selectCustomRates } = deductionSlice.selectors;
