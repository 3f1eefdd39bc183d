import dayjs from 'dayjs';
import type { Database } from '@/database/database';
import { MS_PER_HOUR } from '@/units/time';
import { createRandom, type Random } from './random';
import { insertSampleDrives } from './sample-drives';
import { insertSampleEarnings, insertSampleExpenses } from './sample-money';
import { insertSampleOffers } from './sample-offers';

const SHIFT_START_HOUR = 10;
const SHIFT_DURATION_MS = 11 * MS_PER_HOUR;

export interface HistorySize {
  dayCount: number;
  offerCount: number;
  driveCount: number;
  earningCount: number;
  expenseCount: number;
}

export const ONE_WEEK: HistorySize = {
  dayCount: 7,
  offerCount: 385,
  driveCount: 96,
  earningCount: 77,
  expenseCount: 19,
};
export const FIVE_YEARS: HistorySize = {
  dayCount: 1826,
  offerCount: 100_000,
  driveCount: 25_000,
  earningCount: 20_000,
  expenseCount: 5000,
};

/** Returns `count` ascending times, spread over the shifts of the last `dayCount` days and all before `nowMs`. */
function createTimestamps(random: Random, count: number, dayCount: number, nowMs: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const dayStart = dayjs(nowMs)
      .subtract(index % dayCount, 'day')
      .startOf('day');
    const endMs = Math.min(dayStart.hour(SHIFT_START_HOUR).valueOf() + SHIFT_DURATION_MS, nowMs);
    return random.getInteger(Math.max(endMs - SHIFT_DURATION_MS, dayStart.valueOf()), endMs);
  }).sort((first, second) => first - second);
}

/** Stores a full-time driver's records up to `nowMs`. A second call replaces the first call's records. */
export function insertSampleHistory(database: Database, size: HistorySize, nowMs: number): void {
  const random = createRandom(2027);
  const getTimestamps = (count: number): number[] => createTimestamps(random, count, size.dayCount, nowMs);
  database.withTransactionSync(() => {
    insertSampleOffers(database, random, getTimestamps(size.offerCount));
    insertSampleDrives(database, random, getTimestamps(size.driveCount));
    insertSampleEarnings(database, random, getTimestamps(size.earningCount));
    insertSampleExpenses(database, random, getTimestamps(size.expenseCount));
  });
}
