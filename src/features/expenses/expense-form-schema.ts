import { z } from 'zod';
import {
  createMoneySchema,
  createPastTimestampSchema,
  createTextSchema,
  requireValue,
} from '@/forms/field-schemas';
import { getEditedLocalDate } from '@/forms/get-edited-local-date';
import type { Formatter } from '@/i18n/formatter';
import { expenseSchema, type Expense } from './expense';

/** The expense that a form starts from. A new one has no amount yet. */
export type ExpenseDraft = Omit<Expense, 'amountCents'> & { amountCents: number | null };

export type ExpenseInput = Pick<Expense, 'category' | 'spentAtMs' | 'vehicleId'> &
  Record<'amountCents' | 'note', string>;

export function formatExpenseInput(draft: ExpenseDraft, { formatMoneyInput }: Formatter): ExpenseInput {
  const { amountCents, category, spentAtMs, vehicleId, note } = draft;
  return { amountCents: formatMoneyInput(amountCents), category, spentAtMs, vehicleId, note: note ?? '' };
}

/** Turns the form's input into `draft` with the driver's changes. */
export function createExpenseFormSchema(
  draft: ExpenseDraft,
  formatter: Formatter,
): z.ZodType<Expense, ExpenseInput> {
  return expenseSchema
    .pick({ category: true, vehicleId: true })
    .extend({
      amountCents: requireValue(createMoneySchema(formatter), formatter.t('validation.amountRequired')),
      spentAtMs: createPastTimestampSchema(formatter),
      note: createTextSchema(formatter),
    })
    .transform((values) => ({
      ...values,
      id: draft.id,
      localDate: getEditedLocalDate(values.spentAtMs, {
        timestampMs: draft.spentAtMs,
        localDate: draft.localDate,
      }),
    }));
}
