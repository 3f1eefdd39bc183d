import type { Database } from '@/database/database';
import type { Earning } from '@/features/earnings/earning';
import { saveEarning } from '@/features/earnings/earning-repository';
import type { Expense } from '@/features/expenses/expense';
import { saveExpense } from '@/features/expenses/expense-repository';
import { getLocalDate } from '@/units/time';
import type { TestRuntime } from './start-runtime';

const MORNING_MS = new Date(2027, 0, 10, 9).getTime();

export function buildEarning(overrides: Partial<Earning> = {}): Earning {
  return {
    id: 'earning',
    localDate: '2027-01-10',
    earnedAtMs: MORNING_MS,
    platform: 'lyft',
    amountCents: 2000,
    tipsCents: 500,
    offerId: null,
    note: null,
    ...overrides,
  };
}

export function buildExpense(overrides: Partial<Expense> = {}): Expense {
  return {
    id: 'expense',
    localDate: '2027-01-10',
    spentAtMs: MORNING_MS,
    category: 'gas',
    amountCents: 4000,
    vehicleId: null,
    note: null,
    ...overrides,
  };
}

export function storeEarning(database: Database, { earnedAtMs = Date.now(), ...fields }: Partial<Earning>) {
  saveEarning(
    database,
    buildEarning({
      id: crypto.randomUUID(),
      localDate: getLocalDate(earnedAtMs),
      earnedAtMs,
      tipsCents: 0,
      ...fields,
    }),
  );
}

export function storeExpense(database: Database, { spentAtMs = Date.now(), ...fields }: Partial<Expense>) {
  saveExpense(
    database,
    buildExpense({ id: crypto.randomUUID(), localDate: getLocalDate(spentAtMs), spentAtMs, ...fields }),
  );
}

export function listStoredEarnings({ services }: TestRuntime) {
  return services.database.getAllSync<Earning>('SELECT * FROM earnings', []);
}

export function listStoredExpenses({ services }: TestRuntime) {
  return services.database.getAllSync<Expense>('SELECT * FROM expenses', []);
}
