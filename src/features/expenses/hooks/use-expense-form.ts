import { useNavigation } from '@react-navigation/native';
import type { Control } from 'react-hook-form';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useOtherMonthNotice } from '@/hooks/use-other-month-notice';
import { useSave } from '@/hooks/use-save';
import type { LocalDate } from '@/units/time';
import type { Expense } from '../expense';
import { useSaveExpenseMutation } from '../expense-api';
import {
  createExpenseFormSchema,
  formatExpenseInput,
  type ExpenseDraft,
  type ExpenseInput,
} from '../expense-form-schema';

interface ExpenseFormState {
  control: Control<ExpenseInput, unknown, Expense>;
  submitForm: () => void;
}

export function useExpenseForm(draft: ExpenseDraft, visibleDate?: LocalDate): ExpenseFormState {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const save = useSave();
  const [saveExpense] = useSaveExpenseMutation();
  const { control, formState, handleSubmit } = useSchemaForm(
    createExpenseFormSchema(draft, formatter),
    formatExpenseInput(draft, formatter),
  );
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const showOtherMonthNotice = useOtherMonthNotice({
    recordType: 'expenses',
    visibleDate,
    openMonth: (date) => navigation.navigate('Tabs', { screen: 'Expenses', params: { date } }, { pop: true }),
  });

  return {
    control,
    submitForm: handleSubmit(async (expense) => {
      if (!(await save(() => saveExpense(expense).unwrap()))) return;
      leaveScreen();
      showOtherMonthNotice(expense.localDate);
    }),
  };
}
