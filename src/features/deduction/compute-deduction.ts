import { roundCents } from '@/units/money';
import type { LocalDate } from '@/units/time';
import { getCentsPerMile, type RatesByYear } from './deduction-rates';

export interface MileageEntry {
  localDate: LocalDate;
  /** A drive category. Personal miles are never deducted. */
  category: string;
  miles: number;
}

export interface RateSubtotal {
  centsPerMile: number;
  miles: number;
  cents: number;
}

export interface Deduction {
  workMiles: number;
  totalCents: number;
  subtotals: RateSubtotal[];
}

/** Sums work miles for each rate, then rounds each subtotal to cents. Every screen and report uses this. */
export function computeDeduction(entries: readonly MileageEntry[], customRates: RatesByYear): Deduction {
  const milesByRate = new Map<number, number>();
  for (const { localDate, category, miles } of entries) {
    if (category === 'personal') continue;
    const centsPerMile = getCentsPerMile(localDate, customRates);
    milesByRate.set(centsPerMile, (milesByRate.get(centsPerMile) ?? 0) + miles);
  }
  const subtotals = [...milesByRate].map(([centsPerMile, miles]) => ({
    centsPerMile,
    miles,
    cents: roundCents(miles * centsPerMile),
  }));
  return {
    workMiles: subtotals.reduce((total, { miles }) => total + miles, 0),
    totalCents: subtotals.reduce((total, { cents }) => total + cents, 0),
    subtotals,
  };
}
