import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { EarningFormScreen, type EarningFormParams } from '@/features/earnings/screens/EarningFormScreen';
import { EarningsScreen } from '@/features/earnings/screens/EarningsScreen';
import { ExpenseFormScreen, type ExpenseFormParams } from '@/features/expenses/screens/ExpenseFormScreen';
import type { MonthParams } from '@/hooks/use-selected-month';
import type { RootStack } from '../routes';

export type MoneyParamList = {
  Earnings: MonthParams;
  EarningForm: EarningFormParams;
  ExpenseForm: ExpenseFormParams;
};

export function renderMoneyScreens(Stack: RootStack, t: TFunction): ReactNode {
  return (
    <>
      <Stack.Screen name="Earnings" component={EarningsScreen} options={{ title: t('earnings.title') }} />
      <Stack.Screen
        name="EarningForm"
        component={EarningFormScreen}
        options={({ route }) => ({
          title: t(route.params?.earningId ? 'earnings.form.editTitle' : 'earnings.add'),
        })}
      />
      <Stack.Screen
        name="ExpenseForm"
        component={ExpenseFormScreen}
        options={({ route }) => ({
          title: t(route.params?.expenseId ? 'expenses.form.editTitle' : 'expenses.add'),
        })}
      />
    </>
  );
}
