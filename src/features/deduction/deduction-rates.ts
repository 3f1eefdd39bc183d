import { z } from 'zod';
import type { LocalDate } from '@/units/time';

export const deductionRateSchema = z.object({
  effectiveDate: z.iso.date(),
  centsPerMile: z.number().nonnegative(),
});
export type DeductionRate = z.infer<typeof deductionRateSchema>;

/** Each tax year's rates in date order. The first takes effect on January 1. */
export type RatesByYear = Partial<Record<string, DeductionRate[]>>;

export const DEFAULT_CENTS_PER_MILE = 72.5;

/** The IRS standard mileage rates for business use. Announcement 2026-11 set the one from July 2026. */
export const IRS_RATES: RatesByYear = {
  2024: [{ effectiveDate: '2024-01-01', centsPerMile: 67 }],
  2025: [{ effectiveDate: '2025-01-01', centsPerMile: 70 }],
  2026: [
    { effectiveDate: '2026-01-01', centsPerMile: 72.5 },
    { effectiveDate: '2026-07-01', centsPerMile: 76 },
  ],
};

export function getYearRates(year: string, customRates: RatesByYear): DeductionRate[] {
  return (
    customRates[year] ??
    IRS_RATES[year] ?? [{ effectiveDate: `${year}-01-01`, centsPerMile: DEFAULT_CENTS_PER_MILE }]
  );
}

/** False if `year` has only the default rate, which the driver is asked to confirm. */
export function isYearRateConfirmed(year: string, customRates: RatesByYear): boolean {
  return year in customRates || year in IRS_RATES;
}

export function getCentsPerMile(date: LocalDate, customRates: RatesByYear): number {
  const rates = getYearRates(date.slice(0, 4), customRates);
  return rates.findLast((rate) => rate.effectiveDate <= date)?.centsPerMile ?? DEFAULT_CENTS_PER_MILE;
}
