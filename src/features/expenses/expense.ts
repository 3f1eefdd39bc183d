import { z } from 'zod';

export const EXPENSE_CATEGORIES = [
  'gas',
  'maintenance',
  'insurance',
  'carPayment',
  'parking',
  'tolls',
  'phone',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const expenseSchema = z.object({
  id: z.string(),
  localDate: z.iso.date(),
  spentAtMs: z.int(),
  category: z.enum(EXPENSE_CATEGORIES),
  amountCents: z.int().nonnegative(),
  vehicleId: z.string().nullable(),
  note: z.string().nullable(),
});
export type Expense = z.infer<typeof expenseSchema>;
