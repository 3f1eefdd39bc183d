import type { Database } from '@/database/database';
import { listDailyMiles, type DailyMiles } from '@/features/drives/drive-repository';
import type { EarningPlatform } from '@/features/earnings/earning';
import type { DateRange } from '@/units/period';
import type { LocalDate } from '@/units/time';

export interface PeriodTotals {
  /** Pay and tips together. */
  earningsCents: number;
  tipsCents: number;
  expensesCents: number;
  profitCents: number;
  dailyMiles: DailyMiles[];
}

export interface PlatformEarnings {
  platform: EarningPlatform;
  cents: number;
}

export interface DailyProfit {
  localDate: LocalDate;
  cents: number;
}

/** An earning, or an expense with negative `cents`. */
export interface CashFlow {
  timestampMs: number;
  cents: number;
}

const CASH_FLOWS_IN_RANGE = `
  SELECT localDate, earnedAtMs AS timestampMs, amountCents + tipsCents AS cents
  FROM earnings WHERE localDate BETWEEN ?1 AND ?2
  UNION ALL
  SELECT localDate, spentAtMs, -amountCents FROM expenses WHERE localDate BETWEEN ?1 AND ?2`;

/** The figures that Dashboard and Profit both show. */
export function getPeriodTotals(database: Database, range: DateRange): PeriodTotals {
  const totals = database.getFirstSync<Pick<PeriodTotals, 'earningsCents' | 'tipsCents' | 'expensesCents'>>(
    `SELECT TOTAL(amountCents + tipsCents) AS earningsCents, TOTAL(tipsCents) AS tipsCents,
       (SELECT TOTAL(amountCents) FROM expenses WHERE localDate BETWEEN ?1 AND ?2) AS expensesCents
     FROM earnings WHERE localDate BETWEEN ?1 AND ?2`,
    [range.firstDate, range.lastDate],
  )!;
  return {
    ...totals,
    profitCents: totals.earningsCents - totals.expensesCents,
    dailyMiles: listDailyMiles(database, range),
  };
}

/** Returns the highest-earning platform first. */
export function listPlatformEarnings(database: Database, range: DateRange): PlatformEarnings[] {
  return database.getAllSync<PlatformEarnings>(
    `SELECT platform, SUM(amountCents + tipsCents) AS cents FROM earnings
     WHERE localDate BETWEEN ? AND ? GROUP BY platform ORDER BY cents DESC`,
    [range.firstDate, range.lastDate],
  );
}

export function listDailyProfit(database: Database, range: DateRange): DailyProfit[] {
  return database.getAllSync<DailyProfit>(
    `SELECT localDate, SUM(cents) AS cents FROM (${CASH_FLOWS_IN_RANGE}) GROUP BY localDate`,
    [range.firstDate, range.lastDate],
  );
}

export function listCashFlows(database: Database, date: LocalDate): CashFlow[] {
  return database.getAllSync<CashFlow>(`SELECT timestampMs, cents FROM (${CASH_FLOWS_IN_RANGE})`, [
    date,
    date,
  ]);
}
