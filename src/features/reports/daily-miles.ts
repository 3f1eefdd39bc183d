import { getCentsPerMile, getTaxYear, type RatesByYear } from '@/features/deduction/deduction-rates';
import { DRIVE_CATEGORIES, WORK_CATEGORIES, type DriveCategory } from '@/features/drives/drive';
import type { DailyMiles } from '@/features/drives/drive-repository';
import type { DateRange } from '@/units/period';
import type { LocalDate } from '@/units/time';
import type { ReportFilter } from './report-filter';

export function getReportCategories({ includesPersonal }: ReportFilter): readonly DriveCategory[] {
  return includesPersonal ? DRIVE_CATEGORIES : WORK_CATEGORIES;
}

export function sumMiles(dailyMiles: DailyMiles[], categories: readonly DriveCategory[]): number {
  return dailyMiles.reduce((total, day) => total + (categories.includes(day.category) ? day.miles : 0), 0);
}

function listWorkDates(dailyMiles: DailyMiles[]): LocalDate[] {
  return dailyMiles.filter(({ category }) => category !== 'personal').map(({ localDate }) => localDate);
}

/** The tax years whose rates the deduction uses. */
export function listWorkYears(dailyMiles: DailyMiles[]): string[] {
  return [...new Set(listWorkDates(dailyMiles).map(getTaxYear))];
}

export interface RatePeriod extends DateRange {
  centsPerMile: number;
}

/** Runs of work dates with one rate. `dailyMiles` is in date order, and a rate can have several runs. */
export function listRatePeriods(dailyMiles: DailyMiles[], customRates: RatesByYear): RatePeriod[] {
  const periods: RatePeriod[] = [];
  for (const date of listWorkDates(dailyMiles)) {
    const centsPerMile = getCentsPerMile(date, customRates);
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.centsPerMile === centsPerMile) lastPeriod.lastDate = date;
    else periods.push({ centsPerMile, firstDate: date, lastDate: date });
  }
  return periods;
}
