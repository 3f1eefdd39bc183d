import { upsertRow, type Database } from '@/database/database';
import type { Expense } from './expense';

export function saveExpense(database: Database, expense: Expense): void {
  upsertRow(database, 'expenses', expense);
}
