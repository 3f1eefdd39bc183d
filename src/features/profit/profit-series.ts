import dayjs from 'dayjs';
import type { Database } from '@/database/database';
import type { DateRange, PeriodUnit } from '@/units/period';
import { getLocalDate, type LocalDate } from '@/units/time';
import { listCashFlows, listDailyProfit } from './profit-repository';

const HOURS_PER_DAY = 24;

/** One hour, day or month of a period. */
export interface ProfitInterval {
  startMs: number;
  cents: number;
}

/** A record made in another time zone can fall outside `date` here. It counts in the nearest hour. */
function getHourWithinDate(timestampMs: number, date: LocalDate): number {
  const currentDate = getLocalDate(timestampMs);
  if (currentDate === date) return dayjs(timestampMs).hour();
  return currentDate < date ? 0 : HOURS_PER_DAY - 1;
}

/** Leaves out an hour that daylight saving skips. An hour that repeats is listed once. */
function listHours(date: LocalDate): number[] {
  const hours = Array.from({ length: HOURS_PER_DAY }, (_, hour) => hour);
  return hours.filter((hour) => dayjs(date).hour(hour).hour() === hour);
}

function getRunningProfitByHour(database: Database, date: LocalDate): ProfitInterval[] {
  const cashFlows = listCashFlows(database, date).map(({ timestampMs, cents }) => ({
    hour: getHourWithinDate(timestampMs, date),
    cents,
  }));
  return listHours(date).map((hour) => ({
    startMs: dayjs(date).hour(hour).valueOf(),
    cents: cashFlows.reduce((total, flow) => (flow.hour <= hour ? total + flow.cents : total), 0),
  }));
}

function getProfitByInterval(
  database: Database,
  range: DateRange,
  interval: 'day' | 'month',
): ProfitInterval[] {
  const keyPattern = interval === 'day' ? 'YYYY-MM-DD' : 'YYYY-MM';
  const centsByKey = new Map<string, number>();
  for (const { localDate, cents } of listDailyProfit(database, range)) {
    const key = localDate.slice(0, keyPattern.length);
    centsByKey.set(key, (centsByKey.get(key) ?? 0) + cents);
  }
  const intervalCount = dayjs(range.lastDate).diff(range.firstDate, interval) + 1;
  return Array.from({ length: intervalCount }, (_, index) => {
    const start = dayjs(range.firstDate).add(index, interval);
    return { startMs: start.valueOf(), cents: centsByKey.get(start.format(keyPattern)) ?? 0 };
  });
}

/** Running profit by hour for a day, profit by day for a week or month, and profit by month for a year. */
export function getProfitSeries(database: Database, unit: PeriodUnit, range: DateRange): ProfitInterval[] {
  if (unit === 'day') return getRunningProfitByHour(database, range.firstDate);
  return getProfitByInterval(database, range, unit === 'year' ? 'month' : 'day');
}
