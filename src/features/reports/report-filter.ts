import { getPeriodRange, type DateRange } from '@/units/period';
import type { LocalDate } from '@/units/time';

/** Selects a report's drives. A drive that is still recording is never selected. */
export interface ReportFilter extends DateRange {
  /** Null selects all vehicles. */
  vehicleId: string | null;
  includesPersonal: boolean;
}

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

const PRESET_PERIODS = {
  thisMonth: { unit: 'month', offset: 0 },
  lastMonth: { unit: 'month', offset: -1 },
  thisYear: { unit: 'year', offset: 0 },
  lastYear: { unit: 'year', offset: -1 },
} as const;

/** A current period ends today, so that a report never claims to cover future dates. */
export function getPresetRange(preset: RangePreset, today: LocalDate): DateRange {
  const { unit, offset } = PRESET_PERIODS[preset];
  const { firstDate, lastDate } = getPeriodRange(unit, today, offset);
  return { firstDate, lastDate: lastDate < today ? lastDate : today };
}
