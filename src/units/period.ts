import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import { getLocalDate, type LocalDate } from './time';

dayjs.extend(isoWeek);

export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both dates are included. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** The period that contains `date`, moved by `offset` periods. Weeks start on Monday. */
export function getPeriodRange(unit: PeriodUnit, date: LocalDate, offset = 0): DateRange {
  const boundary = unit === 'week' ? 'isoWeek' : unit;
  const start = dayjs(date).startOf(boundary).add(offset, unit);
  return {
    firstDate: getLocalDate(start.valueOf()),
    lastDate: getLocalDate(start.endOf(boundary).valueOf()),
  };
}
