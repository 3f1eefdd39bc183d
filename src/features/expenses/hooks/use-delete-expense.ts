import { useUndoableDelete } from '@/hooks/use-undoable-delete';
import { useAppDispatch } from '@/store/hooks';
import { expenseApi } from '../expense-api';

const { deleteExpense, restoreExpenses } = expenseApi.endpoints;

/** It dispatches rather than uses mutation hooks, because Undo outlives the row or form that deleted. */
export function useDeleteExpense(): (id: string) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return useUndoableDelete({
    recordType: 'expenses',
    deleteRecord: (id) => dispatch(deleteExpense.initiate(id, { track: false })).unwrap(),
    restoreRecords: (expenses) => dispatch(restoreExpenses.initiate(expenses, { track: false })).unwrap(),
  });
}
