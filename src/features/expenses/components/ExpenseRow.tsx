import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { useFormatter } from '@/hooks/use-formatter';
import { formatNoteExcerpt } from '@/i18n/format-record';
import type { LocalDate } from '@/units/time';
import type { Expense } from '../expense';
import { useDeleteExpense } from '../hooks/use-delete-expense';
import { CATEGORY_APPEARANCE } from './category-appearance';

interface ExpenseRowProps {
  expense: Expense;
  vehicleName?: string;
  today: LocalDate;
}

export const ExpenseRow = memo(function ExpenseRow({
  expense,
  vehicleName,
  today,
}: ExpenseRowProps): ReactNode {
  const navigation = useNavigation();
  const { t, formatDay, formatMoney } = useFormatter();
  const deleteExpense = useDeleteExpense();
  const { id, category, amountCents, localDate, note } = expense;
  const description = note ? formatNoteExcerpt(note) : (vehicleName ?? '');

  return (
    <SwipeToDelete onDelete={() => deleteExpense(id)}>
      <ListRow
        icon={CATEGORY_APPEARANCE[category].icon}
        chartColor={CATEGORY_APPEARANCE[category].color}
        title={{ text: t(`expenses.categories.${category}`), value: formatMoney(amountCents) }}
        details={[{ text: description, value: formatDay(localDate, today) }]}
        onPress={() => navigation.navigate('ExpenseForm', { expenseId: id, visibleDate: localDate })}
      />
    </SwipeToDelete>
  );
});
