import { useState, type ReactNode } from 'react';
import { QueryStatus } from '@/components/ui/StatusMessage';
import type { Vehicle } from '@/features/vehicles/vehicle';
import { useListVehiclesQuery } from '@/features/vehicles/vehicle-api';
import { useLeaveWhenDeleted } from '@/hooks/use-leave-when-deleted';
import { useServices } from '@/services/services-context';
import { getLocalDate, type LocalDate } from '@/units/time';
import { ExpenseForm } from '../components/ExpenseForm';
import { useGetExpenseQuery } from '../expense-api';
import type { ExpenseDraft } from '../expense-form-schema';
import { useDeleteExpense } from '../hooks/use-delete-expense';

/** Without `expenseId`, the form adds an expense. `visibleDate` is in the month that the previous screen shows. */
export type ExpenseFormParams = { expenseId?: string; visibleDate?: LocalDate } | undefined;

interface FormContext {
  vehicles: Vehicle[];
  visibleDate?: LocalDate;
}

function createDraft(id: string, vehicles: Vehicle[]): ExpenseDraft {
  const spentAtMs = Date.now();
  const vehicleId = vehicles.find((vehicle) => vehicle.isDefault)?.id ?? null;
  return {
    id,
    localDate: getLocalDate(spentAtMs),
    spentAtMs,
    category: 'gas',
    amountCents: null,
    vehicleId,
    note: null,
  };
}

function NewExpenseForm(context: FormContext): ReactNode {
  const { createId } = useServices();
  const [draft] = useState(() => createDraft(createId(), context.vehicles));
  return <ExpenseForm draft={draft} {...context} />;
}

function StoredExpenseForm({ id, ...context }: FormContext & { id: string }): ReactNode {
  const deleteExpense = useDeleteExpense();
  const query = useGetExpenseQuery(id);
  useLeaveWhenDeleted(query.data);
  if (!query.data) return <QueryStatus query={query} />;
  return <ExpenseForm draft={query.data} onDelete={() => deleteExpense(id)} {...context} />;
}

export function ExpenseFormScreen({ route }: { route: { params?: ExpenseFormParams } }): ReactNode {
  const { expenseId, visibleDate } = route.params ?? {};
  const query = useListVehiclesQuery();
  if (!query.data) return <QueryStatus query={query} />;
  return expenseId ? (
    <StoredExpenseForm id={expenseId} vehicles={query.data} visibleDate={visibleDate} />
  ) : (
    <NewExpenseForm vehicles={query.data} visibleDate={visibleDate} />
  );
}
