import { upsertRow, type Database } from '@/database/database';
import { getRecordPage, type RecordCursor, type RecordPage } from '@/database/record-page';
import type { DateRange } from '@/units/period';
import type { Expense, ExpenseCategory } from './expense';

export interface CategoryTotal {
  category: ExpenseCategory;
  totalCents: number;
}

export interface ExpensePage extends RecordPage<Expense> {
  /** Totals of the whole range, largest first. Only the first page has them. */
  categories?: CategoryTotal[];
}

export function getExpense(database: Database, id: string): Expense | null {
  return database.getFirstSync<Expense>('SELECT * FROM expenses WHERE id = ?', [id]);
}

export function saveExpense(database: Database, expense: Expense): void {
  upsertRow(database, 'expenses', expense);
}

/** Returns the deleted expense, for `restoreExpenses`. */
export function deleteExpense(database: Database, id: string): Expense {
  const expense = getExpense(database, id);
  if (!expense) throw new RangeError(`Expense ${id} does not exist`);
  database.runSync('DELETE FROM expenses WHERE id = ?', [id]);
  return expense;
}

export function restoreExpenses(database: Database, expenses: Expense[]): void {
  database.withTransactionSync(() => expenses.forEach((expense) => saveExpense(database, expense)));
}

function listCategoryTotals(database: Database, range: DateRange): CategoryTotal[] {
  return database.getAllSync<CategoryTotal>(
    `SELECT category, SUM(amountCents) AS totalCents FROM expenses
     WHERE localDate BETWEEN ? AND ? GROUP BY category ORDER BY totalCents DESC, category`,
    [range.firstDate, range.lastDate],
  );
}

export function getExpensePage(
  database: Database,
  range: DateRange,
  cursor: RecordCursor | null,
): ExpensePage {
  const page = getRecordPage<Expense>(
    database,
    { table: 'expenses', timestampColumn: 'spentAtMs', range },
    cursor,
  );
  return cursor ? page : { ...page, categories: listCategoryTotals(database, range) };
}
