import { z } from 'zod';
import type { LocalDate } from '@/units/time';

export const deductionRateSchema = z.object({
  effectiveDate: z.iso.date(),
  centsPerMile: z.number().nonnegative(),
});
export type DeductionRate = z.infer<typeof deductionRateSchema>;

/** Each tax year's rates in date order. The first takes effect on January 1. */
export type RatesByYear = Partial<Record<string, DeductionRate[]>>;

/** True for a rate from January 1 of `year`, with at most one change later in that year. */
export function areYearRatesValid(year: string, [first, change, ...others]: DeductionRate[]): boolean {
  if (first?.effectiveDate !== `${year}-01-01` || others.length > 0) return false;
  return !change || isMidYearDate(change.effectiveDate, year);
}

export function isMidYearDate(date: LocalDate, year: string): boolean {
  return getTaxYear(date) === year && date !== `${year}-01-01`;
}

export function getTaxYear(date: LocalDate): string {
  return date.slice(0, 4);
}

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

export type RateSource = 'irs' | 'custom' | 'default';

/** Saved rates that equal the IRS's count as the IRS's. */
export function getRateSource(year: string, customRates: RatesByYear): RateSource {
  if (!isYearRateConfirmed(year, customRates)) return 'default';
  const rates = getYearRates(year, customRates);
  const irsRates = IRS_RATES[year] ?? [];
  const isIrsRate =
    rates.length === irsRates.length &&
    rates.every(
      ({ effectiveDate, centsPerMile }, index) =>
        effectiveDate === irsRates[index]?.effectiveDate && centsPerMile === irsRates[index].centsPerMile,
    );
  return isIrsRate ? 'irs' : 'custom';
}

/** False if `year` has only the default rate, which the driver is asked to confirm. */
export function isYearRateConfirmed(year: string, customRates: RatesByYear): boolean {
  return year in customRates || year in IRS_RATES;
}

export function getCentsPerMile(date: LocalDate, customRates: RatesByYear): number {
  const rates = getYearRates(getTaxYear(date), customRates);
  return rates.findLast((rate) => rate.effectiveDate <= date)?.centsPerMile ?? DEFAULT_CENTS_PER_MILE;
}

/** A restored file can hold any four-digit year, and the years up to it are not listed. */
const MIN_CONSECUTIVE_YEAR = 2000;

/** Newest first: from `currentYear` back to the earliest year with an IRS or saved rate, then `extraCount` more. */
export function listTaxYears(currentYear: string, customRates: RatesByYear, extraCount: number): string[] {
  const knownYears = [currentYear, ...Object.keys({ ...IRS_RATES, ...customRates })];
  const firstYear = Math.max(MIN_CONSECUTIVE_YEAR, Math.min(...knownYears.map(Number))) - extraCount;
  const years = Array.from({ length: Number(currentYear) - firstYear + 1 }, (_, index) =>
    String(firstYear + index),
  );
  return [...new Set([...years, ...knownYears])].sort().reverse();
}
