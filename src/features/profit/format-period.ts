import dayjs from 'dayjs';
import { formatMonth } from '@/i18n/format-record';
import type { Formatter } from '@/i18n/formatter';
import type { PeriodUnit } from '@/units/period';
import type { LocalDate } from '@/units/time';
import type { Period } from './profit-api';
import type { ProfitInterval } from './profit-series';

/** How many intervals lie between two labels of the time axis. */
const LABEL_STRIDES: Record<PeriodUnit, number> = { day: 6, week: 1, month: 7, year: 2 };

export interface ChartPoint {
  /** Null for an interval that has not started. */
  cents: number | null;
  name: string;
  axisLabel: string | null;
}

export function formatPeriod({ unit, range }: Period, today: LocalDate, formatter: Formatter): string {
  const { t, formatDate, formatDay } = formatter;
  const { firstDate, lastDate } = range;
  if (unit === 'day') return formatDay(firstDate, today);
  if (unit === 'month') return formatMonth(firstDate, formatter);
  if (unit === 'year') return formatDate(firstDate, 'YYYY');
  const shortPattern = t('dates.shortPattern');
  const isThisYear = lastDate.slice(0, 4) >= today.slice(0, 4);
  return `${formatDate(firstDate, shortPattern)} – ${formatDate(lastDate, isThisYear ? shortPattern : undefined)}`;
}

export function createChartPoints(
  unit: PeriodUnit,
  series: ProfitInterval[],
  nowMs: number,
  { t, formatDate }: Formatter,
): ChartPoint[] {
  const { name, axis } = {
    day: { name: t('profit.hourPattern'), axis: t('profit.hourPattern') },
    week: { name: t('dates.weekdayPattern'), axis: 'ddd' },
    month: { name: t('dates.weekdayPattern'), axis: 'D' },
    year: { name: 'MMMM', axis: 'MMM' },
  }[unit];
  return series.map(({ startMs, cents }, index) => {
    // After an hour that daylight saving skips, `index` is one less than the hour.
    const position = unit === 'day' ? dayjs(startMs).hour() : index;
    return {
      cents: startMs <= nowMs ? cents : null,
      name: formatDate(startMs, name),
      axisLabel: position % LABEL_STRIDES[unit] === 0 ? formatDate(startMs, axis) : null,
    };
  });
}
