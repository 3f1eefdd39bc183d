import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/Button';
import { getVisiblePages, GroupedList } from '@/components/ui/GroupedList';
import { MonthSummaryCard } from '@/components/ui/MonthSummaryCard';
import { TabScreen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useListVehiclesQuery } from '@/features/vehicles/vehicle-api';
import { useToday } from '@/hooks/use-now';
import { useSelectedMonth, type MonthParams } from '@/hooks/use-selected-month';
import { useTabQueryOptions } from '@/hooks/use-tab-query-options';
import { CATEGORY_APPEARANCE } from '../components/category-appearance';
import { ExpenseRow } from '../components/ExpenseRow';
import { useListExpensesInfiniteQuery } from '../expense-api';

export function ExpensesScreen({ route }: { route: { params?: MonthParams } }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const month = useSelectedMonth(route.params);
  const { data: vehicles } = useListVehiclesQuery();
  const query = useListExpensesInfiniteQuery(month.range, useTabQueryOptions());
  const pages = getVisiblePages(query);
  const expenses = pages.flatMap((page) => page.records);
  const parts = pages[0]?.categories?.map(({ category, totalCents }) => ({
    label: t(`expenses.categories.${category}`),
    color: CATEGORY_APPEARANCE[category].color,
    amount: totalCents,
  }));

  function addExpense(): void {
    navigation.navigate('ExpenseForm', { visibleDate: month.range.firstDate });
  }

  return (
    <TabScreen
      title={t('tabs.expenses')}
      actions={<IconButton icon="add" variant="primary" label={t('expenses.add')} onPress={addExpense} />}
    >
      <GroupedList
        query={query}
        sections={expenses.length > 0 ? [{ key: 'month', data: expenses }] : []}
        renderRow={(expense) => (
          <ExpenseRow
            expense={expense}
            vehicleName={vehicles?.find(({ id }) => id === expense.vehicleId)?.name}
            today={today}
          />
        )}
        header={<MonthSummaryCard month={month} parts={parts} />}
        emptyState={
          <StatusMessage
            icon="receipt-outline"
            title={t('expenses.empty.title')}
            message={t('expenses.empty.message')}
          >
            <Button label={t('expenses.empty.action')} variant="secondary" onPress={addExpense} />
          </StatusMessage>
        }
      />
    </TabScreen>
  );
}
